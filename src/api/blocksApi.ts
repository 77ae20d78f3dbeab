import { baseApi } from './baseApi';
import { createProfileTag } from './cacheTags';
import { cursorPagination, type Cursor } from './pagination';
import type { BlockedMemberPage, EmptyResponse } from './schema.generated';

type SetBlockedArguments = { profileId: string; isBlocked: boolean };

export const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlocks: build.infiniteQuery<BlockedMemberPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/blocks',
        params: { cursor: pageParam },
      }),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<EmptyResponse, SetBlockedArguments>({
      query: ({ profileId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/blocks/${profileId}`,
      }),
      invalidatesTags: (result, _error, { profileId, isBlocked }) => {
        if (result === undefined) {
          return [];
        }
        const tags = ['Blocks', 'Me', createProfileTag(profileId)] as const;
        // An unblocked profile returns to lists that do not provide its tag yet.
        return isBlocked ? tags : [...tags, 'Discover', 'Interests'];
      },
    }),
  }),
});

export const { useListBlocksInfiniteQuery } = blocksApi;
