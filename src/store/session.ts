import { addListener, clearAllListeners, createAction } from '@reduxjs/toolkit';
import { httpRequestSettled, type Transports } from '../api/baseApi';
import { hasErrorCode } from '../api/errors';
import { retryRequested } from './connectionSlice';
import { createStore, type AppStore } from './createStore';
import { subscribeToServerEvents } from './events/subscribeToServerEvents';
import { processOutbox } from './outbox/processOutbox';
import type { AppDispatch, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();
const sessionStarted = createAction('session/started');

/** One sign-in. Each has its own store, so that no state or late response reaches the next account. */
export type Session = {
  store: AppStore;
  stop(): Promise<void>;
};

export async function startSession(
  transports: Transports,
  onInvalidSession: () => void,
): Promise<Session> {
  const store = createStore(transports);
  const { socket } = transports;

  store.dispatch(
    addAppListener({
      actionCreator: httpRequestSettled,
      effect: ({ payload }) => {
        if (hasErrorCode(payload.error, 'invalid_session')) {
          onInvalidSession();
        }
      },
    }),
  );
  store.dispatch(
    addAppListener({
      actionCreator: sessionStarted,
      effect: (_, listenerApi) => processOutbox(listenerApi, async () => {}),
    }),
  );
  subscribeToServerEvents(socket, store.dispatch);
  socket.onConnect(() => store.dispatch(retryRequested()));
  socket.connect();
  store.dispatch(sessionStarted());

  async function stop(): Promise<void> {
    socket.disconnect();
    store.dispatch(clearAllListeners());
  }

  return { store, stop };
}
