import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { revealFocusedInput } from './revealFocusedInput';

type Props = {
  children: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
};

const SCROLL_THROTTLE_MS = 100;

/** A vertical ScrollView that takes the keyboard focus while it overflows, so arrow keys scroll it. */
export function ScrollArea({ children, contentContainerStyle }: Props): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetYRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportHeight(layout.height);
    // The keyboard shrinks the view. Android then scrolls to the focused input by itself.
    if (Platform.OS === 'ios' && layout.height < viewportHeight && scrollViewRef.current) {
      revealFocusedInput(scrollViewRef.current, offsetYRef.current, layout.height);
    }
  }

  return (
    <ScrollView
      contentContainerStyle={contentContainerStyle}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        offsetYRef.current = nativeEvent.contentOffset.y;
      }}
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      tabIndex={contentHeight > viewportHeight ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}
