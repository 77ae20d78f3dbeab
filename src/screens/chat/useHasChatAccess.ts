import { useEffect } from 'react';
import { useActor } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { guardianChatAccessEnded } from '../../store/cache/cacheReducer';

/** False for a guardian without access. It then drops the cached chats, in case chat:access was missed. */
export function useHasChatAccess(): boolean {
  const dispatch = useAppDispatch();
  const { canReadChats, profile } = useActor();

  useEffect(() => {
    if (!canReadChats) {
      dispatch(guardianChatAccessEnded(profile.id));
    }
  }, [dispatch, canReadChats, profile.id]);

  return canReadChats;
}
