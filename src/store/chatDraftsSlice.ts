import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The unsent text of each thread, by interest id. */
const initialState: Record<string, string> = {};

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ interestId: string; text: string }>,
    ) {
      state[payload.interestId] = payload.text;
    },
  },
});

export const { draftChanged } = chatDraftsSlice.actions;
