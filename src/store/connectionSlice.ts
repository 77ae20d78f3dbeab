import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, reconnectionCount: 0 },
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    /** Events may have been missed: mounted queries refetch, and the outbox ends its backoff. */
    connectionRestored(state) {
      state.isOffline = false;
      state.reconnectionCount += 1;
    },
    /** The outbox ends its backoff. No query refetches, because a response would trigger this again. */
    serverResponded(state) {
      state.isOffline = false;
    },
  },
});

export const { connectionLost, connectionRestored, serverResponded } =
  connectionSlice.actions;
