import { useActor } from '../../hooks/useActor';

type InterestWording = {
  role: 'candidate' | 'guardian';
  values: Record<string, string | undefined>;
};

/** Returns the key suffix and the values of the sentences that differ for a guardian. */
export function useInterestWording(name?: string): InterestWording {
  const { isGuardian, profile } = useActor();

  return {
    role: isGuardian ? 'guardian' : 'candidate',
    values: {
      name,
      candidateName: profile.displayName,
      // The gender of the other member, which a locked card omits.
      context: profile.gender === 'female' ? 'male' : 'female',
    },
  };
}
