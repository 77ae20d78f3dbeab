import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { baseApi } from '../../api/baseApi';
import { hasErrorCode } from '../../api/errors';
import { useActor } from '../../hooks/useActor';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import {
  useOutboxActions,
  useSuppressFailureToast,
} from '../../hooks/useOutbox';
import { useQueuedSend } from './useInterestWrites';

export type SendOutcome = 'sent' | 'waiting' | 'crossed' | 'limit';

/** The state of the Send interest sheet. `outcome` is null while the form is shown. */
export function useSendInterest(
  profileId: string,
  memberName: string,
  isOpen: boolean,
) {
  const dispatch = useAppDispatch();
  const { actorQuery, interestQuota } = useActor();
  const { discardWrite, enqueueWrite } = useOutboxActions();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const write = useQueuedSend(profileId);
  const isDelayed = useIsWriteDelayed(write);
  const [drafts, setDrafts] = useState<Partial<Record<string, string>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const note = drafts[profileId] ?? write?.args.note ?? '';
  // Offline, the cached quota can be from an earlier day, so the server decides later.
  const isAtLimit = interestQuota.remainingInterestCount === 0 && !isOffline;
  const shouldRefreshQuota = isOpen && isAtLimit && !isSubmitted;
  useSuppressFailureToast(isOpen ? write?.id : undefined);

  useEffect(() => {
    if (shouldRefreshQuota) {
      dispatch(baseApi.util.invalidateTags(['Me']));
    }
  }, [dispatch, shouldRefreshQuota]);

  function getOutcome(): SendOutcome | null {
    if (write?.status === 'waiting') {
      return isDelayed ? 'waiting' : null;
    }
    if (isSubmitted && !write?.error) {
      return 'sent';
    }
    if (
      isSubmitted &&
      hasErrorCode(write?.error, 'interest_already_received')
    ) {
      return 'crossed';
    }
    return isAtLimit ? 'limit' : null;
  }

  const outcome = getOutcome();

  function setNote(text: string | undefined) {
    setDrafts(previousDrafts => ({ ...previousDrafts, [profileId]: text }));
  }

  function submitInterest() {
    if (write) {
      discardWrite(write.id);
    }
    enqueueWrite({
      type: 'sendInterest',
      args: { ...actorQuery, clientId: nanoid(), toProfileId: profileId, note },
      memberName,
    });
    setIsSubmitted(true);
  }

  /** Keeps an unsent note, so that it is still there when the sheet opens again. */
  function resetSheet() {
    if (outcome === 'sent') {
      setNote(undefined);
    }
    if (outcome === 'crossed' && write) {
      discardWrite(write.id);
    }
    setIsSubmitted(false);
  }

  return {
    outcome,
    note,
    error: write?.error,
    isSending: write?.status === 'waiting',
    setNote,
    submitInterest,
    resetSheet,
  };
}
