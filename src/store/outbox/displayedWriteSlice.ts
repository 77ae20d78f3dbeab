import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outbox item whose outcome an open sheet or dialog shows. */
const initialState: { itemId?: string } = {};

export const displayedWriteSlice = createSlice({
  name: 'displayedWrite',
  initialState,
  reducers: {
    writeDisplayed: (_, { payload }: PayloadAction<string>) => ({
      itemId: payload,
    }),
    writeHidden: () => initialState,
  },
});

export const { writeDisplayed, writeHidden } = displayedWriteSlice.actions;
