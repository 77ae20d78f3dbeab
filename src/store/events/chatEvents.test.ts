import {
  buildChatState,
  buildChatSummary,
  buildMessageEvent,
  buildReceiptEvent,
} from '../../../test-support/factories/chat';
import { buildMe } from '../../../test-support/factories/members';
import { startTestSession } from '../../../test-support/testSession';
import { chatQueriesApi } from '../../api/chatQueriesApi';
import { meApi } from '../../api/meApi';

const { listChats } = chatQueriesApi.endpoints;
const { getMe } = meApi.endpoints;

async function startChatSession() {
  const summary = buildChatSummary();
  const otherSummary = buildChatSummary({
    id: 'conversation-2',
    interestId: 'interest-2',
  });
  const { server, store } = await startTestSession({
    'GET /me': buildMe(),
    'GET /chats': { items: [otherSummary, summary], nextCursor: null },
    'message:delivered': {},
  });
  await store.dispatch(getMe.initiate({}));
  const listQuery = store.dispatch(listChats.initiate({}));
  await listQuery;

  return {
    server,
    refetchList: listQuery.refetch,
    async emitEvent(eventName, payload) {
      server.emitServerEvent(eventName, payload);
      await Promise.all([
        ...store.dispatch(meApi.util.getRunningQueriesThunk()),
        ...store.dispatch(meApi.util.getRunningMutationsThunk()),
      ]);
    },
    listSummaries: () =>
      listChats.select({})(store.getState()).data.pages[0].items,
    listUnreadIds: () =>
      getMe.select({})(store.getState()).data.badgeCounts.unreadConversationIds,
  };
}

test('a repeated incoming message updates its chat and the tab badge once', async () => {
  const session = await startChatSession();

  await session.emitEvent('message:new', buildMessageEvent(2));
  await session.emitEvent('message:new', buildMessageEvent(2));

  expect(session.listSummaries()).toMatchObject([
    { id: 'conversation-2', unreadCount: 0 },
    {
      id: 'conversation-1',
      unreadCount: 1,
      lastMessage: { body: 'Message 2' },
    },
  ]);
  expect(session.listUnreadIds()).toEqual(['conversation-1']);
});

test('an incoming message makes no HTTP request', async () => {
  const { emitEvent, server } = await startChatSession();
  const sendRequest = jest.spyOn(server.httpClient, 'sendRequest');

  await emitEvent('message:new', buildMessageEvent(2));

  expect(sendRequest).not.toHaveBeenCalled();
});

test('delivery is acknowledged while the thread is not open', async () => {
  const { emitEvent, server } = await startChatSession();

  await emitEvent('message:new', buildMessageEvent(2));

  expect(server.listRequests('message:delivered')).toEqual([
    { interestId: 'interest-1', sequenceNumber: 2 },
  ]);
});

test.each([
  ['an own message', { senderUserId: 'user-maryam' }],
  ['a notice', { kind: 'guardian_access_started', body: null }],
])('%s is neither unread nor acknowledged', async (_, overrides) => {
  const session = await startChatSession();

  await session.emitEvent('message:new', buildMessageEvent(2, overrides));

  expect(session.listUnreadIds()).toEqual([]);
  expect(session.server.listRequests('message:delivered')).toEqual([]);
});

test('a refetch that predates a message does not undo it', async () => {
  const session = await startChatSession();
  session.refetchList();

  await session.emitEvent('message:new', buildMessageEvent(2));

  expect(session.listSummaries()[1]).toMatchObject({
    id: 'conversation-1',
    unreadCount: 1,
  });
});

test('a message for a chat beyond the loaded pages refetches the list', async () => {
  const { emitEvent, server } = await startChatSession();

  await emitEvent('message:new', {
    ...buildMessageEvent(2),
    interestId: 'interest-3',
  });

  expect(server.listRequests('GET /chats')).toHaveLength(2);
});

test('reading on any device clears both badges', async () => {
  const session = await startChatSession();
  await session.emitEvent('message:new', buildMessageEvent(2));

  await session.emitEvent('message:read', buildReceiptEvent('user-yusuf', 2));

  expect(session.listSummaries()[1].unreadCount).toBe(0);
  expect(session.listUnreadIds()).toEqual([]);
});

test('a receipt for an earlier message keeps both badges', async () => {
  const session = await startChatSession();
  await session.emitEvent('message:new', buildMessageEvent(2));

  await session.emitEvent('message:read', buildReceiptEvent('user-yusuf', 1));

  expect(session.listSummaries()[1].unreadCount).toBe(1);
  expect(session.listUnreadIds()).toEqual(['conversation-1']);
});

test('closing an unread chat clears the tab badge', async () => {
  const session = await startChatSession();
  await session.emitEvent('message:new', buildMessageEvent(2));

  await session.emitEvent('conversation:closed', {
    interestId: 'interest-1',
    profileId: 'profile-maryam',
    state: buildChatState({ sendRestriction: 'closed' }),
  });

  expect(session.listUnreadIds()).toEqual([]);
});
