import { baseApi } from './baseApi';

export const privacyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    updatePrivacy: build.mutation<unknown, object>({
      query: data => ({ method: 'PATCH', url: '/privacy', data }),
    }),
  }),
});
