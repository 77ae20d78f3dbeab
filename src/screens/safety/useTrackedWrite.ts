import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import {
  useOutboxActions,
  useSuppressFailureToast,
} from '../../hooks/useOutbox';
import type { OutboxItem, Write } from '../../store/outbox/outboxSlice';

type WriteStatus = 'idle' | 'sending' | 'delayed' | 'applied' | 'failed';

type TrackedWrite = {
  status: WriteStatus;
  errorMessage?: string;
  submitWrite(write: Write): void;
  /** Returns to `idle`. A waiting write stays queued; a failed one is discarded. */
  stopTracking(): void;
};

/** Queues one write and tracks its status, for a dialog or sheet that shows its outcome. */
export function useTrackedWrite(): TrackedWrite {
  const { discardWrite, enqueueWrite } = useOutboxActions();
  const [itemId, setItemId] = useState<string>();
  const item = useAppSelector(state =>
    state.outbox.items.find(({ id }) => id === itemId),
  );
  const isDelayed = useIsWriteDelayed(item);
  useSuppressFailureToast(itemId);

  function stopTracking() {
    if (item?.status === 'failed') {
      discardWrite(item.id);
    }
    setItemId(undefined);
  }

  function submitWrite(write: Write) {
    stopTracking();
    setItemId(enqueueWrite(write));
  }

  return {
    status: itemId === undefined ? 'idle' : getWriteStatus(item, isDelayed),
    errorMessage: item?.error && getErrorMessage(item.error),
    submitWrite,
    stopTracking,
  };
}

function getWriteStatus(
  item: OutboxItem | undefined,
  isDelayed: boolean,
): WriteStatus {
  switch (item?.status) {
    case 'waiting':
      return isDelayed ? 'delayed' : 'sending';
    case 'failed':
      return 'failed';
    // The outbox removes an item soon after it is sent.
    default:
      return 'applied';
  }
}
