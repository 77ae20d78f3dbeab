import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  useGetSignInMethodsQuery,
  useRequestCodeMutation,
} from '../../api/authApi';
import {
  getErrorMessage,
  hasErrorCode,
  isResponseError,
  isTransportError,
} from '../../api/errors';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconText from '../../components/IconText';
import TextField from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getDeviceCountry,
  type Identifier,
  type SignInMethod,
} from '../../utils/identifiers';
import CallingCodePicker from './CallingCodePicker';
import SignInMethodTabs from './SignInMethodTabs';
import { useScrollIntoView } from './useScrollIntoView';

type Props = { scrollRef: RefObject<ScrollView | null> };

export default function SignInForm({ scrollRef }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>('phone');
  const [country, setCountry] = useState(getDeviceCountry);
  const [textByMethod, setTextByMethod] = useState({ phone: '', email: '' });
  const [errorMessage, setErrorMessage] = useState<string>();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  // The form does not wait for this response: without SMS the server rejects a phone number.
  const canSendSms = useGetSignInMethodsQuery().data?.canSendSms ?? true;
  const method = canSendSms ? selectedMethod : 'email';
  const isPhone = method === 'phone';
  const isRetry = Boolean(errorMessage) && isTransportError(codeRequest.error);
  const handleLayout = useScrollIntoView(scrollRef, Boolean(errorMessage));

  function changeMethod(newMethod: SignInMethod) {
    setSelectedMethod(newMethod);
    setErrorMessage(undefined);
  }

  function changeText(text: string) {
    setTextByMethod({ ...textByMethod, [method]: text });
    setErrorMessage(undefined);
  }

  async function submitIdentifier() {
    const phoneOrEmail = textByMethod[method];
    if (phoneOrEmail.trim() === '') {
      setErrorMessage(t(`auth.signIn.${method}.required`));
      return;
    }
    setErrorMessage(undefined);
    const identifier: Identifier = isPhone
      ? { phoneOrEmail, country }
      : { phoneOrEmail };
    const { data, error } = await requestCode({ ...identifier, language });
    if (!error) {
      navigation.navigate('Code', { ...identifier, ...data });
    } else if (
      isResponseError(error) &&
      hasErrorCode(error, 'sign_in_code_cooldown')
    ) {
      // A code has just been sent: the member navigated back, or the response was lost.
      const resendDelaySeconds = Number(error.messageParameters.seconds);
      navigation.navigate('Code', { ...identifier, resendDelaySeconds });
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.form}>
      {canSendSms ? (
        <SignInMethodTabs value={method} onChange={changeMethod} />
      ) : (
        <Banner message={t('auth.signIn.smsUnavailable')} />
      )}
      <View style={styles.field}>
        <TextField
          // iOS does not change the keyboard of a focused input.
          key={method}
          label={t(`auth.signIn.${method}.label`)}
          value={textByMethod[method]}
          error={errorMessage}
          placeholder={isPhone ? undefined : t('auth.signIn.email.placeholder')}
          leading={
            isPhone && (
              <CallingCodePicker value={country} onChange={setCountry} />
            )
          }
          isLeftToRight
          inputMode={isPhone ? 'tel' : 'email'}
          autoComplete={isPhone ? 'tel' : 'email'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={changeText}
          onSubmitEditing={codeRequest.isLoading ? undefined : submitIdentifier}
        />
        {!errorMessage && (
          <IconText icon={LockKeyhole} color="textMuted">
            {t(`auth.signIn.${method}.privacyNote`)}
          </IconText>
        )}
      </View>
      <Button
        label={t(isRetry ? 'common.retry' : 'auth.signIn.sendCode')}
        isBusy={codeRequest.isLoading}
        onPress={submitIdentifier}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 22 },
  field: { gap: spacing.sm },
});
