import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

/** Returns the latest outbox item that blocks or unblocks `profileId`. */
export function useBlockWrite(
  profileId: string,
): OutboxItem<'setBlocked'> | undefined {
  return useOutboxItems('setBlocked')
    .filter(item => item.args.profileId === profileId)
    .at(-1);
}
