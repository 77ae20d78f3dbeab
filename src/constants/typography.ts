import type { Language } from '../i18n/languages';

export type FontWeight = 'regular' | 'medium' | 'semiBold' | 'bold' | 'accent';

type TextStyleSpecification = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
};

export const textVariants = {
  display: { fontSize: 40, lineHeight: 48, weight: 'semiBold' },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold' },
  sheetTitle: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  header: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  section: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  label: { fontSize: 15, lineHeight: 21, weight: 'semiBold' },
  bodyLarge: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tab: { fontSize: 11, lineHeight: 14, weight: 'semiBold' },
} satisfies Record<string, TextStyleSpecification>;

export type TextVariant = keyof typeof textVariants;

/** Headings grow less than body text, as the system's own do, so that a long word fits on one line. */
export const headingMaxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  sheetTitle: 1.6,
  header: 1.8,
};

type Typeface = {
  /** PostScript names, which are also the file names in src/assets/fonts. */
  fontFamilies: Record<FontWeight, string>;
  lineHeightScale: number;
  /** The distance by which the tallest glyphs rise above their line, in em. */
  overhang: number;
};

export const typefaces: Record<Language, Typeface> = {
  en: {
    fontFamilies: {
      regular: 'Outfit-Regular',
      medium: 'Outfit-Medium',
      semiBold: 'Outfit-SemiBold',
      bold: 'Outfit-Bold',
      accent: 'YesevaOne-Regular',
    },
    lineHeightScale: 1,
    overhang: 0,
  },
  ar: {
    fontFamilies: {
      regular: 'NotoSansArabic-Regular',
      medium: 'NotoSansArabic-Medium',
      semiBold: 'NotoSansArabic-SemiBold',
      bold: 'NotoSansArabic-Bold',
      accent: 'NotoSansArabic-Bold',
    },
    lineHeightScale: 1.2,
    overhang: 0,
  },
  ur: {
    fontFamilies: {
      regular: 'NotoNastaliqUrdu-Regular',
      medium: 'NotoNastaliqUrdu-Regular',
      semiBold: 'NotoNastaliqUrdu-Bold',
      bold: 'NotoNastaliqUrdu-Bold',
      accent: 'NotoNastaliqUrdu-Bold',
    },
    // Nastaliq glyphs span about 2.5 em, and a shorter line clips them.
    lineHeightScale: 1.9,
    overhang: 0.5,
  },
};

export function getLineHeight(
  variant: TextVariant,
  language: Language,
): number {
  return Math.round(
    textVariants[variant].lineHeight * typefaces[language].lineHeightScale,
  );
}
