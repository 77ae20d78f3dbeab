import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const slotStyles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
