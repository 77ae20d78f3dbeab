import AsyncStorage from '@react-native-async-storage/async-storage';
import { baseApi } from '../src/api/baseApi';
import { startSession } from '../src/store/session';
import { createFakeTransports } from './fakeTransports';

const openSessions = [];

afterEach(async () => {
  for (const { stop, store } of openSessions.splice(0)) {
    await stop();
    store.dispatch(baseApi.util.resetApiState());
  }
  await AsyncStorage.clear();
});

/** Starts a signed-in session, with its store and outbox, on fake transports. */
export async function startTestSession(routes = {}) {
  const server = createFakeTransports(routes);
  const onInvalidSession = jest.fn();
  const session = await startSession(server, onInvalidSession);
  openSessions.push(session);
  return { ...session, server, onInvalidSession };
}
