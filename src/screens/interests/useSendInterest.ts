import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { hasErrorCode, type QueryError } from '../../api/errors';
import { useActorQuery } from '../../hooks/useActor';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import {
  useOutboxActions,
  useSuppressFailureToast,
} from '../../hooks/useOutbox';
import { getCardName, type ProfileCard } from '../../utils/profileCards';
import { useQueuedSend } from './useInterestWrites';

/** `crossed` means that the other member's interest arrived first. */
export type SendStatus =
  | 'idle'
  | 'sending'
  | 'waiting'
  | 'sent'
  | 'crossed'
  | 'failed';

type SendInterestState = {
  status: SendStatus;
  error?: QueryError;
  sendInterest(note: string): void;
  resetStatus(): void;
};

/** Sends an interest to the member of `card` through the outbox. */
export function useSendInterest(card: ProfileCard): SendInterestState {
  const actorQuery = useActorQuery();
  const { discardWrite, enqueueWrite } = useOutboxActions();
  const write = useQueuedSend(card.id);
  const isDelayed = useIsWriteDelayed(write);
  // The outbox removes a confirmed write, so only this flag distinguishes `sent` from `idle`.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isCrossed = hasErrorCode(write?.error, 'interest_already_received');
  useSuppressFailureToast(isSubmitted ? write?.id : undefined);

  function getStatus(): SendStatus {
    switch (write?.status) {
      case 'waiting':
        return isDelayed ? 'waiting' : 'sending';
      case 'failed':
        return isCrossed ? 'crossed' : 'failed';
      default:
        return isSubmitted ? 'sent' : 'idle';
    }
  }

  function sendInterest(note: string) {
    if (write?.status === 'failed') {
      discardWrite(write.id);
    }
    enqueueWrite({
      type: 'sendInterest',
      args: { ...actorQuery, clientId: nanoid(), toProfileId: card.id, note },
      memberName: getCardName(card),
    });
    setIsSubmitted(true);
  }

  function resetStatus() {
    if (write && isCrossed) {
      discardWrite(write.id);
    }
    setIsSubmitted(false);
  }

  return {
    status: getStatus(),
    error: write?.error,
    sendInterest,
    resetStatus,
  };
}
