import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { connectionSlice } from './connectionSlice';
import { discoverFiltersSlice } from './discoverFiltersSlice';
import { outboxSlice } from './outbox/outboxSlice';

export const rootReducer = combineReducers({
  api: baseApi.reducer,
  connection: connectionSlice.reducer,
  discoverFilters: discoverFiltersSlice.reducer,
  outbox: outboxSlice.reducer,
});
