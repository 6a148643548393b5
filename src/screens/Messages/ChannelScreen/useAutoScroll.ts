import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';

const END_TOLERANCE = 48;

interface AutoScroll {
  isScrolledToEnd: boolean;
  listHandlers: Pick<ScrollViewProps, 'onContentSizeChange' | 'onLayout' | 'onScroll'>;
  scrollToEnd: () => void;
}

/** Keeps a list at its end as it grows or resizes, unless the member has scrolled up. */
export function useAutoScroll<Item>(listRef: RefObject<FlashListRef<Item> | null>): AutoScroll {
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(true);
  const lastOffset = useRef(0);

  function scrollToEnd(): void {
    setIsScrolledToEnd(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleResize(): void {
    if (isScrolledToEnd) {
      scrollToEnd();
    }
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE) {
      setIsScrolledToEnd(true);
    } else if (contentOffset.y < lastOffset.current) {
      // Only an upward scroll counts: a new message also moves the end away for a moment.
      setIsScrolledToEnd(false);
    }
    lastOffset.current = contentOffset.y;
  }

  return {
    isScrolledToEnd,
    listHandlers: {
      onContentSizeChange: handleResize,
      onLayout: handleResize,
      onScroll: handleScroll,
    },
    scrollToEnd,
  };
}
