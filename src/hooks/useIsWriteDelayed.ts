import { useEffect, useState } from 'react';
import type { OutboxItem } from '../store/outbox/outboxSlice';
import { useAppSelector } from './useAppStore';

const DELAY_THRESHOLD_MS = 800;

/** True while `write` is waiting, except for the moment that a fast network needs to confirm it. */
export function useIsWriteDelayed(write?: OutboxItem): boolean {
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const waitingWriteId = write?.status === 'waiting' ? write.id : undefined;
  // A write that was queued before the component mounted counts as delayed at once.
  const [delayedWriteId, setDelayedWriteId] = useState(waitingWriteId);

  useEffect(() => {
    if (waitingWriteId === undefined) {
      return;
    }
    const timeoutId = setTimeout(
      () => setDelayedWriteId(waitingWriteId),
      isOffline ? 0 : DELAY_THRESHOLD_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOffline, waitingWriteId]);

  return waitingWriteId !== undefined && delayedWriteId === waitingWriteId;
}
