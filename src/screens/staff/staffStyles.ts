import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const staffStyles = StyleSheet.create({
  sections: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  rowText: { flex: 1 },
  // A title and a pill, which moves to its own line when both do not fit.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { width: '33.3%', padding: spacing.xs },
});
