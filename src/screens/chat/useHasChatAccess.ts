import { useEffect } from 'react';
import { useActor } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { guardianChatAccessEnded } from '../../store/cache/cacheReducer';

/** False for a guardian without access. It then drops the cached chats, in case chat:access was missed. */
export function useHasChatAccess(): boolean {
  const dispatch = useAppDispatch();
  const { isGuardian, profile } = useActor();
  const hasAccess = !isGuardian || profile.guardianChatAccess;

  useEffect(() => {
    if (!hasAccess) {
      dispatch(guardianChatAccessEnded(profile.id));
    }
  }, [dispatch, hasAccess, profile.id]);

  return hasAccess;
}
