import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MaritalHistory, Sect } from '../api/schema.generated';
import { linkedCandidatesLoaded } from './cache/cacheReducer';

/** The keys are query parameters of GET /discover. Null or an empty list disables a filter. */
export type DiscoverFilters = {
  minAge: number | null;
  maxAge: number | null;
  country: string[];
  sect: Sect[];
  maritalHistory: MaritalHistory[];
};

export const EMPTY_FILTERS: DiscoverFilters = {
  minAge: null,
  maxAge: null,
  country: [],
  sect: [],
  maritalHistory: [],
};

/** Keyed by profile id, because a guardian searches for several candidates. */
const initialState: Partial<Record<string, DiscoverFilters>> = {};

export const discoverFiltersSlice = createSlice({
  name: 'discoverFilters',
  initialState,
  reducers: {
    filtersApplied(
      state,
      {
        payload,
      }: PayloadAction<{ profileId: string; filters: DiscoverFilters }>,
    ) {
      state[payload.profileId] = payload.filters;
    },
  },
  extraReducers: builder => {
    builder.addCase(linkedCandidatesLoaded, (state, { payload }) =>
      Object.fromEntries(
        Object.entries(state).filter(([profileId]) =>
          payload.includes(profileId),
        ),
      ),
    );
  },
});

export const { filtersApplied } = discoverFiltersSlice.actions;
