import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import IconCircle from './IconCircle';

export type DialogProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  message?: string;
  icon: LucideIcon;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}>;

export default function Dialog({
  isOpen,
  title,
  message,
  icon,
  footer,
  onClose,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isLargeText && styles.narrowGutter]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            {
              marginTop: insets.top + spacing.lg,
              marginBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <ScrollView
            bounces={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              isLargeText && styles.narrowGutter,
            ]}
          >
            <View style={styles.heading}>
              {!isLargeText && <IconCircle icon={icon} size={56} />}
              <AppText
                role="heading"
                variant="sheetTitle"
                isCentered
                style={styles.text}
              >
                {title}
              </AppText>
              {message ? (
                <AppText
                  variant="bodyLarge"
                  color="textMuted"
                  isCentered
                  style={styles.text}
                >
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.footer, isLargeText && styles.borderedFooter]}>
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    overflow: 'hidden',
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  content: { gap: 20, padding: 22 },
  footer: { gap: spacing.md, paddingHorizontal: 22, paddingBottom: 22 },
  borderedFooter: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
  },
  narrowGutter: { paddingHorizontal: spacing.md },
  heading: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
});
