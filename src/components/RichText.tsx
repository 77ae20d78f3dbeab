import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { colors, type ColorName } from '../constants/theme';
import { typefaces, type FontWeight } from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import { escapeMarkup, parseMarkup } from '../utils/markup';
import AppText, { type AppTextProps } from './AppText';

export type RichTextProps = Omit<AppTextProps, 'children' | 'language'> & {
  i18nKey: ParseKeys;
  /** Interpolation values, including `count` and `context`. */
  values?: Record<string, string | number | undefined>;
  highlightColor?: ColorName;
  highlightWeight?: FontWeight;
  boldColor?: ColorName;
};

/** Renders a translation that has highlight or bold elements. Values are always shown literally. */
export default function RichText({
  i18nKey,
  values = {},
  highlightColor = 'primary',
  highlightWeight = 'bold',
  boldColor,
  ...textProps
}: RichTextProps) {
  const { t } = useTranslation();
  const { fontFamilies } = typefaces[useLanguage()];
  const escapedValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? escapeMarkup(value) : value,
    ]),
  );
  const tagStyles = {
    highlight: {
      color: colors[highlightColor],
      fontFamily: fontFamilies[highlightWeight],
    },
    bold: [
      { fontFamily: fontFamilies.bold },
      boldColor && { color: colors[boldColor] },
    ],
  };

  return (
    <AppText {...textProps}>
      {parseMarkup(t(i18nKey, escapedValues)).map(({ text, tag }, index) =>
        tag ? (
          <Text key={index} style={tagStyles[tag]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
