import { baseApi } from '../../api/baseApi';
import { chatApi } from '../../api/chatApi';
import {
  cacheChatState,
  cacheDeliveryReceipt,
  cacheMessage,
  cacheReadReceipt,
  selectIsRecipient,
} from '../../api/chatCache';
import { selectSummary } from '../../api/chatCacheEntries';
import { meApi } from '../../api/meApi';
import type {
  ConversationUpdateEvent,
  GuardianChatAccessEvent,
  NewMessageEvent,
} from '../../api/schema.generated';
import { guardianChatAccessEnded } from '../cache/cacheReducer';
import type { AppThunk, ServerEventHandlers } from '../types';

export const chatEventHandlers = {
  'chat:access': handleGuardianAccess,
  'conversation:closed': handleStateChange,
  'conversation:update': handleStateChange,
  'message:delivered': cacheDeliveryReceipt,
  'message:new': handleNewMessage,
  'message:read': cacheReadReceipt,
} satisfies Partial<ServerEventHandlers>;

function handleNewMessage(event: NewMessageEvent): AppThunk {
  return (dispatch, getState) => {
    dispatch(cacheMessage(event));
    const { interestId, message } = event;
    if (message.kind !== 'text') {
      return;
    }
    // A chat beyond the loaded pages moves to the top, and only the server has its card.
    if (selectSummary(getState(), interestId) === undefined) {
      dispatch(baseApi.util.invalidateTags(['Chats']));
    }
    if (selectIsRecipient(getState(), message.senderUserId)) {
      // A failed acknowledgement needs no retry: the next connection replaces it.
      dispatch(
        chatApi.endpoints.markMessagesDelivered.initiate(
          { interestId, sequenceNumber: message.sequenceNumber },
          { track: false },
        ),
      );
    }
  };
}

function handleStateChange(event: ConversationUpdateEvent): AppThunk {
  return dispatch => {
    dispatch(cacheChatState(event));
    // The same change can hide or restore the other member's card and the unread count.
    dispatch(
      baseApi.util.invalidateTags([
        'Chats',
        'Me',
        { type: 'Chat', id: event.interestId },
      ]),
    );
  };
}

function handleGuardianAccess({
  profileId,
  isAllowed,
}: GuardianChatAccessEvent): AppThunk {
  return dispatch => {
    dispatch(
      meApi.util.updateQueryData(
        'getMe',
        { actingProfileId: profileId },
        ({ profile }) => {
          if (profile !== null) {
            profile.guardianChatAccess = isAllowed;
          }
        },
      ),
    );
    if (!isAllowed) {
      dispatch(guardianChatAccessEnded(profileId));
    }
  };
}
