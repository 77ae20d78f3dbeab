import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';
import type {
  NextReviewResponse,
  RejectionRequest,
  VerificationQueuePage,
  VerificationReview,
} from './schema.generated';

export type Rejection = Required<Omit<RejectionRequest, 'identity'>>;

/** Without `rejection`, the decision is an approval. */
type Decision = { review: VerificationReview; rejection?: Rejection };

const staffVerificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSubmissions: build.infiniteQuery<VerificationQueuePage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/staff/verifications',
        params: { cursor: pageParam },
      }),
      keepUnusedDataFor: 0,
      providesTags: ['StaffVerifications'],
    }),
    getReview: build.query<VerificationReview, string>({
      query: submissionId => ({ url: `/staff/verifications/${submissionId}` }),
      keepUnusedDataFor: 0,
    }),
    openNextReview: build.mutation<NextReviewResponse, void>({
      query: () => ({ method: 'POST', url: '/staff/verifications/next' }),
    }),
    // Invalidates nothing, so that a review costs one request. The queue refetches on focus.
    decideSubmission: build.mutation<NextReviewResponse, Decision>({
      query: ({ review: { id, identity }, rejection }) => ({
        method: 'POST',
        url: `/staff/verifications/${id}/${rejection ? 'reject' : 'approve'}`,
        data: { identity, ...rejection },
      }),
    }),
  }),
});

export const {
  useDecideSubmissionMutation,
  useGetReviewQuery,
  useListSubmissionsInfiniteQuery,
  useOpenNextReviewMutation,
} = staffVerificationsApi;
