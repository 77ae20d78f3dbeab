import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../constants/theme';

type Props = PropsWithChildren<{ minFieldWidth: number }>;

/** Lays fields side by side, or stacks them on a narrow screen or at a large font size. */
export default function FieldRow({ minFieldWidth, children }: Props) {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.lg,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
