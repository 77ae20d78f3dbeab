import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Header from '../../components/Header';
import IconCircle from '../../components/IconCircle';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/types';
import { formatIdentifier, getSignInMethod } from '../../utils/identifiers';
import { isolateLeftToRight } from '../../utils/textDirection';
import AuthBackdrop from './AuthBackdrop';
import CodeField from './CodeField';
import ResendCodeRow from './ResendCodeRow';
import { signInMethodIcons } from './signInMethodIcons';
import { useCodeForm } from './useCodeForm';

export default function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { resendDelaySeconds, ...identifier } = route.params;
  const method = getSignInMethod(identifier);
  const form = useCodeForm(identifier, resendDelaySeconds);
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      isScrollable
      background="backgroundAuth"
      backdrop={<AuthBackdrop />}
      gutter="wide"
      contentStyle={styles.content}
      header={<Header backButtonVariant="surface" onBack={navigation.goBack} />}
    >
      {!isShortScreen && (
        <View style={styles.iconRing}>
          <IconCircle icon={signInMethodIcons[method]} tone="solid" size={68} />
        </View>
      )}
      <View style={styles.heading}>
        <TwoColorHeading i18nKey="auth.code.title" isCentered />
        <View accessible>
          <AppText variant="bodyLarge" color="textMuted" isCentered>
            {t('auth.code.sentTo')}
          </AppText>
          <AppText language="en" variant="section" weight="semiBold" isCentered>
            {isolateLeftToRight(formatIdentifier(identifier))}
          </AppText>
        </View>
      </View>
      <FormField
        label={t('auth.code.label')}
        isLabelHidden
        hint={t(`auth.code.hint.${method}`)}
        error={form.errorMessage}
      >
        <CodeField
          value={form.code}
          hasError={form.isRejected}
          onChange={form.changeCode}
        />
      </FormField>
      <View style={styles.actions}>
        <Button
          label={t(form.canRetry ? 'common.retry' : 'common.continue')}
          isBusy={form.isSubmitting}
          // Submitting a rejected code again would use up an attempt.
          isDisabled={form.isRejected}
          onPress={() => form.submitCode(form.code)}
        />
        <ResendCodeRow
          // Each resend restarts the countdown.
          key={form.resendCount}
          delaySeconds={form.resendDelaySeconds}
          isBusy={form.isResending}
          onResend={form.resendCode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  iconRing: {
    alignSelf: 'center',
    padding: 6,
    borderWidth: 1.5,
    borderColor: colors.goldLogo,
    borderRadius: radii.pill,
  },
  heading: { gap: spacing.sm },
  actions: { gap: spacing.sm },
});
