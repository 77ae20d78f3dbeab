import { buildMessage } from '../../test-support/factories/chat';
import { listGaps, mergeMessages } from './messageSequence';

function buildMessages(sequenceNumbers) {
  return sequenceNumbers.map(sequenceNumber => buildMessage(sequenceNumber));
}

test.each([
  ['orders by sequence number', [9, 11], [10, 8], [8, 9, 10, 11]],
  ['removes duplicates', [1, 2], [2, 3], [1, 2, 3]],
  ['keeps the messages before a gap of 200', [1], [202], [1, 202]],
  ['drops the messages before a longer gap', [1], [203, 205], [203, 205]],
])('mergeMessages %s', (_, cachedNumbers, newNumbers, expectedNumbers) => {
  const messages = mergeMessages(
    buildMessages(cachedNumbers),
    buildMessages(newNumbers),
  );

  expect(messages).toEqual(buildMessages(expectedNumbers));
});

test('listGaps does not report history that is not loaded', () => {
  expect(listGaps(buildMessages([7, 8, 11]))).toEqual([
    { afterSequenceNumber: 8, beforeSequenceNumber: 11 },
  ]);
});
