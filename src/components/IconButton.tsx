import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  type ColorName,
} from '../constants/theme';
import { formatLabelWithCount } from '../utils/counts';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const palettes = {
  muted: { icon: 'textPrimary', fill: 'surfaceMuted' },
  surface: { icon: 'textPrimary', fill: 'surface' },
  onPrimary: { icon: 'onPrimary', fill: 'surfaceOnPrimary' },
  primary: { icon: 'onPrimary', fill: 'primary' },
} satisfies Record<string, { icon: ColorName; fill: ColorName }>;

export type IconButtonVariant = keyof typeof palettes;

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** The diameter of the visible circle. */
  size?: number;
  badgeCount?: number;
  /** Fills the icon; `label` must state the change too. */
  isActive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = 38,
  badgeCount = 0,
  isActive = false,
  isDisabled = false,
  style,
}: Props) {
  const palette = palettes[variant];

  return (
    <Touchable
      aria-label={formatLabelWithCount(label, badgeCount)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[palette.fill] },
        ]}
      >
        <Icon
          icon={icon}
          size={20}
          color={isActive ? 'primary' : palette.icon}
          isFilled={isActive}
        />
        <CountBadge count={badgeCount} hasOutline style={styles.badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: -5, end: -5 },
});
