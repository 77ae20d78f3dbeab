import { useActorQuery } from '../../hooks/useActor';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

/** Returns the actor's queued shortlist writes, oldest first, without the failed ones. */
export function useShortlistWrites(): OutboxItem<'setShortlisted'>[] {
  const { actingProfileId } = useActorQuery();

  return useOutboxItems('setShortlisted').filter(
    ({ args, status }) =>
      args.actingProfileId === actingProfileId && status !== 'failed',
  );
}
