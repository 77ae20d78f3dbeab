import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../api/authApi';
import {
  getErrorMessage,
  isResponseError,
  isTransportError,
} from '../../api/errors';
import { useLanguage } from '../../hooks/useLanguage';
import { useSession } from '../../hooks/useSession';
import type { Identifier } from '../../utils/identifiers';
import { showSuccessToast } from '../../utils/toast';
import { CODE_LENGTH } from './signInCode';

type CodeForm = {
  code: string;
  errorMessage?: string;
  resendCount: number;
  resendDelaySeconds: number;
  canRetry: boolean;
  isRejected: boolean;
  isResending: boolean;
  isSubmitting: boolean;
  changeCode(code: string): void;
  submitCode(code: string): Promise<void>;
  resendCode(): Promise<void>;
};

export function useCodeForm(
  identifier: Identifier,
  initialDelaySeconds: number,
): CodeForm {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const request = { ...identifier, language: useLanguage() };
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendCount, setResendCount] = useState(0);
  const [resendDelaySeconds, setResendDelaySeconds] =
    useState(initialDelaySeconds);
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  // After a success the screen stays busy until the session replaces it.
  const isSubmitting = verification.isLoading || verification.isSuccess;

  function changeCode(newCode: string) {
    if (isSubmitting || newCode === code) {
      return;
    }
    replaceCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function replaceCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
    verification.reset();
  }

  async function submitCode(submittedCode: string) {
    setErrorMessage(undefined);
    const result = await verifyCode({ ...request, code: submittedCode });
    if (result.error) {
      setErrorMessage(getErrorMessage(result.error));
      return;
    }
    try {
      await signIn(result.data.token);
    } catch {
      // The keychain did not store the token.
      verification.reset();
      setErrorMessage(t('errors.unexpected'));
    }
  }

  async function resendCode() {
    const { data, error } = await requestCode(request);
    if (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    replaceCode('');
    setResendCount(resendCount + 1);
    setResendDelaySeconds(data.resendDelaySeconds);
    showSuccessToast(t('auth.code.resent'));
  }

  return {
    code,
    errorMessage,
    resendCount,
    resendDelaySeconds,
    canRetry: isTransportError(verification.error),
    isRejected:
      isResponseError(verification.error) &&
      verification.error.validationErrors.length > 0,
    isResending: codeRequest.isLoading,
    isSubmitting,
    changeCode,
    submitCode,
    resendCode,
  };
}
