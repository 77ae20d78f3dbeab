import { formatIdentifier } from '../../utils/identifiers';
import { isolateLeftToRight } from '../../utils/textDirection';

const ZERO_WIDTH_SPACE = '\u200B';

/** Returns left-to-right text in which a long e-mail address wraps before its "@". */
export function formatWrappableIdentifier(phoneOrEmail: string): string {
  return isolateLeftToRight(
    formatIdentifier({ phoneOrEmail }).replace('@', `${ZERO_WIDTH_SPACE}@`),
  );
}
