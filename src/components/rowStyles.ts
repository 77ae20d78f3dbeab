import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** The layout shared by the rows of a SettingsGroup. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
