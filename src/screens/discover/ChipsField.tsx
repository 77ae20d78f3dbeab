import { StyleSheet, View } from 'react-native';
import FormField from '../../components/FormField';
import SelectableChip from '../../components/SelectableChip';
import { spacing } from '../../constants/theme';
import { toggleItem } from '../../utils/arrays';

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  values: Value[];
  getOptionLabel(value: Value): string;
  onChange(values: Value[]): void;
};

export default function ChipsField<Value extends string>({
  label,
  options,
  values,
  getOptionLabel,
  onChange,
}: Props<Value>) {
  return (
    <FormField label={label} style={styles.field}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <SelectableChip
            key={option}
            label={getOptionLabel(option)}
            isSelected={values.includes(option)}
            onPress={() => onChange(toggleItem(values, option))}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
