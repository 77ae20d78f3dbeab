import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadRow } from './threadRows';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.4;

const POSITION_PROPS = {
  maintainVisibleContentPosition: {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  },
  // FlashList opens at the top of the last row. This offset exceeds any row, and is clamped to the end.
  initialScrollIndexParams: { viewOffset: 100_000 },
};

type ThreadScroll = {
  listProps: Partial<FlashListProps<ThreadRow>> & {
    ref: Ref<FlashListRef<ThreadRow>>;
  };
  isNearEnd: boolean;
  scrollToEnd(): void;
  /** Keeps the last message in view when the keyboard or a banner shortens the list. */
  handleResize(): void;
};

export function useThreadScroll(rows: ThreadRow[]): ThreadScroll {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const lastRow = rows.at(-1);
  const lastQueuedId = lastRow?.status === 'waiting' ? lastRow.id : undefined;

  function scrollToEnd() {
    listRef.current?.scrollToEnd({ animated: true });
  }

  function handleResize() {
    if (isNearEnd) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearEnd(
      distanceToEnd <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height,
    );
  }

  useEffect(() => {
    if (lastQueuedId !== undefined) {
      scrollToEnd();
    }
  }, [lastQueuedId]);

  return {
    listProps: { ...POSITION_PROPS, ref: listRef, onScroll: handleScroll },
    isNearEnd,
    scrollToEnd,
    handleResize,
  };
}
