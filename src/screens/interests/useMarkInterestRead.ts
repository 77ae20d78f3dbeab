import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useMarkInterestsReadMutation } from '../../api/interestsApi';
import { useActor } from '../../hooks/useActor';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** Marks the received interest `interestId` as read once the candidate can see the caller. */
export function useMarkInterestRead(interestId: string | undefined): void {
  const { isGuardian } = useActor();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const [markInterestsRead] = useMarkInterestsReadMutation();
  const markedIdRef = useRef<string>(undefined);
  const canMarkRead = isFocused && isAppActive && !isGuardian && !isOffline;

  useEffect(() => {
    if (canMarkRead && interestId && interestId !== markedIdRef.current) {
      markInterestsRead({ interestIds: [interestId] }).then(({ error }) => {
        markedIdRef.current = error ? undefined : interestId;
      });
    }
  }, [canMarkRead, interestId, markInterestsRead]);
}
