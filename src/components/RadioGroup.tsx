import { StyleSheet, View } from 'react-native';
import { colors, DISABLED_OPACITY, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { SelectOption } from '../utils/searchOptions';
import AppText from './AppText';
import { fieldStyles } from './fieldStyles';
import FormField, { type FormFieldProps } from './FormField';
import SelectionIndicator from './SelectionIndicator';
import Touchable from './Touchable';

type Props<Value extends string> = FormFieldProps & {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
};

/** Two columns of options, or one at large font sizes. */
export default function RadioGroup<Value extends string>({
  options,
  value,
  isDisabled = false,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const isSingleColumn = useIsLargeText();

  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <View
              key={option.value}
              style={[styles.cell, isSingleColumn && styles.fullWidthCell]}
            >
              <Touchable
                role="radio"
                aria-checked={isSelected}
                disabled={isDisabled}
                onPress={() => onChange(option.value)}
                style={[
                  fieldStyles.box,
                  styles.option,
                  isSelected && styles.selected,
                  isDisabled && styles.disabled,
                ]}
              >
                <SelectionIndicator type="radio" isSelected={isSelected} />
                <AppText
                  variant="bodyLarge"
                  weight={isSelected ? 'semiBold' : 'regular'}
                  color={isSelected ? 'primary' : 'textPrimary'}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  option: { flexGrow: 1, paddingVertical: spacing.xs, paddingEnd: spacing.xs },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flex: 1 },
});
