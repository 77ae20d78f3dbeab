import { createSlice } from '@reduxjs/toolkit';

export const discoverFiltersSlice = createSlice({
  name: 'discoverFilters',
  initialState: {},
  reducers: {},
});
