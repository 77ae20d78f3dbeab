import { baseApi } from './baseApi';

export const photoRequestsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    answerPhotoRequest: build.mutation<
      unknown,
      { photoRequestId: string; action: 'grant' | 'deny' }
    >({
      query: ({ photoRequestId, action }) => ({
        method: 'POST',
        url: `/photo-requests/${photoRequestId}/${action}`,
      }),
    }),
  }),
});
