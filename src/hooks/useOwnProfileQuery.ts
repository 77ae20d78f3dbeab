import { useGetMeQuery } from '../api/meApi';
import { useActorQuery } from './useActor';

/** Shorter than the 15 minutes for which the response's photo URLs are valid. */
const MAX_CACHE_AGE_SECONDS = 600;

/** Subscribes a screen that shows the candidate's own photos to GET /me. */
export function useOwnProfileQuery() {
  return useGetMeQuery(useActorQuery(), {
    refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  });
}
