import { useState } from 'react';
import type { SelectOption } from '../utils/searchOptions';
import OptionSheet from './OptionSheet';
import SelectField, { type SelectFieldProps } from './SelectField';

type Props<Value extends string> = SelectFieldProps & {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export default function Select<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        selectedValues={value ? [value] : []}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
