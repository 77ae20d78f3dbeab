import { buildChat, buildMessage } from '../../../test-support/factories/chat';
import { buildThreadRows } from './threadRows';

function buildOutboxItem(args = {}) {
  return {
    id: 'item-1',
    type: 'sendMessage',
    status: 'waiting',
    createdAt: '2020-01-01T12:00:00Z',
    args: {
      clientId: 'client-1',
      interestId: 'interest-1',
      body: 'Queued',
      ...args,
    },
  };
}

function listBodies(messages, outboxItem) {
  const rows = buildThreadRows(
    buildChat({ messages }),
    [outboxItem],
    'user-maryam',
  );
  return rows.map(row => row.body);
}

test('a queued message follows the stored ones despite a wrong device clock', () => {
  expect(listBodies([buildMessage(2)], buildOutboxItem())).toEqual([
    'Message 2',
    'Queued',
  ]);
});

test('a stored message replaces its queued copy', () => {
  const message = buildMessage(1, { senderUserId: 'user-maryam' });

  expect(listBodies([message], buildOutboxItem())).toEqual(['Message 1']);
});

test('a message queued for another thread is omitted', () => {
  expect(listBodies([], buildOutboxItem({ interestId: 'interest-2' }))).toEqual(
    [],
  );
});

test('only the first message of each day has a day label', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2),
    buildMessage(3, { sentAt: '2027-01-03T12:00:00Z' }),
  ];

  const rows = buildThreadRows(buildChat({ messages }), [], 'user-maryam');

  expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('a change of sender or a notice starts a group', () => {
  const messages = [
    buildMessage(1, { senderUserId: 'user-maryam' }),
    buildMessage(2),
    buildMessage(3),
    buildMessage(4, { kind: 'guardian_access_started', body: null }),
    buildMessage(5),
  ];

  const rows = buildThreadRows(buildChat({ messages }), [], 'user-maryam');

  expect(rows.filter(row => row.isFirstOfGroup).map(row => row.body)).toEqual([
    'Message 1',
    'Message 2',
    'Message 5',
  ]);
});
