import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import IconButton from './IconButton';

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Called on a swipe, the backdrop, the close button or Android back. The sheet closes when `isOpen` becomes false. */
  onClose: () => void;
  /** Called after the modal has unmounted; only then can iOS present another one. */
  onClosed?: () => void;
  title?: string;
  message?: string;
  footer?: ReactNode;
  /** Takes 85% of the screen height instead of fitting the content. */
  isTall?: boolean;
  /** When false, the children provide their own scrolling and gutter. */
  isScrollable?: boolean;
}>;

export default function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  message,
  footer,
  isTall = false,
  isScrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  // With large text, a fixed message and footer would leave no height for the content.
  const isOnlyTitleFixed = useIsLargeText() && isScrollable;
  const sheetRef = useRef<ActionSheetRef>(null);
  const [closeCount, setCloseCount] = useState(0);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // closeCount is a dependency so that a sheet reopened during its closing animation shows again.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen, closeCount]);

  useEffect(() => {
    if (closeCount > 0) {
      notifyClosed();
    }
  }, [closeCount]);

  /** Returns false to stop the library from closing a sheet whose `isOpen` is still true. */
  function requestClose() {
    onClose();
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      testIDs={{ modal: 'sheet-modal' }}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={1}
      overlayColor={colors.backdrop}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      indicatorStyle={styles.handle}
      containerStyle={StyleSheet.flatten([styles.sheet, isTall && styles.tall])}
      onRequestClose={requestClose}
      onClose={() => setCloseCount(count => count + 1)}
    >
      <View onAccessibilityEscape={onClose} style={styles.body}>
        {title ? (
          <View style={styles.header}>
            <View style={styles.heading}>
              <AppText
                role="heading"
                variant="sheetTitle"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
              {message && !isOnlyTitleFixed ? (
                <AppText
                  color="textMuted"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {message}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              size={34}
              onPress={onClose}
            />
          </View>
        ) : null}
        {isScrollable ? (
          <ScrollView
            // Content under a new title starts at the top.
            key={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message && isOnlyTitleFixed ? (
              <AppText color="textMuted">{message}</AppText>
            ) : null}
            {children}
            {isOnlyTitleFixed && footer}
          </ScrollView>
        ) : (
          children
        )}
        {footer && !isOnlyTitleFixed && (
          <View style={styles.footer}>{footer}</View>
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  // The library reads the left and right radii by name.
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { height: '85%' },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    backgroundColor: colors.borderInput,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingStart: spacing.xl,
    paddingEnd: 19,
    paddingBottom: spacing.sm,
  },
  heading: { flex: 1, gap: 2, paddingTop: 9 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
  },
});
