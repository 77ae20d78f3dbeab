import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueueSize } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import LogoMark from '../../components/LogoMark';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { size: QueueSize; oldestArrivalTime: string };

export default function QueueSummary({ size, oldestArrivalTime }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatRelativeTime } = useDateFormat();

  return (
    <View accessible style={styles.card}>
      <LatticeBackground />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="title" color="onPrimary">
            {size.isCapped
              ? t('staff.queue.cappedSize', { total: size.count })
              : t('staff.queue.size', { count: size.count })}
          </AppText>
          {!isLargeText && (
            <AppText color="onPrimary">
              {t('staff.queue.oldest', {
                time: formatRelativeTime(oldestArrivalTime),
              })}
            </AppText>
          )}
        </View>
        {!isLargeText && <LogoMark size={44} variant="onPrimary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.section,
    backgroundColor: colors.primary,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
  },
  text: { flex: 1, gap: 2 },
});
