// Applies chat events to the cached thread, list and tab badge, without a request.
import type { AppThunk, RootState } from '../store/types';
import { mergeMessages } from '../utils/messageSequence';
import type { ActorQuery } from './baseApi';
import { chatQueriesApi, type ChatQuery } from './chatQueriesApi';
import { meApi } from './meApi';
import type {
  BadgeCounts,
  ChatPage,
  ChatReceipts,
  ChatResponse,
  ChatSummary,
  ConversationUpdateEvent,
  MessageDeliveredEvent,
  MessageReadEvent,
  NewMessageEvent,
} from './schema.generated';

const RETAINED_MESSAGE_COUNT = 50;

const { getRunningQueriesThunk, updateQueryData } = chatQueriesApi.util;

/** A candidate whose chats can be cached: the member, or one whom a guardian acts for. */
type Viewer = { actorQuery: ActorQuery; userId: string; isGuardian: boolean };

/** Each function must be idempotent, because applyUpdate can repeat it. */
type CacheUpdate = {
  interestId: string;
  updateThread(chat: ChatResponse, viewer: Viewer): void;
  updateSummary?(summary: ChatSummary, viewer: Viewer): void;
  updateBadge?(badgeCounts: BadgeCounts, viewer: Viewer): void;
};

export function cacheMessage({
  interestId,
  message,
}: NewMessageEvent): AppThunk {
  const isText = message.kind === 'text';
  const isUnread = (viewer: Viewer) => isText && isRecipient(viewer, message);

  return applyUpdate({
    interestId,
    updateThread(chat) {
      chat.messages = mergeMessages(chat.messages, [message]);
    },
    updateSummary(summary, viewer) {
      const lastSequenceNumber = summary.lastMessage?.sequenceNumber ?? 0;
      if (isText && message.sequenceNumber > lastSequenceNumber) {
        summary.lastMessage = message;
        summary.lastActivityAt = message.sentAt;
        summary.unreadCount += isUnread(viewer) ? 1 : 0;
      }
    },
    updateBadge({ unreadConversationIds }, viewer) {
      const { conversationId } = message;
      if (isUnread(viewer) && !unreadConversationIds.includes(conversationId)) {
        unreadConversationIds.push(conversationId);
      }
    },
  });
}

export function cacheDeliveryReceipt(event: MessageDeliveredEvent): AppThunk {
  return applyUpdate({
    interestId: event.interestId,
    updateThread({ receipts }, viewer) {
      if (viewer.userId === event.senderUserId) {
        advanceReceipt(receipts, 'outgoingDeliveredSequenceNumber', event);
      }
    },
  });
}

export function cacheReadReceipt(event: MessageReadEvent): AppThunk {
  return applyUpdate({
    interestId: event.interestId,
    updateThread({ receipts }, viewer) {
      const receiptName =
        viewer.userId === event.senderUserId
          ? 'outgoingReadSequenceNumber'
          : 'incomingReadSequenceNumber';
      advanceReceipt(receipts, receiptName, event);
    },
    updateSummary(summary, viewer) {
      if (isRecipient(viewer, event)) {
        // event.unreadCount excludes a message that was sent after the receipt.
        const hasLaterMessage =
          summary.lastMessage?.senderUserId === event.senderUserId &&
          summary.lastMessage.sequenceNumber > event.sequenceNumber;
        summary.unreadCount = Math.max(
          event.unreadCount,
          hasLaterMessage ? 1 : 0,
        );
      }
    },
    updateBadge(badgeCounts, viewer) {
      if (isRecipient(viewer, event) && event.unreadCount === 0) {
        badgeCounts.unreadConversationIds =
          badgeCounts.unreadConversationIds.filter(
            id => id !== event.conversationId,
          );
      }
    },
  });
}

export function cacheChatState(event: ConversationUpdateEvent): AppThunk {
  return applyUpdate({
    interestId: event.interestId,
    updateThread(chat) {
      // A guardian of both members receives the state of each side.
      if (chat.otherProfile.id !== event.profileId) {
        chat.state = event.state;
      }
    },
  });
}

/** Drops the loaded history of a thread, which keeps its cache entry small enough to persist. */
export function trimCachedMessages(chatQuery: ChatQuery): AppThunk {
  return updateQueryData('getChat', chatQuery, chat => {
    chat.messages = chat.messages.slice(-RETAINED_MESSAGE_COUNT);
  });
}

export function isChatListed(state: RootState, interestId: string): boolean {
  return selectViewers(state).some(({ actorQuery }) => {
    const { data } =
      chatQueriesApi.endpoints.listChats.select(actorQuery)(state);
    return findSummary(data?.pages ?? [], interestId) !== undefined;
  });
}

/** Applies `update` now, and again after each running query, whose response can predate it. */
function applyUpdate(update: CacheUpdate): AppThunk {
  return dispatch => {
    dispatch(writeUpdate(update));
    for (const runningQuery of dispatch(getRunningQueriesThunk())) {
      runningQuery.then(() => dispatch(writeUpdate(update)));
    }
  };
}

function writeUpdate(update: CacheUpdate): AppThunk {
  const { interestId } = update;

  return (dispatch, getState) => {
    for (const viewer of selectViewers(getState())) {
      const { actorQuery } = viewer;
      dispatch(
        updateQueryData('getChat', { ...actorQuery, interestId }, chat =>
          update.updateThread(chat, viewer),
        ),
      );
      dispatch(
        updateQueryData('listChats', actorQuery, ({ pages }) => {
          const summary = findSummary(pages, interestId);
          if (summary !== undefined) {
            update.updateSummary?.(summary, viewer);
          }
        }),
      );
      dispatch(
        meApi.util.updateQueryData('getMe', actorQuery, me =>
          update.updateBadge?.(me.badgeCounts, viewer),
        ),
      );
    }
  };
}

function selectViewers(state: RootState): Viewer[] {
  const actorQueries = meApi.util.selectCachedArgsForQuery(state, 'getMe');
  return actorQueries.flatMap(actorQuery => {
    const { data: me } = meApi.endpoints.getMe.select(actorQuery)(state);
    if (!me?.profile) {
      return [];
    }
    const isGuardian = me.user.role === 'guardian';
    return [{ actorQuery, userId: me.profile.userId, isGuardian }];
  });
}

function isRecipient(
  viewer: Viewer,
  { senderUserId }: { senderUserId: string },
): boolean {
  return !viewer.isGuardian && viewer.userId !== senderUserId;
}

function findSummary(
  pages: ChatPage[],
  interestId: string,
): ChatSummary | undefined {
  return pages
    .flatMap(page => page.items)
    .find(summary => summary.interestId === interestId);
}

function advanceReceipt(
  receipts: ChatReceipts,
  receiptName: keyof ChatReceipts,
  { sequenceNumber }: MessageDeliveredEvent,
): void {
  receipts[receiptName] = Math.max(receipts[receiptName], sequenceNumber);
}
