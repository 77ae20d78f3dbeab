import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from './AppText';
import { fieldStyles } from './fieldStyles';
import FormField, { type FormFieldProps } from './FormField';
import Icon from './Icon';
import Touchable from './Touchable';

export type SelectFieldProps = FormFieldProps & {
  placeholder?: string;
};

type Props = SelectFieldProps & {
  valueLabel: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
};

/** A field that shows a chosen value and opens its picker. */
export default function SelectField({
  valueLabel,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { label, error, hint } = fieldProps;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={
          valueLabel
            ? t('common.labelWithValue', { label, value: valueLabel })
            : label
        }
        accessibilityHint={error ?? hint}
        onPress={openPicker}
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(error) && fieldStyles.highlighted,
        ]}
      >
        <AppText
          variant="bodyLarge"
          color={valueLabel ? 'textPrimary' : 'textMuted'}
          numberOfLines={3}
          style={styles.value}
        >
          {valueLabel || placeholder || t('common.select')}
        </AppText>
        <Icon icon={icon} color="textMuted" />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 2 },
  value: { flex: 1 },
});
