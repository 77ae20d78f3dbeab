import type { ActorQuery } from '../api/baseApi';
import { meApi } from '../api/meApi';
import type { MeResponse } from '../api/schema.generated';

/** Reads the cached response of GET /me, which a navigator loads before it renders its screens. */
export function useMe(actorQuery: ActorQuery = {}): MeResponse {
  const { data } = meApi.endpoints.getMe.useQueryState(actorQuery, {
    selectFromResult: result => ({ data: result.data }),
  });
  if (data === undefined) {
    throw new Error(`GET /me is not loaded for ${JSON.stringify(actorQuery)}`);
  }
  return data;
}
