import { baseApi } from './baseApi';
import { hasErrorCode, type QueryError } from './errors';
import { meApi } from './meApi';
import type {
  PaymentFailureRequest,
  PremiumSummary,
  SubmitReceiptRequest,
  SubmitReceiptResponse,
} from './schema.generated';

export const purchasesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPremiumSummary: build.query<PremiumSummary, void>({
      query: () => ({ url: '/premium' }),
      providesTags: ['Me'],
    }),
    submitReceipt: build.mutation<SubmitReceiptResponse, SubmitReceiptRequest>({
      query: data => ({ method: 'POST', url: '/purchases', data }),
      invalidatesTags: result => (result ? ['Me'] : []),
      // Without this patch, Subscribe would be offered again until GET /me is refetched.
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        // The caller handles a rejection.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            meApi.util.updateQueryData('getMe', {}, ({ user }) => {
              user.isPremium = result.data.isPremium;
              user.premiumUntil = result.data.premiumUntil;
            }),
          );
        }
      },
    }),
    reportPaymentFailure: build.mutation<unknown, PaymentFailureRequest>({
      query: data => ({ method: 'POST', url: '/purchases/failures', data }),
    }),
  }),
});

/** Returns whether `error` is final; after any other error, the receipt can be submitted again. */
export function isReceiptRejection(error?: QueryError): boolean {
  return (
    hasErrorCode(error, 'receipt_rejected') ||
    hasErrorCode(error, 'receipt_of_another_account') ||
    hasErrorCode(error, 'invalid_input')
  );
}

export const {
  useGetPremiumSummaryQuery,
  useReportPaymentFailureMutation,
  useSubmitReceiptMutation,
} = purchasesApi;
