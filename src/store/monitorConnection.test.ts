import { setAppState } from '../../test-support/appState';
import { buildMe } from '../../test-support/factories/members';
import { NETWORK_ERROR_RESULT } from '../../test-support/fakeTransports';
import { startTestSession } from '../../test-support/testSession';
import { meApi } from '../api/meApi';
import { connectionLost } from './connectionSlice';

test('a network error sets the offline state', async () => {
  const { store } = await startTestSession({ 'GET /me': NETWORK_ERROR_RESULT });

  await store.dispatch(meApi.endpoints.getMe.initiate({}));

  expect(store.getState().connection.isOffline).toBe(true);
});

test('a response clears the offline state', async () => {
  const { store } = await startTestSession({ 'GET /me': buildMe() });
  store.dispatch(connectionLost());

  await store.dispatch(meApi.endpoints.getMe.initiate({}));

  expect(store.getState().connection.isOffline).toBe(false);
});

test.each([
  ['the first socket connection', false, 0],
  ['a socket reconnection', true, 1],
])(
  '%s sets the reconnection count',
  async (_, isReconnection, expectedCount) => {
    const { server, store } = await startTestSession();

    server.emitConnect(isReconnection);

    expect(store.getState().connection.reconnectionCount).toBe(expectedCount);
  },
);

test('returning to the foreground counts as a reconnection', async () => {
  const { store } = await startTestSession();

  await setAppState('active');

  expect(store.getState().connection.reconnectionCount).toBe(1);
});

test('a socket that the server closed connects again', async () => {
  const { server } = await startTestSession();

  server.emitRejection();
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.socket.connect).toHaveBeenCalledTimes(2);
});
