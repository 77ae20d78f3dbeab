import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { chatApi } from '../../api/chatApi';
import type { ChatResponse } from '../../api/schema.generated';
import { useActor } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { listGaps } from '../../utils/messageSequence';

const RETRY_INTERVAL_MS = 2000;

/** Marks the loaded messages as read while the candidate's thread is focused in the active app. */
export function useReadReceipt(chat: ChatResponse): void {
  const dispatch = useAppDispatch();
  const { isGuardian, profile } = useActor();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const interestId = chat.interest.id;
  const sequenceNumber =
    isFocused && isAppActive && !isGuardian
      ? findLastUnreadSequenceNumber(chat, profile.userId)
      : undefined;

  useEffect(() => {
    if (sequenceNumber === undefined) {
      return;
    }
    const sendReceipt = () =>
      dispatch(
        chatApi.endpoints.markMessagesRead.initiate(
          { interestId, sequenceNumber },
          { track: false },
        ),
      );
    sendReceipt();
    // The server confirms with message:read, which updates chat.receipts and ends the retries.
    const intervalId = setInterval(sendReceipt, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, interestId, sequenceNumber]);
}

function findLastUnreadSequenceNumber(
  { messages, receipts }: ChatResponse,
  ownUserId: string,
): number | undefined {
  // A receipt would also cover the messages in a gap, which the member has not seen.
  if (listGaps(messages).length > 0) {
    return undefined;
  }
  const unreadMessages = messages.filter(
    message =>
      message.kind === 'text' &&
      message.senderUserId !== ownUserId &&
      message.sequenceNumber > receipts.incomingReadSequenceNumber,
  );
  return unreadMessages.at(-1)?.sequenceNumber;
}
