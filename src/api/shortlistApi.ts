import { baseApi } from './baseApi';

export const shortlistApi = baseApi.injectEndpoints({
  endpoints: build => ({
    setShortlisted: build.mutation<
      unknown,
      { actingProfileId?: string; profileId: string; isShortlisted: boolean }
    >({
      query: ({ profileId, isShortlisted, ...params }) => ({
        method: isShortlisted ? 'PUT' : 'DELETE',
        url: `/shortlist/${profileId}`,
        params,
      }),
    }),
  }),
});
