import { limits } from '../../constants/limits.generated';
import { normalizeDigits } from '../../utils/text';

export const INVITE_CODE_LENGTH = limits.RedeemInviteRequest.code.maxLength;
const INVITE_CODE_GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

export function formatInviteCode(code: string): string {
  return [
    code.slice(0, INVITE_CODE_GROUP_LENGTH),
    code.slice(INVITE_CODE_GROUP_LENGTH),
  ].join('-');
}

/**
 * Returns the code in `text`, which can be a whole pasted invitation. The case is kept, because
 * Android keyboards repeat letters when a controlled input changes it.
 */
export function parseInviteCode(text: string): string {
  return normalizeDigits(FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text)
    .replace(/[^0-9A-Za-z]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}
