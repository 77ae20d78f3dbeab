import { StyleSheet, View } from 'react-native';
import QuotaBar from '../../components/QuotaBar';
import RichText from '../../components/RichText';
import { colors, radii, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';

export default function InterestQuotaRow() {
  const { dailyInterestLimit, remainingInterestCount } =
    useActor().interestQuota;

  return (
    <View style={styles.row}>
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
      <QuotaBar
        filledCount={remainingInterestCount}
        totalCount={dailyInterestLimit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundGrouped,
  },
  text: { flex: 1 },
});
