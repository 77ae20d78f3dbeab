import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outbox items whose outcome is on screen. An id occurs once for each component that shows it. */
const initialState: { itemIds: string[] } = { itemIds: [] };

export const displayedWritesSlice = createSlice({
  name: 'displayedWrites',
  initialState,
  reducers: {
    writeDisplayed({ itemIds }, action: PayloadAction<string>) {
      itemIds.push(action.payload);
    },
    writeHidden({ itemIds }, action: PayloadAction<string>) {
      itemIds.splice(itemIds.indexOf(action.payload), 1);
    },
  },
});

export const { writeDisplayed, writeHidden } = displayedWritesSlice.actions;
