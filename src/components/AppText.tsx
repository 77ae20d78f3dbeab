import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../constants/theme';
import {
  getLineHeight,
  headingMaxFontScales,
  textVariants,
  typefaces,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import type { Language } from '../i18n/languages';
import {
  getLanguageDirection,
  splitAtLatinValues,
} from '../utils/textDirection';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Selects the typeface and writing direction. Defaults to the interface language. */
  language?: Language;
};

export default function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'textPrimary',
  isCentered = false,
  language,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const { fontFamilies, overhang } = typefaces[textLanguage];
  const { fontSize } = textVariants[variant];
  const textStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: getLineHeight(variant, textLanguage),
    textAlign: isCentered ? 'center' : 'auto',
    writingDirection: getLanguageDirection(textLanguage),
  } as const;
  // Truncated text is clipped to its box, so the box grows upward without moving the text.
  const overhangStyle = overhang > 0 &&
    textProps.numberOfLines !== undefined && {
      paddingTop: fontSize * overhang,
      marginTop: -fontSize * overhang,
    };

  return (
    <Text
      maxFontSizeMultiplier={headingMaxFontScales[variant]}
      style={[textStyle, overhangStyle, style]}
      {...textProps}
    >
      {textLanguage === 'en' ? children : applyLatinTypeface(children, weight)}
    </Text>
  );
}

/** Sets a Latin name inside an Arabic or Urdu sentence in the Latin typeface. */
export function applyLatinTypeface(
  children: ReactNode,
  weight: FontWeight,
): ReactNode {
  const latinStyle = { fontFamily: typefaces.en.fontFamilies[weight] };
  const renderSegment = (segment: string, index: number) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <Text key={index} style={latinStyle}>
        {segment}
      </Text>
    );

  return Children.map(children, child =>
    typeof child === 'string'
      ? splitAtLatinValues(child).map(renderSegment)
      : child,
  );
}
