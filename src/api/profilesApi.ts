import { baseApi, type ActorQuery } from './baseApi';
import { createProfileTag } from './cacheTags';
import { cursorPagination, type Cursor } from './pagination';
import type {
  DiscoverPage,
  operations,
  ProfileResponse,
  ShortlistPage,
} from './schema.generated';

type DiscoverQuery = NonNullable<
  operations['discover.list_suggestions']['parameters']['query']
>;

/** Refetches a subscribed query before its photo URLs expire, which takes 15 minutes. */
export const signedUrlRefreshOptions = { pollingInterval: 12 * 60_000 };

export const profilesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSuggestions: build.infiniteQuery<DiscoverPage, DiscoverQuery, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/discover',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: result => [
        'Discover',
        ...(result?.pages ?? []).flatMap(page =>
          page.items.map(card => createProfileTag(card.id)),
        ),
      ],
    }),
    listShortlist: build.infiniteQuery<ShortlistPage, ActorQuery, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/shortlist',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: result => [
        'Shortlist',
        ...(result?.pages ?? []).flatMap(page =>
          page.items.map(entry => createProfileTag(entry.card.id)),
        ),
      ],
    }),
    getProfile: build.query<
      ProfileResponse,
      ActorQuery & { profileId: string }
    >({
      query: ({ profileId, ...params }) => ({
        // profileId can come from a deep link.
        url: `/profiles/${encodeURIComponent(profileId)}`,
        params,
      }),
      providesTags: (_result, _error, { profileId }) => [
        createProfileTag(profileId),
      ],
    }),
    getProfilePreview: build.query<ProfileResponse, ActorQuery>({
      query: params => ({ url: '/profile/preview', params }),
      providesTags: ['Me'],
    }),
  }),
});

export const {
  useGetProfilePreviewQuery,
  useGetProfileQuery,
  useListShortlistInfiniteQuery,
  useListSuggestionsInfiniteQuery,
} = profilesApi;
