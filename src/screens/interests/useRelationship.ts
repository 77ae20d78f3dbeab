import type { ProfileCard } from '../../utils/profileCards';
import {
  useQueuedResolution,
  useQueuedSend,
  type InterestWrite,
} from './useInterestWrites';

/** An interest can be sent only in the state `none`. */
export type Relationship =
  | { state: 'none' | 'unavailable' }
  | { state: 'sent' | 'received' | 'accepted'; interestId: string }
  | { state: 'cooldown'; endsAt: string }
  | { state: 'queued'; write: InterestWrite };

/** Combines the interest on `card` with the writes that are still in the outbox. */
export function useRelationship(card: ProfileCard): Relationship {
  const interest = card.access === 'unavailable' ? null : card.interest;
  const queuedSend = useQueuedSend(card.id);
  const queuedResolution = useQueuedResolution(interest?.id);
  const write = interest ? queuedResolution : queuedSend;

  if (write) {
    return { state: 'queued', write };
  }
  if (interest) {
    const isAccepted = interest.status === 'accepted';
    return {
      state: isAccepted ? 'accepted' : interest.direction,
      interestId: interest.id,
    };
  }
  if (card.access !== 'full') {
    return { state: 'unavailable' };
  }
  return card.interestCooldownEndsAt
    ? { state: 'cooldown', endsAt: card.interestCooldownEndsAt }
    : { state: 'none' };
}
