import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { typefaces } from '../../constants/typography';
import { useIsRtl } from '../../hooks/useIsRtl';
import { CODE_LENGTH, parseCodeInput } from './signInCode';

type Props = {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

export default function CodeField({ value, hasError, onChange }: Props) {
  const { t } = useTranslation();
  const isRtl = useIsRtl();
  const otpInputRef = useRef<OtpInputRef>(null);

  // OtpInput has no value prop; it draws its cells from internal state.
  useLayoutEffect(() => otpInputRef.current?.setValue(value), [value]);

  return (
    <OtpInput
      ref={otpInputRef}
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.primary}
      textProps={{ maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }}
      textInputProps={{
        'aria-label': t('auth.code.label'),
        value,
        caretHidden: true,
        // The default limit would truncate a pasted "123 456".
        maxLength: undefined,
        onChangeText: text => onChange(parseCodeInput(text, value)),
        style: styles.input,
      }}
      theme={{
        containerStyle: StyleSheet.flatten([
          styles.row,
          isRtl && styles.reversedRow,
        ]),
        pinCodeContainerStyle: styles.cell,
        filledPinCodeContainerStyle: hasError ? styles.invalidCell : undefined,
        pinCodeTextStyle: styles.digit,
        focusStickStyle: styles.caret,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  reversedRow: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    height: 'auto',
    minHeight: 54,
    borderColor: colors.borderInput,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalidCell: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  digit: {
    color: colors.primaryDark,
    fontFamily: typefaces.en.fontFamilies.bold,
    fontSize: 24,
  },
  caret: { height: 24 },
  // TalkBack skips a view whose opacity is 0, which is the library's value on Android.
  input: { opacity: 0.02, color: colors.transparent },
});
