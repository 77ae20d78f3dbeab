import { useState, type Ref } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import FormField, { type FormFieldProps } from '../../components/FormField';
import { colors } from '../../constants/theme';
import { INVITE_CODE_LENGTH, parseInviteCode } from './inviteCode';
import InviteCodeCells from './InviteCodeCells';

/** Each type opens a Latin layout, also on a phone that is set to Arabic or Urdu. */
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

type Props = FormFieldProps & {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (code: string) => void;
};

/** OtpInput is unsuitable here: it discards pasted text that holds a hyphen or a space. */
export default function InviteCodeField({
  ref,
  value,
  onChange,
  ...fieldProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);
  const { label, hint, error } = fieldProps;

  function changeText(text: string) {
    const code = parseInviteCode(text);
    onChange(code);
    // The keyboard would cover the next field.
    if (code.length === INVITE_CODE_LENGTH && code !== value) {
      Keyboard.dismiss();
    }
  }

  return (
    <FormField {...fieldProps}>
      <View>
        <InviteCodeCells
          aria-hidden
          code={value.toUpperCase()}
          variant={error ? 'invalid' : 'valid'}
          focusedIndex={isFocused ? caretIndex : undefined}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardType={KEYBOARD_TYPE}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touch to a fully transparent view. The font size keeps a tap after the last character.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.transparent,
    fontSize: 1,
  },
});
