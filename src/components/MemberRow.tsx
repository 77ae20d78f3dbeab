import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import { rowStyles } from './rowStyles';
import Touchable from './Touchable';

type Props = PropsWithChildren<{
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** Rendered outside the pressable area, so it can hold its own control. */
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export default function MemberRow({
  avatar,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  children,
}: Props) {
  const isLargeText = useIsLargeText();
  const summaryStyle = [styles.summary, isLargeText && styles.wideSummary];
  const summary = (
    <>
      {avatar}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );

  return (
    <View style={[rowStyles.row, isLargeText && styles.wrapping, style]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={summaryStyle}>
          {summary}
        </Touchable>
      ) : (
        <View style={summaryStyle}>{summary}</View>
      )}
      {trailing && (
        <View style={isLargeText ? styles.wideTrailing : styles.trailing}>
          {trailing}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
  text: { flex: 1, gap: 1 },
  trailing: { maxWidth: '42%' },
  wrapping: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: spacing.xs,
  },
  // An icon still fits on the first line; a pill or a button wraps to the second.
  wideSummary: { alignItems: 'flex-start', minWidth: '78%' },
  wideTrailing: { maxWidth: '100%' },
});
