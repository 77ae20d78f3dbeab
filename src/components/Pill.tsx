import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  spacing,
  type ColorName,
} from '../constants/theme';
import type { FontWeight } from '../constants/typography';
import AppText from './AppText';
import Icon from './Icon';

type Props = {
  label: string;
  foreground: ColorName;
  background: ColorName;
  icon?: LucideIcon;
  size: 'regular' | 'compact';
  weight?: FontWeight;
  /** Limits the font scale, because the photo does not grow with the text. */
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The read-only shape behind Tag, StatusPill, VerifiedPill and ScoreBadge. */
export default function Pill({
  label,
  foreground,
  background,
  icon,
  size,
  weight = 'semiBold',
  isOnPhoto = false,
  style,
}: Props) {
  return (
    <View
      style={[
        styles.pill,
        styles[size],
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={iconSizes.sm} color={foreground} />}
      <AppText
        variant={size === 'compact' ? 'caption' : 'secondary'}
        weight={weight}
        color={foreground}
        maxFontSizeMultiplier={isOnPhoto ? COMPACT_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingVertical: 2,
    borderRadius: radii.chip,
  },
  regular: { minHeight: 29, paddingHorizontal: spacing.md },
  compact: { minHeight: 26, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
