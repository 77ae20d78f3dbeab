import { Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../constants/theme';
import {
  textVariants,
  typefaces,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
};

export default function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const { fontFamilies, lineHeightScale } = typefaces[useLanguage()];
  const { fontSize, lineHeight } = textVariants[variant];
  const textStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: Math.round(lineHeight * lineHeightScale),
    textAlign: isCentered ? 'center' : 'auto',
  } as const;

  return <Text style={[textStyle, style]} {...textProps} />;
}
