import { useActor } from '../../hooks/useActor';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  EMPTY_FILTERS,
  filtersApplied,
  type DiscoverFilters,
} from '../../store/discoverFiltersSlice';

type FiltersState = {
  filters: DiscoverFilters;
  applyFilters(filters: DiscoverFilters): void;
};

export function useDiscoverFilters(): FiltersState {
  const dispatch = useAppDispatch();
  const profileId = useActor().profile.id;

  return {
    filters: useAppSelector(
      state => state.discoverFilters[profileId] ?? EMPTY_FILTERS,
    ),
    applyFilters: filters => dispatch(filtersApplied({ profileId, filters })),
  };
}
