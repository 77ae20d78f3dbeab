import type { LocalImage } from '../services/types';
import { baseApi } from './baseApi';
import type { OwnVerification, VerificationForm } from './schema.generated';
import { createImageForm, type UploadOptions } from './uploads';

export type DocumentType = keyof VerificationForm;

type SubmissionArguments = UploadOptions & {
  images: Record<DocumentType, LocalImage>;
};

const verificationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getVerification: build.query<OwnVerification, void>({
      query: () => ({ url: '/verification' }),
      providesTags: ['Verification'],
    }),
    submitVerification: build.mutation<OwnVerification, SubmissionArguments>({
      query: ({ images, onProgress }) => ({
        method: 'POST',
        url: '/verification',
        data: createImageForm(images),
        onProgress,
      }),
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        // The caller of the mutation receives its error.
        const result = await queryFulfilled.catch(() => null);
        if (result !== null) {
          dispatch(
            verificationApi.util.updateQueryData(
              'getVerification',
              undefined,
              () => result.data,
            ),
          );
        }
      },
      invalidatesTags: result => (result ? ['Me'] : []),
    }),
  }),
});

export const { useGetVerificationQuery, useSubmitVerificationMutation } =
  verificationApi;
