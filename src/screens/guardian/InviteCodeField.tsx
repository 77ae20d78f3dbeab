import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import FormField from '../../components/FormField';
import { colors } from '../../constants/theme';
import { INVITE_CODE_LENGTH, parseInviteCode } from './inviteCode';
import InviteCodeCells from './InviteCodeCells';

type Props = {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
};

/** OtpInput is unsuitable here: it discards pasted text that holds a hyphen or a space. */
export default function InviteCodeField({
  ref,
  label,
  value,
  error,
  onChange,
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);

  return (
    <FormField label={label} error={error}>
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
          accessibilityHint={error}
          value={value}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardType="ascii-capable"
          onChangeText={text => onChange(parseInviteCode(text))}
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
