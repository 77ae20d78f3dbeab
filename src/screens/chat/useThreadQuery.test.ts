import { act, screen } from '@testing-library/react-native';
import {
  buildChat,
  buildMessage,
  buildMessageEvent,
} from '../../../test-support/factories/chat';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { renderChat } from '../../../test-support/renderChat';
import { renderScreen } from '../../../test-support/renderScreen';
import ChatScreen from './ChatScreen';

const CHAT_ROUTE = 'GET /chats/interest-1';
const MESSAGES_ROUTE = 'GET /chats/interest-1/messages';

test('a live message after a gap fetches the gap', async () => {
  const { emitEvent, server } = await renderChat();
  server.routes[MESSAGES_ROUTE] = { items: [buildMessage(2)] };

  await emitEvent('message:new', buildMessageEvent(3));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(server.listRequests(MESSAGES_ROUTE)).toMatchObject([
    { params: { afterSequenceNumber: 1, beforeSequenceNumber: 3 } },
  ]);
});

test('a reconnection fetches every page of missed messages', async () => {
  const { server } = await renderChat();
  server.routes[CHAT_ROUTE] = buildChat({ messages: [buildMessage(4)] });
  server.routes[MESSAGES_ROUTE] = ({ params }) => ({
    items: [buildMessage(params.afterSequenceNumber + 1)],
  });

  await act(async () => server.emitConnect());

  await screen.findByText('Message 3');
  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(4);
});

test('a failed gap request is repeated after a reconnection', async () => {
  const { emitEvent, server } = await renderChat();
  server.routes[MESSAGES_ROUTE] = NETWORK_ERROR_RESULT;
  await emitEvent('message:new', buildMessageEvent(3));
  await screen.findByText('You are offline');
  server.routes[MESSAGES_ROUTE] = { items: [buildMessage(2)] };

  await act(async () => server.emitConnect());

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a message that arrives during the first request is kept', async () => {
  let resolveRequest;
  const { server } = await renderScreen(ChatScreen, {
    params: { interestId: 'interest-1' },
    routes: {
      [CHAT_ROUTE]: () => new Promise(resolve => (resolveRequest = resolve)),
      'message:delivered': {},
      'message:read': {},
    },
  });
  await screen.findByRole('progressbar');

  await act(async () => {
    server.emitServerEvent('message:new', buildMessageEvent(2));
    resolveRequest(buildChat());
  });

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});
