import { baseApi } from './baseApi';
import type { PrivacySettings, UpdatePrivacyRequest } from './schema.generated';

export const privacyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    updatePrivacy: build.mutation<PrivacySettings, UpdatePrivacyRequest>({
      query: data => ({ method: 'PATCH', url: '/privacy', data }),
      invalidatesTags: result => (result ? ['Me'] : []),
    }),
  }),
});
