import { baseApi } from './baseApi';
import { createProfileTag } from './cacheTags';
import { isResponseError, isTransportError } from './errors';
import { cursorPagination, type Cursor } from './pagination';
import type {
  EmptyResponse,
  PhotoAccessResponse,
  PhotoRequestPage,
  SendPhotoRequestRequest,
} from './schema.generated';

/** `deny` also revokes a granted request. */
export type PhotoRequestAction = 'grant' | 'deny';

type AnswerArguments = { photoRequestId: string; action: PhotoRequestAction };

export const photoRequestsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listPhotoRequests: build.infiniteQuery<PhotoRequestPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/photo-requests',
        params: { cursor: pageParam },
      }),
      providesTags: result => [
        'PhotoRequests',
        ...(result?.pages ?? [])
          .flatMap(page => page.items)
          .map(({ requester }) => createProfileTag(requester.id)),
      ],
    }),
    sendPhotoRequest: build.mutation<
      PhotoAccessResponse,
      SendPhotoRequestRequest
    >({
      query: data => ({ method: 'POST', url: '/photo-requests', data }),
      // An error response means that the cached card is stale.
      invalidatesTags: (_result, error, { toProfileId }) =>
        isResponseError(error) ? [createProfileTag(toProfileId)] : [],
    }),
    answerPhotoRequest: build.mutation<EmptyResponse, AnswerArguments>({
      query: ({ photoRequestId, action }) => ({
        method: 'POST',
        url: `/photo-requests/${photoRequestId}/${action}`,
      }),
      invalidatesTags: (_result, error) =>
        isTransportError(error) ? [] : ['PhotoRequests', 'Me'],
    }),
  }),
});

export const {
  useListPhotoRequestsInfiniteQuery,
  useSendPhotoRequestMutation,
} = photoRequestsApi;
