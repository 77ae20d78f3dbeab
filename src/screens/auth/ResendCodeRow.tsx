import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';

function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

type Props = { delaySeconds: number; isBusy: boolean; onResend: () => void };

export default function ResendCodeRow({
  delaySeconds,
  isBusy,
  onResend,
}: Props) {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(delaySeconds);

  return (
    <View style={styles.row}>
      <AppText variant="label" weight="regular" color="textMuted">
        {t('auth.code.resendQuestion')}
      </AppText>
      {remainingSeconds > 0 ? (
        <AppText variant="label" color="textBody" style={styles.countdown}>
          {t('auth.code.resendCountdown', {
            time: formatCountdown(remainingSeconds),
          })}
        </AppText>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isBusy={isBusy}
          onPress={onResend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  countdown: { paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
});
