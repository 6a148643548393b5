import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = {
  children: ReactNode;
  onGestureStart: () => void;
  onWheel: () => void;
};

const MAP_MOVEMENT_KEYS = /^(?:Arrow|[+=-]$)/;

/** Fills its parent, and reports input to `children` without intercepting it. */
export function GestureObserver({ children, onGestureStart, onWheel }: Props): ReactElement {
  function handleKeyDown({ key }: { key: string }): void {
    if (MAP_MOVEMENT_KEYS.test(key)) {
      onGestureStart();
    }
  }

  // react-native-web forwards these two, which React Native's types lack.
  const desktopHandlers = { onKeyDown: handleKeyDown, onWheel };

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
