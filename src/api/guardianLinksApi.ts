import { baseApi } from './baseApi';

export const guardianLinksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    revokeGuardianLink: build.mutation<unknown, { linkId: string }>({
      query: ({ linkId }) => ({
        method: 'DELETE',
        url: `/guardian-links/${linkId}`,
      }),
    }),
  }),
});
