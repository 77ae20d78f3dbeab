import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../constants/theme';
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
  const summary = (
    <>
      {avatar}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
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
    <View style={[rowStyles.row, style]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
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
});
