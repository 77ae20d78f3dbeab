import { clearAllListeners } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { persistStore, purgeStoredState, type Persistor } from 'redux-persist';
import { baseApi, httpRequestSettled, type Transports } from '../api/baseApi';
import { hasErrorCode } from '../api/errors';
import { cachePersistConfig } from './cache/cachePersistence';
import { chatDraftsPersistConfig } from './chatDraftsSlice';
import { createStore, type AppStore } from './createStore';
import { subscribeToServerEvents } from './events/subscribeToServerEvents';
import { addAppListener } from './listeners';
import { monitorConnection } from './monitorConnection';
import {
  outboxPersistConfig,
  readStoredOutbox,
} from './outbox/outboxPersistence';
import { startOutbox } from './outbox/startOutbox';
import { purchasePersistConfig } from './purchaseSlice';

/** One sign-in. Each has its own store, so that no state or late response reaches the next account. */
export type Session = {
  store: AppStore;
  stop(): Promise<void>;
};

export async function startSession(
  transports: Transports,
  onInvalidSession: () => void,
): Promise<Session> {
  const store = createStore(transports, await readStoredOutbox());
  const persistor = await rehydrateStore(store);
  const { dispatch } = store;

  dispatch(
    addAppListener({
      actionCreator: httpRequestSettled,
      effect({ payload }) {
        if (hasErrorCode(payload.error, 'invalid_session')) {
          onInvalidSession();
        }
        // While the socket is disconnected, this is the first sign that a link has ended.
        if (hasErrorCode(payload.error, 'guardian_link_inactive')) {
          dispatch(baseApi.util.invalidateTags(['LinkedCandidates']));
        }
      },
    }),
  );
  subscribeToServerEvents(transports.socket, dispatch);
  const stopMonitoring = dispatch(monitorConnection());
  dispatch(startOutbox(persistor.flush));

  async function stop(): Promise<void> {
    stopMonitoring();
    dispatch(clearAllListeners());
    persistor.pause();
    await persistor.flush();
  }

  return { store, stop };
}

/** Erases the persisted state and the cached images from the phone. */
export async function eraseAccountData(): Promise<void> {
  await Promise.all([
    purgeStoredState(cachePersistConfig),
    purgeStoredState(chatDraftsPersistConfig),
    purgeStoredState(outboxPersistConfig),
    purgeStoredState(purchasePersistConfig),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
