import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  tones,
} from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const defaultIcons = {
  info: Info,
  warning: TriangleAlert,
  error: CircleAlert,
  success: CircleCheck,
  neutral: Info,
};

type Props = {
  tone?: keyof typeof defaultIcons;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** A square-cornered strip that spans the screen. */
  isFullBleed?: boolean;
  /** Limits the font scale of a banner that does not scroll, so that the content stays visible. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Banner({
  tone = 'info',
  icon = defaultIcons[tone],
  title,
  message,
  action,
  isFullBleed = false,
  isPinned = isFullBleed,
  style,
}: Props) {
  const { foreground, background } = tones[tone];
  const maxFontScale = isPinned ? COMPACT_MAX_FONT_SCALE : undefined;
  const scrolledLayout = useIsLargeText() ? stackedLayout : wrappingLayout;
  const layout = isPinned ? pinnedLayout : scrolledLayout;
  const isError = tone === 'error';
  useAnnouncement(isError ? message ?? title : undefined);

  return (
    <View
      style={[
        styles.banner,
        isFullBleed && styles.fullBleed,
        layout.banner,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <View accessible role={isError ? 'alert' : undefined} style={layout.text}>
        {title ? (
          <AppText
            weight="semiBold"
            color={foreground}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText
            variant="secondary"
            weight={isFullBleed && !title ? 'medium' : 'regular'}
            color={foreground}
            maxFontSizeMultiplier={maxFontScale}
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isPinned && pinnedLayout.action]}
        >
          <AppText
            weight="bold"
            color={foreground}
            isCentered
            maxFontSizeMultiplier={maxFontScale}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  fullBleed: { borderRadius: 0 },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
});

const pinnedLayout = StyleSheet.create({
  banner: { flexDirection: 'row' },
  text: { flex: 1, paddingVertical: 11 },
  action: { maxWidth: '35%' },
});

/** An action that would leave the text less than half of the width takes a second line. */
const wrappingLayout = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  text: { flex: 1, minWidth: '50%', paddingVertical: 11 },
});

const stackedLayout = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: 'stretch' },
});
