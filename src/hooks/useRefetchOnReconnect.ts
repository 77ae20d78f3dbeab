import { useEffect, useRef } from 'react';
import { useAppSelector } from './useAppStore';

/** RTK Query's refetchOnReconnect would also erase each cached response that no screen shows. */
export function useRefetchOnReconnect(refetch: () => unknown): void {
  const reconnectionCount = useAppSelector(
    state => state.connection.reconnectionCount,
  );
  const handledCount = useRef(reconnectionCount);

  useEffect(() => {
    if (handledCount.current !== reconnectionCount) {
      handledCount.current = reconnectionCount;
      refetch();
    }
  }, [reconnectionCount, refetch]);
}
