import type { LayoutDirection } from '../i18n/languages';

const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
export function getTextDirection(text: string): LayoutDirection | null {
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
