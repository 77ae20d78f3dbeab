import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../constants/theme';
import {
  getLineHeight,
  textVariants,
  typefaces,
} from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import {
  detectTextLanguage,
  getLanguageDirection,
} from '../utils/textDirection';

export type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  value: string;
  /** For phone numbers, e-mail addresses and codes. */
  isLeftToRight?: boolean;
};

/** An unframed input whose typeface and direction follow its content. */
export default function AppTextInput({
  value,
  isLeftToRight = false,
  style,
  ...inputProps
}: AppTextInputProps) {
  const interfaceLanguage = useLanguage();
  const language = isLeftToRight
    ? 'en'
    : detectTextLanguage(value, interfaceLanguage);
  const direction = getLanguageDirection(language);
  const textStyle = {
    color: colors.textPrimary,
    fontFamily: typefaces[language].fontFamilies.regular,
    fontSize: textVariants.bodyLarge.fontSize,
    // A line height moves single-line text off center on iOS.
    lineHeight: inputProps.multiline
      ? getLineHeight('bodyLarge', language)
      : undefined,
    // Unlike Text, TextInput does not swap left and right in an RTL layout.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
  } as const;

  return (
    <TextInput
      value={value}
      cursorColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      style={[textStyle, style]}
      {...inputProps}
    />
  );
}
