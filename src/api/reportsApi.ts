import { baseApi, type ActorQuery } from './baseApi';
import type { EmptyResponse, SubmitReportRequest } from './schema.generated';

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    submitReport: build.mutation<
      EmptyResponse,
      ActorQuery & SubmitReportRequest
    >({
      query: ({ actingProfileId, ...data }) => ({
        method: 'POST',
        url: '/reports',
        params: { actingProfileId },
        data,
      }),
    }),
  }),
});
