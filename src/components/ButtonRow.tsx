import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';

type Props = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** Two buttons of equal width, stacked when a label needs more than half of the row. */
export default function ButtonRow({ children, style }: Props) {
  return (
    <View style={style}>
      <View style={styles.row}>
        {Children.map(
          children,
          child => child && <View style={styles.cell}>{child}</View>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: {
    flexGrow: 1,
    minWidth: '49.9%',
    maxWidth: '100%',
    padding: spacing.xs,
  },
});
