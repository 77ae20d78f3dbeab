import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  HEADER_HEIGHT,
  radii,
  shadows,
  spacing,
} from '../constants/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

function renderToast(
  { text1, isVisible }: ToastConfigParams<unknown>,
  iconProps: ComponentProps<typeof IconCircle>,
) {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <IconCircle {...iconProps} size={30} />
      <AppText
        weight="medium"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: toast => renderToast(toast, { icon: CircleCheck, tone: 'success' }),
  error: toast => renderToast(toast, { icon: CircleAlert, tone: 'error' }),
  notification: toast => renderToast(toast, { icon: Bell, tone: 'primary' }),
};

/** A toast appears under the header and receives no touches, so it never disables a control. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + HEADER_HEIGHT + spacing.xs}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '88%',
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
