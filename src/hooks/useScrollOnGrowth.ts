import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Returns an `onLayout` handler that scrolls `scrollRef` to its end when the view's height increases. */
export function useScrollOnGrowth(
  scrollRef: RefObject<ScrollView | null>,
): (event: LayoutChangeEvent) => void {
  const heightRef = useRef(0);

  return event => {
    const { height } = event.nativeEvent.layout;
    if (heightRef.current > 0 && height > heightRef.current) {
      scrollRef.current?.scrollToEnd();
    }
    heightRef.current = height;
  };
}
