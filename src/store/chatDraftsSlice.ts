import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistConfig } from 'redux-persist';

type ChatDraftsState = { textByInterestId: Record<string, string> };

const initialState: ChatDraftsState = { textByInterestId: {} };

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ interestId: string; text: string }>,
    ) {
      state.textByInterestId[payload.interestId] = payload.text;
    },
  },
});

export const { draftChanged } = chatDraftsSlice.actions;

export const chatDraftsPersistConfig: PersistConfig<ChatDraftsState> = {
  key: 'chatDrafts',
  version: 1,
  storage: AsyncStorage,
  // After the default timeout, redux-persist would overwrite the stored drafts.
  timeout: 0,
};
