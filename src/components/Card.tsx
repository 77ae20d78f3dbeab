import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import AppText from './AppText';

type Props = ViewProps & {
  title?: string;
  isPadded?: boolean;
  isTinted?: boolean;
};

export default function Card({
  title,
  isPadded = true,
  isTinted = false,
  style,
  children,
  ...viewProps
}: Props) {
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        isTinted && styles.tinted,
        style,
      ]}
      {...viewProps}
    >
      {title ? (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderCard,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  tinted: {
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
});
