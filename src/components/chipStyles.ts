import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_TARGET_SIZE, radii } from '../constants/theme';

export const chipStyles = StyleSheet.create({
  // The touch target is taller than the chip, so wrapped rows need no row gap.
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
