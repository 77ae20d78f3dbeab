import { mergeMessages, type SequenceGap } from '../utils/messageSequence';
import { baseApi, type ActorQuery } from './baseApi';
import { createProfileTag } from './cacheTags';
import { cursorPagination, type Cursor } from './pagination';
import type { ChatPage, ChatResponse, MessageList } from './schema.generated';

type ChatQuery = ActorQuery & { interestId: string };

export const chatQueriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listChats: build.infiniteQuery<ChatPage, ActorQuery, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/chats',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: result => [
        'Chats',
        ...(result?.pages ?? [])
          .flatMap(page => page.items)
          .map(chat => createProfileTag(chat.otherProfile.id)),
      ],
    }),
    getChat: build.query<ChatResponse, ChatQuery>({
      query: ({ interestId, ...params }) => ({
        url: `/chats/${encodeURIComponent(interestId)}`,
        params,
      }),
      // A refetch returns the latest page only; loaded history and live messages stay.
      merge(cachedChat, chat) {
        const messages = mergeMessages(cachedChat.messages, chat.messages);
        Object.assign(cachedChat, chat, { messages });
      },
      providesTags: (result, _error, { interestId }) => [
        { type: 'Chat', id: interestId },
        ...(result ? [createProfileTag(result.otherProfile.id)] : []),
      ],
    }),
    /** Adds one page to the entry of getChat, which is the only copy that stays cached. */
    listMessages: build.query<MessageList, ChatQuery & Partial<SequenceGap>>({
      query: ({ interestId, ...params }) => ({
        url: `/chats/${interestId}/messages`,
        params,
      }),
      keepUnusedDataFor: 0,
      async onQueryStarted(
        { actingProfileId, interestId },
        { dispatch, queryFulfilled },
      ): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) {
          return;
        }
        const { items } = result.data;
        dispatch(
          chatQueriesApi.util.updateQueryData(
            'getChat',
            { actingProfileId, interestId },
            chat => {
              chat.messages = mergeMessages(chat.messages, items);
            },
          ),
        );
      },
    }),
  }),
});

export const {
  useGetChatQuery,
  useLazyListMessagesQuery,
  useListChatsInfiniteQuery,
  useListMessagesQuery,
} = chatQueriesApi;
