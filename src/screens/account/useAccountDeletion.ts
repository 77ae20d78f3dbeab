import { removeListener } from '@reduxjs/toolkit';
import { use, useEffect } from 'react';
import { useDeleteAccountMutation } from '../../api/accountApi';
import { httpRequestSettled } from '../../api/baseApi';
import {
  getErrorMessage,
  hasErrorCode,
  type QueryError,
} from '../../api/errors';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSession } from '../../hooks/useSession';
import i18n from '../../i18n/i18n';
import { addAppListener } from '../../store/listeners';
import { showErrorToast } from '../../utils/toast';
import { AccountClosureContext } from './AccountClosureProvider';

const REVOCATION_LISTENER = {
  actionCreator: httpRequestSettled,
  effect: ({ payload }: ReturnType<typeof httpRequestSettled>) =>
    reportUnconfirmedDeletion(payload.error),
};

type AccountDeletion = {
  deleteAccount(): Promise<void>;
  isDeleting: boolean;
  errorMessage?: string;
};

export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();
  const setIsClosed = use(AccountClosureContext);
  const [sendRequest, { error, isError, isLoading }] =
    useDeleteAccountMutation();

  // If only the response was lost, the next request finds the session revoked and signs out.
  useEffect(() => {
    if (!isError) {
      return;
    }
    dispatch(addAppListener(REVOCATION_LISTENER));
    return () => {
      dispatch(removeListener(REVOCATION_LISTENER));
    };
  }, [dispatch, isError]);

  // Another request's 401 can sign the phone out first, so this function can outlive its screen.
  async function deleteAccount() {
    const result = await sendRequest();
    if (result.error === undefined) {
      setIsClosed(true);
      await signOut();
    } else {
      reportUnconfirmedDeletion(result.error);
    }
  }

  return {
    deleteAccount,
    isDeleting: isLoading,
    errorMessage: error && getErrorMessage(error),
  };
}

/** A session also expires, so `invalid_session` does not prove that the account is deleted. */
function reportUnconfirmedDeletion(error?: QueryError): void {
  if (hasErrorCode(error, 'invalid_session')) {
    showErrorToast(i18n.t('account.deletion.unconfirmed'));
  }
}
