import { createAction, createSlice } from '@reduxjs/toolkit';
import { httpRequestSettled } from '../api/baseApi';

/** The server may be reachable again: the outbox ends its backoff delay. */
export const retryRequested = createAction('connection/retryRequested');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    networkLost(state) {
      state.isOffline = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(httpRequestSettled, (state, { payload }) => {
      state.isOffline = payload.error?.kind === 'network';
    }),
});

export const { networkLost } = connectionSlice.actions;
