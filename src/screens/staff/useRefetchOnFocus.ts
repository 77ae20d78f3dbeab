import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Calls `refetch` when the screen regains focus, but not on mount, when its query has not started. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);

  useEffect(() => {
    if (isFocused && !wasFocused.current) {
      refetch();
    }
    wasFocused.current = isFocused;
  }, [isFocused, refetch]);
}
