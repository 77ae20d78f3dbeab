import { useEffect } from 'react';
import { useActor } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { guardianChatAccessEnded } from '../../store/cache/cacheReducer';
import { useCanOpenChats } from '../interests/useCanOpenChats';

/** False for a guardian without access. It then drops the cached chats, in case chat:access was missed. */
export function useHasChatAccess(): boolean {
  const dispatch = useAppDispatch();
  const { profile } = useActor();
  const hasAccess = useCanOpenChats();

  useEffect(() => {
    if (!hasAccess) {
      dispatch(guardianChatAccessEnded(profile.id));
    }
  }, [dispatch, hasAccess, profile.id]);

  return hasAccess;
}
