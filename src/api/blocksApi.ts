import { baseApi } from './baseApi';

export const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    setBlocked: build.mutation<
      unknown,
      { profileId: string; isBlocked: boolean }
    >({
      query: ({ profileId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/blocks/${profileId}`,
      }),
    }),
  }),
});
