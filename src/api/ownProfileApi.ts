import { baseApi } from './baseApi';

export const ownProfileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    editProfile: build.mutation<
      unknown,
      { actingProfileId?: string; changes: object }
    >({
      query: ({ changes, ...params }) => ({
        method: 'PATCH',
        url: '/profile',
        params,
        data: changes,
      }),
    }),
  }),
});
