import { useActorQuery } from '../../hooks/useActor';
import { useMe } from '../../hooks/useMe';

type OwnerWording = { context?: 'guardian'; name?: string };

/** Returns the options that select a key's `_guardian` text, which names the candidate in place of "you". */
export function useOwnerWording(): OwnerWording {
  const { user, profile } = useMe(useActorQuery());
  return user.role === 'guardian'
    ? { context: 'guardian', name: profile?.displayName }
    : {};
}
