import { baseApi } from './baseApi';
import type {
  DocumentResponse,
  DocumentSlug,
  Language,
} from './schema.generated';

const documentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDocument: build.query<
      DocumentResponse,
      { slug: DocumentSlug; language: Language }
    >({
      query: ({ slug, ...params }) => ({ url: `/documents/${slug}`, params }),
    }),
  }),
});

export const { useGetDocumentQuery } = documentsApi;
