import { baseApi } from './baseApi';

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    submitReport: build.mutation<
      unknown,
      { clientId: string; targetProfileId: string }
    >({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
