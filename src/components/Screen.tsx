import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  use,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, type ColorName } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useScrollOnGrowth } from '../hooks/useScrollOnGrowth';
import ScreenStatusBar from './ScreenStatusBar';
import { TopBarHeightContext } from './TopBarHeightContext';

const gutters = { none: 0, regular: spacing.lg, wide: spacing.xl };

type Props = PropsWithChildren<{
  background?: ColorName;
  /** Drawn behind the content, under the system bars too. */
  backdrop?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  hasFooterBorder?: boolean;
  /** Keeps a footer whose height does not grow with the text out of the scrolled content. */
  isFooterPinned?: boolean;
  isScrollable?: boolean;
  gutter?: keyof typeof gutters;
  statusBarStyle?: 'dark' | 'light';
  /** The edges that are padded by the safe area insets. */
  edges?: readonly ('top' | 'bottom')[];
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  refreshControl?: ScrollViewProps['refreshControl'];
}>;

export default function Screen({
  background = 'surface',
  backdrop,
  header,
  footer,
  hasFooterBorder = true,
  isFooterPinned = false,
  isScrollable = false,
  gutter = 'regular',
  statusBarStyle = 'dark',
  edges = ['top', 'bottom'],
  contentStyle,
  scrollRef,
  refreshControl,
  children,
}: Props) {
  const isLargeText = useIsLargeText();
  // With large text, a fixed footer would cover most of a small screen. Without a footer, the
  // bottom inset scrolls, so that the content passes under the home bar.
  const isFooterScrollable =
    isScrollable && (!footer || (isLargeText && !isFooterPinned));
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  // An error that is added to a scrolled footer would push its button off screen.
  const handleFooterLayout = useScrollOnGrowth(scrollViewRef);
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const topBarHeight = use(TopBarHeightContext) ?? 0;
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom =
    edges.includes('bottom') && !hasTabBar ? insets.bottom : 0;
  const gutterStyle = { paddingHorizontal: gutters[gutter] };
  const footerStyle = {
    paddingHorizontal: Math.max(gutters[gutter], spacing.lg),
    paddingTop: spacing.md,
    paddingBottom: spacing.md + paddingBottom,
  };
  const footerView = footer ? (
    <View
      onLayout={isFooterScrollable ? handleFooterLayout : undefined}
      style={[footerStyle, hasFooterBorder && styles.borderedFooter]}
    >
      {footer}
    </View>
  ) : (
    <View style={{ paddingBottom }} />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      <ScreenStatusBar contentColor={statusBarStyle} />
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      {/* Edge-to-edge Android does not resize the window, so both platforms pad. The keyboard covers a fixed bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={
          topBarHeight - (isFooterScrollable ? 0 : paddingBottom)
        }
        style={[styles.fill, { paddingTop }]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={styles.scrollContainer}
          >
            <View style={[styles.scrollContent, gutterStyle, contentStyle]}>
              {children}
            </View>
            {isFooterScrollable && footerView}
          </ScrollView>
        ) : (
          <View style={[styles.fill, gutterStyle, contentStyle]}>
            {children}
          </View>
        )}
        {!isFooterScrollable && footerView}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  borderedFooter: {
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
    backgroundColor: colors.surface,
  },
});
