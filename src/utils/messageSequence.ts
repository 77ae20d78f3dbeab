import type { MessageResponse } from '../api/schema.generated';

/** The messages before a longer gap are dropped, and return through history paging. */
const MAX_GAP_LENGTH = 200;

export type SequenceGap = {
  afterSequenceNumber: number;
  beforeSequenceNumber: number;
};

/** Returns the union in sequence order. */
export function mergeMessages(
  cachedMessages: MessageResponse[],
  newMessages: MessageResponse[],
): MessageResponse[] {
  const messagesByNumber = new Map(
    [...cachedMessages, ...newMessages].map(message => [
      message.sequenceNumber,
      message,
    ]),
  );
  const messages = [...messagesByNumber.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  const lastLongGap = listGaps(messages).filter(isLongGap).at(-1);
  const minSequenceNumber = lastLongGap?.beforeSequenceNumber ?? 0;
  return messages.filter(
    message => message.sequenceNumber >= minSequenceNumber,
  );
}

export function listGaps(messages: MessageResponse[]): SequenceGap[] {
  return messages
    .map(({ sequenceNumber }, index) => ({
      afterSequenceNumber:
        messages[index - 1]?.sequenceNumber ?? sequenceNumber,
      beforeSequenceNumber: sequenceNumber,
    }))
    .filter(gap => getGapLength(gap) > 0);
}

function isLongGap(gap: SequenceGap): boolean {
  return getGapLength(gap) > MAX_GAP_LENGTH;
}

function getGapLength(gap: SequenceGap): number {
  return gap.beforeSequenceNumber - gap.afterSequenceNumber - 1;
}
