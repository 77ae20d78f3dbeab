// A chat is cached in three entries: its thread, its summary in the list, and the tab badge.
// A guardian has these entries once for each candidate.
import type { AppThunk, RootState } from '../store/types';
import { chatQueriesApi } from './chatQueriesApi';
import { meApi } from './meApi';
import type { ChatPage, ChatResponse, ChatSummary } from './schema.generated';

const { selectCachedArgsForQuery, updateQueryData } = chatQueriesApi.util;

/** `candidateUserId` identifies the side from which the cached thread is read. */
export function updateThread(
  interestId: string,
  update: (chat: ChatResponse, candidateUserId?: string) => void,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const query of meApi.util.selectCachedArgsForQuery(state, 'getMe')) {
      const me = meApi.endpoints.getMe.select(query)(state).data;
      dispatch(
        updateQueryData('getChat', { ...query, interestId }, chat =>
          update(chat, me?.profile?.userId),
        ),
      );
    }
  };
}

export function updateSummary(
  interestId: string,
  update: (summary: ChatSummary) => void,
): AppThunk {
  return (dispatch, getState) => {
    for (const query of selectCachedArgsForQuery(getState(), 'listChats')) {
      dispatch(
        updateQueryData('listChats', query, ({ pages }) => {
          const summary = findSummary(pages, interestId);
          if (summary !== undefined) {
            update(summary);
          }
        }),
      );
    }
  };
}

export function updateBadge(
  conversationId: string,
  { isUnread }: { isUnread: boolean },
): AppThunk {
  return meApi.util.updateQueryData('getMe', {}, ({ badgeCounts }) => {
    const unreadIds = badgeCounts.unreadConversationIds;
    const index = unreadIds.indexOf(conversationId);
    if (isUnread && index === -1) {
      unreadIds.push(conversationId);
    } else if (!isUnread && index !== -1) {
      unreadIds.splice(index, 1);
    }
  });
}

export function selectSummary(
  state: RootState,
  interestId: string,
): ChatSummary | undefined {
  const pages = selectCachedArgsForQuery(state, 'listChats').flatMap(
    query =>
      chatQueriesApi.endpoints.listChats.select(query)(state).data?.pages ?? [],
  );
  return findSummary(pages, interestId);
}

function findSummary(
  pages: ChatPage[],
  interestId: string,
): ChatSummary | undefined {
  return pages
    .flatMap(page => page.items)
    .find(summary => summary.interestId === interestId);
}
