import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../utils/arrays';
import type { SelectOption } from '../utils/searchOptions';
import Button from './Button';
import ButtonRow from './ButtonRow';
import OptionSheet from './OptionSheet';
import SelectField, { type SelectFieldProps } from './SelectField';

type Props<Value extends string> = SelectFieldProps & {
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  maxCount?: number;
  onChange: (values: Value[]) => void;
};

export default function MultiSelect<Value extends string>({
  options,
  values,
  maxCount,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options
    .filter(option => values.includes(option.value))
    .map(option => option.label)
    .join(t('common.listSeparator'));

  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        isMultiple
        title={fieldProps.label}
        message={
          maxCount === undefined
            ? undefined
            : t('common.selectedOfMaximum', {
                current: values.length,
                maximum: maxCount,
              })
        }
        options={options}
        selectedValues={values}
        maxCount={maxCount}
        onSelect={value => onChange(toggleItem(values, value))}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <Button
              label={t('common.clear')}
              variant="neutral"
              isPinned
              isDisabled={values.length === 0}
              onPress={() => onChange([])}
            />
            <Button
              label={t('common.done')}
              isPinned
              onPress={() => setIsOpen(false)}
            />
          </ButtonRow>
        }
      />
    </>
  );
}
