import { createContext, use } from 'react';
import type { ActorQuery } from '../api/baseApi';
import type {
  BadgeCounts,
  InterestQuota,
  OwnProfile,
} from '../api/schema.generated';
import { useMe } from './useMe';

/** A guardian's candidate area provides the candidate's id; elsewhere the value is empty. */
export const ActorQueryContext = createContext<ActorQuery>({});

export type Actor = {
  actorQuery: ActorQuery;
  isGuardian: boolean;
  profile: OwnProfile;
  interestQuota: InterestQuota;
  badgeCounts: BadgeCounts;
};

export function useActorQuery(): ActorQuery {
  return use(ActorQueryContext);
}

/** Returns the candidate whom the current screen acts for. */
export function useActor(): Actor {
  const actorQuery = useActorQuery();
  const { user, profile, interestQuota, badgeCounts } = useMe(actorQuery);
  if (profile === null || interestQuota === null) {
    throw new Error(`useActor requires a profile; user ${user.id} has none`);
  }
  const isGuardian = user.role === 'guardian';
  return { actorQuery, isGuardian, profile, interestQuota, badgeCounts };
}
