import { createContext, use } from 'react';
import type { ActorQuery } from '../api/baseApi';
import type {
  BadgeCounts,
  Gender,
  InterestQuota,
  OwnProfile,
} from '../api/schema.generated';
import { useMe } from './useMe';

/** A guardian's candidate area provides the candidate's id; elsewhere the value is empty. */
export const ActorQueryContext = createContext<ActorQuery>({});

export type Actor = {
  actorQuery: ActorQuery;
  role: 'candidate' | 'guardian';
  isGuardian: boolean;
  canReadChats: boolean;
  profile: OwnProfile;
  /** The gender of every other member whom the candidate sees. A locked card omits it. */
  otherMemberGender: Gender;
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
  return {
    actorQuery,
    role: isGuardian ? 'guardian' : 'candidate',
    isGuardian,
    canReadChats: !isGuardian || profile.guardianChatAccess,
    profile,
    otherMemberGender: profile.gender === 'female' ? 'male' : 'female',
    interestQuota,
    badgeCounts,
  };
}
