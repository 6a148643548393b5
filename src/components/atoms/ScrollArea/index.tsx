import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppearance } from '@/hooks/theme/useAppearance';

import { revealFocusedInput } from './revealFocusedInput';

type Props = {
  children: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
  /** Draws a line where overflowing content meets the footer. */
  isAboveFooter?: boolean;
};

const SCROLL_THROTTLE_MS = 100;

/** A vertical ScrollView that takes the keyboard focus while it overflows, so arrow keys scroll it. */
export function ScrollArea({
  children,
  contentContainerStyle,
  isAboveFooter = false,
}: Props): ReactElement {
  const { colors } = useAppearance();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetYRef = useRef(0);
  const isOverflowing = contentHeight > viewportHeight;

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
      style={
        isAboveFooter && {
          borderBottomColor: isOverflowing ? colors.line : 'transparent',
          borderBottomWidth: 1,
        }
      }
      tabIndex={isOverflowing ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}
