import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import { baseApi, type Transports } from '../api/baseApi';
import { createRootReducer } from './rootReducer';

export type AppStore = ReturnType<typeof createStore>;

export function createStore(
  transports: Transports,
  storedOutbox?: PersistedState,
) {
  return configureStore({
    reducer: createRootReducer(storedOutbox),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: transports },
        // Both checks traverse the whole cache on every action, and upload arguments hold files.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
    // The default batches updates by animation frame, and no frame runs in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
