import { baseApi, type ActorQuery } from './baseApi';
import type { MeResponse } from './schema.generated';

export const meApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<MeResponse, ActorQuery>({
      query: params => ({ url: '/me', params }),
      providesTags: ['Me'],
    }),
  }),
});

export const { useGetMeQuery } = meApi;
