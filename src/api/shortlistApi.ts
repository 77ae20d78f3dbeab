import { baseApi, type ActorQuery } from './baseApi';
import { patchProfileCard } from './profileCache';
import type { EmptyResponse } from './schema.generated';

type SetShortlistedArguments = ActorQuery & {
  profileId: string;
  isShortlisted: boolean;
};

export const shortlistApi = baseApi.injectEndpoints({
  endpoints: build => ({
    setShortlisted: build.mutation<EmptyResponse, SetShortlistedArguments>({
      query: ({ profileId, isShortlisted, ...params }) => ({
        method: isShortlisted ? 'PUT' : 'DELETE',
        url: `/shortlist/${profileId}`,
        params,
      }),
      async onQueryStarted(
        { profileId, isShortlisted, ...actorQuery },
        { dispatch, queryFulfilled },
      ) {
        const [{ status }] = await Promise.allSettled([queryFulfilled]);
        if (status === 'fulfilled') {
          // A query that started before the write would overwrite the patch with the previous value.
          await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
          dispatch(patchProfileCard(actorQuery, profileId, { isShortlisted }));
        }
      },
      invalidatesTags: result => (result ? ['Shortlist'] : []),
    }),
  }),
});
