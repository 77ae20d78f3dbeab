import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useMarkInterestsReadMutation } from '../../api/interestsApi';
import type {
  InterestPage,
  InterestResponse,
} from '../../api/schema.generated';
import { useActor } from '../../hooks/useActor';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsAppActive } from '../../hooks/useIsAppActive';

type ViewabilityChange = { viewableItems: ViewToken<InterestResponse>[] };

/** Marks the interests of `pages` that are on screen as read. Returns the list's viewability callback. */
export function useMarkInterestsRead(pages: InterestPage[] | undefined) {
  const { isGuardian } = useActor();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const [markInterestsRead] = useMarkInterestsReadMutation();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const markedIdsRef = useRef(new Set<string>());
  const canMarkRead = isFocused && isAppActive && !isGuardian && !isOffline;

  useEffect(() => {
    const markedIds = markedIdsRef.current;
    const interestIds = (pages ?? [])
      .flatMap(page => page.items)
      .filter(
        (interest, index) =>
          visibleIndexes.includes(index) && interest.readAt === null,
      )
      .map(interest => interest.id)
      .filter(id => !markedIds.has(id));
    if (canMarkRead && interestIds.length > 0) {
      interestIds.forEach(id => markedIds.add(id));
      markInterestsRead({ interestIds })
        .unwrap()
        .catch(() => interestIds.forEach(id => markedIds.delete(id)));
    }
  }, [canMarkRead, markInterestsRead, pages, visibleIndexes]);

  // Indexes, not items: the list reports no change when a new item takes a visible index.
  return useCallback(
    ({ viewableItems }: ViewabilityChange) =>
      setVisibleIndexes(viewableItems.map(token => token.index)),
    [],
  );
}
