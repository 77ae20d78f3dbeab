import { baseApi } from './baseApi';

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    sendMessage: build.mutation<
      unknown,
      { clientId: string; interestId: string; body: string }
    >({
      query: data => ({ method: 'POST', url: '/messages', data }),
    }),
  }),
});
