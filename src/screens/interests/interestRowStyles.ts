import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

/** The layout shared by the compact cards of Sent and Accepted. */
export const interestRowStyles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: 14 },
  member: { paddingHorizontal: 0, paddingVertical: 0 },
});
