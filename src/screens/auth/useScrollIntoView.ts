import { useEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../../constants/theme';

/**
 * Returns the `onLayout` handler for a direct child of Screen. While `isEnabled`, that child's
 * bottom edge is scrolled to the bottom of the viewport.
 */
export function useScrollIntoView(
  scrollRef: RefObject<ScrollView | null>,
  isEnabled: boolean,
): (event: LayoutChangeEvent) => void {
  const [bottomOffset, setBottomOffset] = useState(0);

  useEffect(() => {
    const scrollView = scrollRef.current;
    if (isEnabled) {
      scrollView
        ?.getNativeScrollRef()
        ?.measure((_x, _y, _width, viewportHeight) =>
          scrollView.scrollTo({
            y: bottomOffset + spacing.md - viewportHeight,
          }),
        );
    }
  }, [bottomOffset, isEnabled, scrollRef]);

  return ({ nativeEvent: { layout } }) =>
    setBottomOffset(layout.y + layout.height);
}
