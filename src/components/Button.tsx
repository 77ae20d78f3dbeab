import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  type ColorName,
} from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Palette = { label: ColorName; fill: ColorName; border: ColorName };

const palettes = {
  primary: { label: 'onPrimary', fill: 'primary', border: 'primary' },
  outline: { label: 'primary', fill: 'surface', border: 'primary' },
  neutral: { label: 'textBody', fill: 'surfaceMuted', border: 'surfaceMuted' },
  success: { label: 'onPrimary', fill: 'success', border: 'success' },
  destructive: {
    label: 'onPrimary',
    fill: 'primaryDark',
    border: 'primaryDark',
  },
  text: { label: 'primary', fill: 'transparent', border: 'transparent' },
} satisfies Record<string, Palette>;

export type ButtonVariant = keyof typeof palettes;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Limits the font scale of a button that does not scroll, so that the content stays visible. */
  isPinned?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  isPinned = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const palette = palettes[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
        },
        size === 'compact' && styles.compact,
        isText && styles.text,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {/* The label stays in the layout while busy, so the button keeps its size. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={palette.label} />}
        <AppText
          variant={isText ? 'label' : 'section'}
          color={palette.label}
          isCentered
          maxFontSizeMultiplier={isPinned ? COMPACT_MAX_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[palette.label]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
  text: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    minWidth: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
  },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
