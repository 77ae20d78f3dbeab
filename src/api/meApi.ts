import { baseApi, type ActorQuery } from './baseApi';
import type { Language, MeResponse } from './schema.generated';

export const meApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<MeResponse, ActorQuery>({
      query: params => ({ url: '/me', params }),
      providesTags: ['Me'],
    }),
    setLanguage: build.mutation<unknown, Language>({
      query: language => ({
        method: 'PUT',
        url: '/me/language',
        data: { language },
      }),
      invalidatesTags: result => (result ? ['Me'] : []),
    }),
  }),
});

export const { useGetMeQuery, useSetLanguageMutation } = meApi;
