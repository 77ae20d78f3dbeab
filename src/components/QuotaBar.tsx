import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

const MAX_WIDE_SEGMENT_COUNT = 10;

type Props = {
  filledCount: number;
  totalCount: number;
  isOnPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the text beside it must state the counts. */
export default function QuotaBar({
  filledCount,
  totalCount,
  isOnPrimary = false,
  style,
}: Props) {
  const filledColor = isOnPrimary ? colors.goldOnPrimary : colors.primary;
  const emptyColor = isOnPrimary
    ? colors.trackOnPrimary
    : colors.primaryTintBorder;

  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        totalCount > MAX_WIDE_SEGMENT_COUNT && styles.dense,
        style,
      ]}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? filledColor : emptyColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, width: 96, height: 5 },
  dense: { gap: 2, width: 98, height: 8 },
  segment: { flex: 1, borderRadius: radii.pill },
});
