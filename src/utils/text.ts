const DIGIT_PATTERN = /\p{Nd}/u;
const IGNORED_IN_SEARCH_PATTERN = /[\p{M}.'’]/gu;

/** Counts as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Unicode encodes each set of decimal digits as a contiguous run from 0 to 9; runs can be adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, character =>
    DIGIT_PATTERN.test(character) ? getDigitValue(character) : character,
  ).join('');
}

/** Removes the differences of case, diacritics and digit script that a search ignores. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .replace(IGNORED_IN_SEARCH_PATTERN, '')
    .toLowerCase()
    .trim();
}
