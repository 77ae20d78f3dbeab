import { useActor, type Actor } from '../../hooks/useActor';

type InterestWording = {
  role: Actor['role'];
  values: Record<string, string | undefined>;
};

/** Returns the key suffix and the values of the sentences that differ for a guardian. */
export function useInterestWording(name?: string): InterestWording {
  const { otherMemberGender, profile, role } = useActor();

  return {
    role,
    values: {
      name,
      candidateName: profile.displayName,
      context: otherMemberGender,
    },
  };
}
