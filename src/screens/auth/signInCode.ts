import { normalizeDigits } from '../../utils/text';

export const CODE_LENGTH = 6;

/**
 * Returns the code after the input's text changed from `previousCode` to `text`.
 * Appended digits that do not fit replace the code, so a paste or a retype needs no deletion.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isReplacement =
    digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
