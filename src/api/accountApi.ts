import { baseApi } from './baseApi';
import type { EmptyResponse, ExportLink } from './schema.generated';

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteAccount: build.mutation<EmptyResponse, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
    createExportLink: build.mutation<ExportLink, void>({
      query: () => ({ url: '/me/exports', method: 'POST' }),
    }),
  }),
});

export const { useCreateExportLinkMutation, useDeleteAccountMutation } =
  accountApi;
