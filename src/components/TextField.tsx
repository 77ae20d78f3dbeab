import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';
import { getLineHeight } from '../constants/typography';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsRtl } from '../hooks/useIsRtl';
import { useLanguage } from '../hooks/useLanguage';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import CharacterCounter from './CharacterCounter';
import { fieldStyles } from './fieldStyles';
import FormField, { type FormFieldProps } from './FormField';
import Icon from './Icon';

const MIN_INPUT_HEIGHT = 46;

type Props = FormFieldProps &
  Omit<AppTextInputProps, 'style' | 'maxLength'> & {
    /** Shows a counter. Longer text is kept, for the form's validation to reject. */
    maxCodePoints?: number;
    icon?: LucideIcon;
    /** A control before the input box, such as a country picker. */
    leading?: ReactNode;
  };

export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  maxCodePoints,
  icon,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const isRowReversed = useIsRtl() && inputProps.isLeftToRight;
  // The typeface follows the typed text, but the height must not.
  const { fontScale } = useWindowDimensions();
  const lineHeight = getLineHeight('bodyLarge', useLanguage()) * fontScale;

  return (
    <FormField
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
      trailing={
        maxCodePoints !== undefined && (
          <CharacterCounter text={inputProps.value} maximum={maxCodePoints} />
        )
      }
    >
      <View
        style={[
          styles.row,
          isRowReversed && styles.reversedRow,
          isLargeText && styles.wrappingRow,
        ]}
      >
        {leading}
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isLargeText && styles.fullWidthBox,
            (isFocused || Boolean(error)) && fieldStyles.highlighted,
            inputProps.editable === false && fieldStyles.disabled,
          ]}
        >
          {icon && <Icon icon={icon} color="textMuted" />}
          <AppTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { minHeight: Math.max(MIN_INPUT_HEIGHT, lineHeight) },
              inputProps.multiline && styles.multiline,
            ]}
            {...inputProps}
          />
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  reversedRow: { flexDirection: 'row-reverse' },
  wrappingRow: { flexWrap: 'wrap' },
  box: { flex: 1 },
  fullWidthBox: { minWidth: '100%' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
