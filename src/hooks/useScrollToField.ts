import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../constants/theme';

export type ScrollToField = (fieldView: View | null) => void;

type FieldScrolling = {
  scrollRef: RefObject<ScrollView | null>;
  /** For a non-collapsable view that starts at the top of the scrolled content and contains the fields. */
  contentRef: RefObject<View | null>;
  scrollToField: ScrollToField;
};

export function useScrollToField(): FieldScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToField(fieldView: View | null) {
    if (contentRef.current) {
      fieldView?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - spacing.sm }),
      );
    }
  }

  return { scrollRef, contentRef, scrollToField };
}
