import { useActorQuery } from '../../hooks/useActor';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

export type QueuedSend = OutboxItem<'sendInterest'>;

export type InterestWrite = QueuedSend | OutboxItem<'resolveInterest'>;

/** Returns the current candidate's interests that are still in the outbox, oldest first. */
export function useQueuedSends(): QueuedSend[] {
  const { actingProfileId } = useActorQuery();
  return useOutboxItems('sendInterest').filter(
    ({ args }) => args.actingProfileId === actingProfileId,
  );
}

export function useQueuedSend(profileId: string): QueuedSend | undefined {
  return useQueuedSends().find(({ args }) => args.toProfileId === profileId);
}

/** Returns the queued accept, decline or withdraw of `interestId`. */
export function useQueuedResolution(
  interestId: string | undefined,
): InterestWrite | undefined {
  const { actingProfileId } = useActorQuery();
  return useOutboxItems('resolveInterest').find(
    ({ args }) =>
      args.interestId === interestId &&
      args.actingProfileId === actingProfileId,
  );
}
