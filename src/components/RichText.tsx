import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { colors, type ColorName } from '../constants/theme';
import { typefaces, type FontWeight } from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import { escapeMarkup, parseMarkup, type MarkupSegment } from '../utils/markup';
import AppText, { applyLatinTypeface, type AppTextProps } from './AppText';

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
  const language = useLanguage();
  const { fontFamilies } = typefaces[language];
  const escapedValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? escapeMarkup(value) : value,
    ]),
  );

  function renderSegment({ text, tag }: MarkupSegment, index: number) {
    if (tag === null) {
      return text;
    }
    const weight = tag === 'highlight' ? highlightWeight : 'bold';
    const color = tag === 'highlight' ? highlightColor : boldColor;
    return (
      <Text
        key={index}
        style={[
          { fontFamily: fontFamilies[weight] },
          color && { color: colors[color] },
        ]}
      >
        {language === 'en' ? text : applyLatinTypeface(text, weight)}
      </Text>
    );
  }

  return (
    <AppText {...textProps}>
      {parseMarkup(t(i18nKey, escapedValues)).map(renderSegment)}
    </AppText>
  );
}
