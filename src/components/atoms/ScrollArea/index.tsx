import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  children: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
};

/** A vertical ScrollView that takes the keyboard focus while it overflows, so arrow keys scroll it. */
export function ScrollArea({ children, contentContainerStyle }: Props): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      contentContainerStyle={contentContainerStyle}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      tabIndex={contentHeight > viewportHeight ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}
