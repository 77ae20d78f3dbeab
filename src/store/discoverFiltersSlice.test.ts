import { linkedCandidatesLoaded } from './cache/cacheReducer';
import { discoverFiltersSlice, EMPTY_FILTERS } from './discoverFiltersSlice';

test('the filters of an unlinked candidate are discarded', () => {
  const state = { linked: EMPTY_FILTERS, unlinked: EMPTY_FILTERS };

  const nextState = discoverFiltersSlice.reducer(
    state,
    linkedCandidatesLoaded(['linked']),
  );

  expect(nextState).toEqual({ linked: EMPTY_FILTERS });
});
