import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import QuotaBar from '../../components/QuotaBar';
import RichText from '../../components/RichText';
import { colors, radii, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { hasBackground?: boolean; style?: StyleProp<ViewStyle> };

export default function InterestQuotaRow({
  hasBackground = false,
  style,
}: Props) {
  const { dailyInterestLimit, remainingInterestCount } =
    useActor().interestQuota;
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, hasBackground && styles.background, style]}>
      <RichText
        i18nKey="interests.sheet.quota"
        values={{
          remaining: remainingInterestCount,
          count: dailyInterestLimit,
        }}
        variant="secondary"
        color="textMuted"
        boldColor="textPrimary"
        style={styles.text}
      />
      {!isLargeText && (
        <QuotaBar
          filledCount={remainingInterestCount}
          totalCount={dailyInterestLimit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  background: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundGrouped,
  },
  text: { flex: 1 },
});
