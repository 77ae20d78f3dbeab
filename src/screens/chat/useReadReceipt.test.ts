import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildMessageEvent } from '../../../test-support/factories/chat';
import { renderChat } from '../../../test-support/renderChat';

const EXPECTED_RECEIPT = { interestId: 'interest-1', sequenceNumber: 2 };

function stallRequest() {
  return new Promise(() => {});
}

function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

async function receiveMessage({ emitEvent }, sequenceNumber) {
  await emitEvent('message:new', buildMessageEvent(sequenceNumber));
  await screen.findByText(`Message ${sequenceNumber}`, {
    includeHiddenElements: true,
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a message in the focused thread is marked as read', async () => {
  const thread = await renderChat();

  await receiveMessage(thread, 2);

  expect(thread.server.listRequests('message:read')).toEqual([
    EXPECTED_RECEIPT,
  ]);
});

test('a message is not marked as read in the background', async () => {
  const thread = await renderChat();
  await setAppState('background');

  await receiveMessage(thread, 2);

  expect(thread.server.listRequests('message:read')).toEqual([]);
});

test('returning to the foreground marks the thread as read', async () => {
  const thread = await renderChat();
  await setAppState('background');
  await receiveMessage(thread, 2);

  await setAppState('active');

  expect(thread.server.listRequests('message:read')).toEqual([
    EXPECTED_RECEIPT,
  ]);
});

test('a message is not marked as read behind another screen', async () => {
  const thread = await renderChat();
  thread.server.routes['GET /chats/interest-2'] = stallRequest;
  await act(async () =>
    thread.navigation.dispatch(
      StackActions.push('ScreenUnderTest', { interestId: 'interest-2' }),
    ),
  );

  await receiveMessage(thread, 2);

  expect(thread.server.listRequests('message:read')).toEqual([]);
});

test('a message after an unfilled gap is not marked as read', async () => {
  const thread = await renderChat();
  thread.server.routes['GET /chats/interest-1/messages'] = stallRequest;

  await receiveMessage(thread, 3);

  expect(thread.server.listRequests('message:read')).toEqual([]);
});
