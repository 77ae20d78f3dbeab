import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';

/** The box shared by text fields, selects and radio options. */
export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceMuted },
});
