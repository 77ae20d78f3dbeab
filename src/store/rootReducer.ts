import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import { cachePersistConfig } from './cache/cachePersistence';
import { reduceCache } from './cache/cacheReducer';
import { chatDraftsSlice } from './chatDraftsSlice';
import { connectionSlice } from './connectionSlice';
import { discoverFiltersSlice } from './discoverFiltersSlice';
import { displayedWritesSlice } from './outbox/displayedWritesSlice';
import { outboxPersistConfig } from './outbox/outboxPersistence';
import { outboxSlice } from './outbox/outboxSlice';
import { purchasePersistConfig, purchaseSlice } from './purchaseSlice';

/** `api`, `outbox` and `purchase` are stored on the phone; the other keys are discarded at exit. */
export function createRootReducer(storedOutbox: PersistedState) {
  return combineReducers({
    api: persistReducer(cachePersistConfig, reduceCache),
    chatDrafts: chatDraftsSlice.reducer,
    connection: connectionSlice.reducer,
    discoverFilters: discoverFiltersSlice.reducer,
    displayedWrites: displayedWritesSlice.reducer,
    outbox: persistReducer(
      { ...outboxPersistConfig, getStoredState: async () => storedOutbox },
      outboxSlice.reducer,
    ),
    purchase: persistReducer(purchasePersistConfig, purchaseSlice.reducer),
  });
}
