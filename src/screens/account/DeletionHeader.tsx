import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import ProgressBar from '../../components/ProgressBar';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const STEP_COUNT = 2;

type Props = { stepNumber: number; onBack?: () => void };

export default function DeletionHeader({ stepNumber, onBack }: Props) {
  const { t } = useTranslation();
  const label = t('account.deletion.step', {
    current: stepNumber,
    total: STEP_COUNT,
  });
  useAnnouncement(label);

  return (
    <View>
      <Header title={t('settings.deleteAccount')} onBack={onBack} />
      <View style={styles.progress}>
        <ProgressBar
          progress={stepNumber / STEP_COUNT}
          label={label}
          style={styles.bar}
        />
        <AppText
          variant="secondary"
          weight="semiBold"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  bar: { flex: 1 },
});
