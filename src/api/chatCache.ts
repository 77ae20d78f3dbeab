// Applies chat events to the cache, without a request.
import type { AppThunk, RootState } from '../store/types';
import { mergeMessages } from '../utils/messageSequence';
import { baseApi } from './baseApi';
import {
  selectSummary,
  updateBadge,
  updateSummary,
  updateThread,
} from './chatCacheEntries';
import { meApi } from './meApi';
import type {
  ChatReceipts,
  ConversationUpdateEvent,
  MessageDeliveredEvent,
  MessageReadEvent,
  NewMessageEvent,
} from './schema.generated';

const RETAINED_MESSAGE_COUNT = 50;

export function cacheMessage(event: NewMessageEvent): AppThunk {
  const { interestId, message } = event;

  return repeatAfterRunningQueries((dispatch, getState) => {
    dispatch(
      updateThread(interestId, chat => {
        chat.messages = mergeMessages(chat.messages, [message]);
      }),
    );
    if (message.kind !== 'text') {
      return;
    }
    const isUnread = selectIsRecipient(getState(), message.senderUserId);
    dispatch(
      updateSummary(interestId, summary => {
        const lastSequenceNumber = summary.lastMessage?.sequenceNumber ?? 0;
        if (message.sequenceNumber > lastSequenceNumber) {
          summary.lastMessage = message;
          summary.lastActivityAt = message.sentAt;
          summary.unreadCount += isUnread ? 1 : 0;
        }
      }),
    );
    if (isUnread) {
      dispatch(updateBadge(message.conversationId, { isUnread }));
    }
  });
}

export function cacheDeliveryReceipt(event: MessageDeliveredEvent): AppThunk {
  return repeatAfterRunningQueries(
    updateThread(event.interestId, ({ receipts }, candidateUserId) => {
      if (event.senderUserId === candidateUserId) {
        advanceReceipt(receipts, 'outgoingDeliveredSequenceNumber', event);
      }
    }),
  );
}

export function cacheReadReceipt(event: MessageReadEvent): AppThunk {
  const { conversationId, interestId, senderUserId } = event;

  return repeatAfterRunningQueries((dispatch, getState) => {
    dispatch(
      updateThread(interestId, ({ receipts }, candidateUserId) => {
        if (senderUserId === candidateUserId) {
          advanceReceipt(receipts, 'outgoingReadSequenceNumber', event);
        } else {
          advanceReceipt(receipts, 'incomingReadSequenceNumber', event);
        }
      }),
    );
    if (!selectIsRecipient(getState(), senderUserId)) {
      return;
    }
    const unreadCount = selectUnreadCount(getState(), event);
    dispatch(
      updateSummary(interestId, summary => {
        summary.unreadCount = unreadCount;
      }),
    );
    dispatch(updateBadge(conversationId, { isUnread: unreadCount > 0 }));
  });
}

export function cacheChatState(event: ConversationUpdateEvent): AppThunk {
  return repeatAfterRunningQueries(
    updateThread(event.interestId, chat => {
      // A guardian of both members receives the state of each side.
      if (chat.otherProfile.id !== event.profileId) {
        chat.state = event.state;
      }
    }),
  );
}

/** Drops the loaded history of a thread, which keeps its cache entry small enough to persist. */
export function trimCachedMessages(interestId: string): AppThunk {
  return updateThread(interestId, chat => {
    chat.messages = chat.messages.slice(-RETAINED_MESSAGE_COUNT);
  });
}

/** True if the signed-in user receives the messages of `senderUserId`. A guardian only reads them. */
export function selectIsRecipient(
  state: RootState,
  senderUserId: string,
): boolean {
  const user = meApi.endpoints.getMe.select({})(state).data?.user;
  return user?.role !== 'guardian' && user?.id !== senderUserId;
}

/**
 * Dispatches `update` now, and again after each running query, whose response can predate the
 * event. `update` must therefore be idempotent.
 */
function repeatAfterRunningQueries(update: AppThunk): AppThunk {
  return dispatch => {
    dispatch(update);
    for (const query of dispatch(baseApi.util.getRunningQueriesThunk())) {
      query.then(() => dispatch(update));
    }
  };
}

/** `event.unreadCount` excludes a message that was sent after the receipt but arrived before it. */
function selectUnreadCount(state: RootState, event: MessageReadEvent): number {
  const lastMessage = selectSummary(state, event.interestId)?.lastMessage;
  const hasLaterMessage =
    lastMessage?.senderUserId === event.senderUserId &&
    lastMessage.sequenceNumber > event.sequenceNumber;
  return Math.max(event.unreadCount, hasLaterMessage ? 1 : 0);
}

function advanceReceipt(
  receipts: ChatReceipts,
  receiptName: keyof ChatReceipts,
  { sequenceNumber }: MessageDeliveredEvent,
): void {
  receipts[receiptName] = Math.max(receipts[receiptName], sequenceNumber);
}
