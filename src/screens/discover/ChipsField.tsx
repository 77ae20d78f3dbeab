import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import FormField from '../../components/FormField';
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
          <Chip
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
