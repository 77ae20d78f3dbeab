import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import QuotaBar from '../../components/QuotaBar';
import RichText from '../../components/RichText';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { style?: StyleProp<ViewStyle> };

export default function InterestQuotaRow({ style }: Props) {
  const { dailyInterestLimit, remainingInterestCount } =
    useActor().interestQuota;
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, style]}>
      <RichText
        i18nKey="interests.sheet.quota"
        values={{
          remaining: remainingInterestCount,
          count: dailyInterestLimit,
        }}
        variant="secondary"
        color="textMuted"
        boldColor="textPrimary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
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
  text: { flex: 1 },
});
