import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = {
  children: ReactNode;
  onGestureStart: () => void;
};

/** Fills its parent, and reports input to `children` without intercepting it. */
export function GestureObserver({ children, onGestureStart }: Props): ReactElement {
  // react-native-web forwards these two, which React Native's types lack.
  const desktopHandlers = { onKeyDown: onGestureStart, onWheel: onGestureStart };

  return (
    <View
      {...desktopHandlers}
      onPointerDown={onGestureStart}
      onTouchStart={onGestureStart}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
