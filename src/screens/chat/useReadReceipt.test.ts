import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { setAppState } from '../../../test-support/appState';
import { receiveMessage, renderChat } from '../../../test-support/renderChat';

const EXPECTED_RECEIPT = { interestId: 'interest-1', sequenceNumber: 2 };

function stallRequest() {
  return new Promise(() => {});
}

test('a message in the focused thread is marked as read', async () => {
  const { server } = await renderChat();

  await receiveMessage(server, 2);

  expect(server.listRequests('message:read')).toEqual([EXPECTED_RECEIPT]);
});

test('a message is not marked as read in the background', async () => {
  const { server } = await renderChat();
  await setAppState('background');

  await receiveMessage(server, 2);

  expect(server.listRequests('message:read')).toEqual([]);
});

test('returning to the foreground marks the thread as read', async () => {
  const { server } = await renderChat();
  await setAppState('background');
  await receiveMessage(server, 2);

  await setAppState('active');

  expect(server.listRequests('message:read')).toEqual([EXPECTED_RECEIPT]);
});

test('a message is not marked as read behind another screen', async () => {
  const { navigation, server } = await renderChat();
  server.routes['GET /chats/interest-2'] = stallRequest;
  await act(async () =>
    navigation.dispatch(
      StackActions.push('ScreenUnderTest', { interestId: 'interest-2' }),
    ),
  );

  await receiveMessage(server, 2);

  expect(server.listRequests('message:read')).toEqual([]);
});

test('a message after an unfilled gap is not marked as read', async () => {
  const { server } = await renderChat();
  server.routes['GET /chats/interest-1/messages'] = stallRequest;

  await receiveMessage(server, 3);

  expect(server.listRequests('message:read')).toEqual([]);
});
