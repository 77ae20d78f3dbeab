import { limits } from '../../constants/limits.generated';
import type { DiscoverFilters } from '../../store/discoverFiltersSlice';

export const MIN_SLIDER_AGE = limits.AboutStep.prefAgeMin.minimum;
export const MAX_SLIDER_AGE = 70;

export type AgeRange = Pick<DiscoverFilters, 'minAge' | 'maxAge'>;

/** Replaces a bound at or beyond its end of the slider with null, which means no limit. */
export function createAgeRange(
  minAge: number | null,
  maxAge: number | null,
): AgeRange {
  const hasMinAge = minAge !== null && minAge > MIN_SLIDER_AGE;
  const hasMaxAge = maxAge !== null && maxAge < MAX_SLIDER_AGE;
  return {
    minAge: hasMinAge ? Math.min(minAge, MAX_SLIDER_AGE) : null,
    maxAge: hasMaxAge ? maxAge : null,
  };
}
