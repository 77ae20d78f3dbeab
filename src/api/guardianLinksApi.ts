import { baseApi } from './baseApi';
import { isTransportError } from './errors';
import { cursorPagination, type Cursor } from './pagination';
import type {
  EmptyResponse,
  GuardianActivityPage,
  GuardianLinksResponse,
} from './schema.generated';

/** The responses, on either side of a link, that change when it starts or ends. */
export const LINK_CHANGE_TAGS = [
  'GuardianLinks',
  'LinkedCandidates',
  'Me',
  'Notifications',
] as const;

export const guardianLinksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getGuardianLinks: build.query<GuardianLinksResponse, void>({
      query: () => ({ url: '/guardian-links' }),
      providesTags: ['GuardianLinks'],
    }),
    createGuardianInvite: build.mutation<GuardianLinksResponse, void>({
      query: () => ({ method: 'POST', url: '/guardian-invites' }),
      async onQueryStarted(_args, { dispatch, queryFulfilled }) {
        // The caller shows a rejection.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            guardianLinksApi.util.upsertQueryEntries([
              {
                endpointName: 'getGuardianLinks',
                arg: undefined,
                value: result.data,
              },
            ]),
          );
        }
      },
    }),
    revokeGuardianLink: build.mutation<EmptyResponse, { linkId: string }>({
      query: ({ linkId }) => ({
        method: 'DELETE',
        url: `/guardian-links/${linkId}`,
      }),
      invalidatesTags: (_result, error) =>
        isTransportError(error) ? [] : LINK_CHANGE_TAGS,
    }),
    listGuardianActivity: build.infiniteQuery<
      GuardianActivityPage,
      void,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/guardian-activity',
        params: { cursor: pageParam },
      }),
      providesTags: ['GuardianActivity'],
    }),
  }),
});

export const {
  useCreateGuardianInviteMutation,
  useGetGuardianLinksQuery,
  useListGuardianActivityInfiniteQuery,
} = guardianLinksApi;
