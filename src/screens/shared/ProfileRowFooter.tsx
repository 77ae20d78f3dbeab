import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import {
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';

type Props = PropsWithChildren<{ label: string; timestamp: string }>;

/** The footer of a ProfileRowCard: an event and its time, beside the action `children`. */
export default function ProfileRowFooter({
  label,
  timestamp,
  children,
}: Props) {
  const { formatRelativeTime } = useDateFormat();

  return (
    <View style={styles.footer}>
      <View style={styles.event}>
        <AppText
          variant="secondary"
          weight="medium"
          color="textBody"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatRelativeTime(timestamp)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the card's size when a pill replaces a button.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  event: { flex: 1, minWidth: 96 },
});
