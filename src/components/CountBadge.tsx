import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  tones,
  type Tone,
} from '../constants/theme';
import { formatBadgeCount } from '../utils/counts';
import AppText from './AppText';

type Props = {
  count: number;
  tone?: Tone;
  /** Separates the badge from an icon that it overlaps. */
  hasOutline?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing for 0. The parent control's label must include the count. */
export default function CountBadge({
  count,
  tone = 'solid',
  hasOutline = false,
  style,
}: Props) {
  if (count <= 0) {
    return null;
  }
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[background] },
        hasOutline && styles.outlined,
        style,
      ]}
    >
      <AppText
        variant="tab"
        weight="bold"
        language="en"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 2, borderColor: colors.surface },
});
