import type { Language, LayoutDirection } from '../i18n/languages';

const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const URDU_LETTER_PATTERN =
  /[\u0679\u0688\u0691\u06A9\u06BA\u06BE\u06C1\u06CC\u06D2]/;
const ARABIC_LETTER_PATTERN = /[\u0623\u0625\u0629\u0643\u0647\u0649\u064A]/;
const LATIN_VALUE_PATTERN =
  /([\u2066\u2068][\u0020-\u024F\u2019]+\u2069|^[A-Za-z][\u0020-\u024F\u2019]*$)/;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
function getTextDirection(text: string): LayoutDirection | null {
  const firstLetter = text.match(LETTER_PATTERN)?.[0];
  if (firstLetter === undefined) {
    return null;
  }
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Wraps `text` in a Unicode bidirectional isolate, unless both it and its sentence are purely LTR. */
export function isolateText(
  text: string,
  sentenceDirection: LayoutDirection,
): string {
  if (sentenceDirection === 'ltr' && !RTL_LETTER_PATTERN.test(text)) {
    return text;
  }
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Keeps a phone number or a code left to right inside an RTL sentence. */
export function isolateLeftToRight(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Each odd index of the result has only Latin characters: an isolated value, or all of `text`. */
export function splitAtLatinValues(text: string): string[] {
  return text.split(LATIN_VALUE_PATTERN);
}

export function getLanguageDirection(language: Language): LayoutDirection {
  return language === 'en' ? 'ltr' : 'rtl';
}

/**
 * Returns the language whose typeface suits `text`. Letters that only Urdu or
 * only Arabic uses decide between the two; without one, `interfaceLanguage` does.
 */
export function detectTextLanguage(
  text: string,
  interfaceLanguage: Language,
): Language {
  const direction = getTextDirection(text);
  if (direction === null) {
    return interfaceLanguage;
  }
  if (direction === 'ltr') {
    return 'en';
  }
  if (URDU_LETTER_PATTERN.test(text)) {
    return 'ur';
  }
  return interfaceLanguage === 'ur' && !ARABIC_LETTER_PATTERN.test(text)
    ? 'ur'
    : 'ar';
}
