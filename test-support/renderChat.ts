import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import ChatScreen from '../src/screens/chat/ChatScreen';
import { buildChat, buildMessageEvent } from './factories/chat';
import { renderScreen } from './renderScreen';

/** Renders the thread `chat` in an active app, and waits until it is loaded. */
export async function renderChat(
  chat = buildChat(),
  { routes, ...options } = {},
) {
  AppState.currentState = 'active';
  const result = await renderScreen(ChatScreen, {
    params: { interestId: 'interest-1' },
    routes: {
      'GET /chats/interest-1': chat,
      'message:delivered': {},
      'message:read': {},
      ...routes,
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'More options' });
  const emitEvent = (eventName, payload) =>
    act(async () => result.server.emitServerEvent(eventName, payload));
  return { ...result, emitEvent };
}

/** Emits message:new, and waits until its body is rendered. */
export async function receiveMessage(server, sequenceNumber, overrides) {
  const event = buildMessageEvent(sequenceNumber, overrides);
  await act(async () => server.emitServerEvent('message:new', event));
  await screen.findByText(event.message.body, { includeHiddenElements: true });
}
