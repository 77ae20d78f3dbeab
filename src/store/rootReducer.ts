import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import { cachePersistConfig } from './cache/cachePersistence';
import { reduceCache } from './cache/cacheReducer';
import { chatDraftsPersistConfig, chatDraftsSlice } from './chatDraftsSlice';
import { connectionSlice } from './connectionSlice';
import { discoverFiltersSlice } from './discoverFiltersSlice';
import { displayedWritesSlice } from './outbox/displayedWritesSlice';
import { outboxPersistConfig } from './outbox/outboxPersistence';
import { outboxSlice } from './outbox/outboxSlice';
import { purchasePersistConfig, purchaseSlice } from './purchaseSlice';

/** Each persisted key is also listed in `eraseAccountData`. The others are discarded at exit. */
export function createRootReducer(storedOutbox: PersistedState) {
  return combineReducers({
    api: persistReducer(cachePersistConfig, reduceCache),
    chatDrafts: persistReducer(
      chatDraftsPersistConfig,
      chatDraftsSlice.reducer,
    ),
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
