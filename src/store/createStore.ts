import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi, type Transports } from '../api/baseApi';
import { rootReducer } from './rootReducer';

export type AppStore = ReturnType<typeof createStore>;

export function createStore(transports: Transports) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: transports },
        // Both checks traverse the whole cache on every action, and upload arguments hold files.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
}
