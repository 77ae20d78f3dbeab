import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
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
import { useScrollIntoView } from './useScrollIntoView';

export default function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { resendDelaySeconds, ...identifier } = route.params;
  const method = getSignInMethod(identifier);
  const form = useCodeForm(identifier, resendDelaySeconds);
  const isShortScreen = useIsShortScreen();
  const scrollRef = useRef<ScrollView>(null);
  const handleFormLayout = useScrollIntoView(scrollRef, form.canRetry);

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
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
      <View onLayout={handleFormLayout} style={styles.form}>
        <CodeField
          value={form.code}
          hasError={form.isRejected}
          onChange={form.changeCode}
        />
        <View style={styles.note}>
          {form.errorMessage ? (
            <FieldError message={form.errorMessage} />
          ) : (
            <AppText variant="secondary" color="textMuted" isCentered>
              {t(`auth.code.hint.${method}`)}
            </AppText>
          )}
        </View>
        <Button
          label={t(form.canRetry ? 'common.retry' : 'common.continue')}
          isBusy={form.isSubmitting}
          // Submitting a rejected code again would use up an attempt.
          isDisabled={form.isRejected}
          onPress={() => form.submitCode(form.code)}
        />
      </View>
      <ResendCodeRow
        // Each resend restarts the countdown.
        key={form.resendCount}
        delaySeconds={form.resendDelaySeconds}
        isBusy={form.isResending}
        onResend={form.resendCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  iconRing: {
    alignSelf: 'center',
    marginBottom: spacing.lg,
    padding: 6,
    borderWidth: 1.5,
    borderColor: colors.goldLogo,
    borderRadius: radii.pill,
  },
  heading: { gap: spacing.sm, marginBottom: spacing.lg },
  form: { gap: spacing.md },
  note: { alignSelf: 'center', marginBottom: spacing.sm },
});
