import { useActor } from '../../hooks/useActor';

export function useCanOpenChats(): boolean {
  const { isGuardian, profile } = useActor();
  return !isGuardian || profile.guardianChatAccess;
}
