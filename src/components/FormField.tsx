import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import FieldError from './FieldError';

export type FormFieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

type Props = PropsWithChildren<FormFieldProps & { trailing?: ReactNode }>;

export default function FormField({
  label,
  isLabelHidden = false,
  hint,
  error,
  trailing,
  style,
  children,
}: Props) {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
