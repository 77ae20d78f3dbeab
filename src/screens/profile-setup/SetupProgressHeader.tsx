import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import LogoMark from '../../components/LogoMark';
import ProgressBar from '../../components/ProgressBar';
import { PROFILE_STEPS } from '../../constants/profileSteps';
import {
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import SettingsButton from '../shared/SettingsButton';

type Props = { stepNumber: number; onBack?: () => void };

export default function SetupProgressHeader({ stepNumber, onBack }: Props) {
  const { t } = useTranslation();
  const progressText = t('profileSetup.progress', {
    current: stepNumber,
    total: PROFILE_STEPS.length,
  });
  useAnnouncement(progressText);

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onBack ? <BackButton onPress={onBack} /> : <LogoMark size={38} />}
      </View>
      <ProgressBar
        progress={stepNumber / PROFILE_STEPS.length}
        label={t('profileSetup.title')}
        style={styles.progressBar}
      />
      <AppText
        variant="secondary"
        weight="medium"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {progressText}
      </AppText>
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: 21,
  },
  leading: { width: MIN_TOUCH_TARGET_SIZE, alignItems: 'center' },
  progressBar: { flex: 1, marginEnd: spacing.xs },
});
