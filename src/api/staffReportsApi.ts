import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';
import type {
  EmptyResponse,
  RemovePhotosRequest,
  ReportDetails,
  ReportQueuePage,
} from './schema.generated';

export type Resolution =
  | { action: 'dismiss' | 'block'; data?: undefined }
  | { action: 'remove-photos'; data: RemovePhotosRequest };

const staffReportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listReports: build.infiniteQuery<ReportQueuePage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/staff/reports',
        params: { cursor: pageParam },
      }),
      keepUnusedDataFor: 0,
      providesTags: ['StaffReports'],
    }),
    getReport: build.query<ReportDetails, string>({
      query: reportId => ({ url: `/staff/reports/${reportId}` }),
      keepUnusedDataFor: 0,
    }),
    resolveReport: build.mutation<
      EmptyResponse,
      Resolution & { reportId: string }
    >({
      query: ({ reportId, action, data }) => ({
        method: 'POST',
        url: `/staff/reports/${reportId}/${action}`,
        data,
      }),
      invalidatesTags: result =>
        result ? ['StaffReports', 'StaffVerifications'] : [],
    }),
  }),
});

export const {
  useGetReportQuery,
  useListReportsInfiniteQuery,
  useResolveReportMutation,
} = staffReportsApi;
