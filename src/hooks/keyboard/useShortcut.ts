import { useEffect, useEffectEvent } from 'react';

import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import { useRuntime } from '@/hooks/runtime/useRuntime';

export const KEY_BY_SHORTCUT = {
  alert: 'a',
  close: 'escape',
  follow: 'f',
  help: '?',
  marker: 'm',
  newOperation: 'o',
  newTask: 'n',
  openMap: '1',
  openMessages: '3',
  openReports: '4',
  openSettings: '5',
  openTasks: '2',
  perimeter: 'p',
  recenter: 'c',
  search: '/',
} as const;

export type Shortcut = keyof typeof KEY_BY_SHORTCUT;

/** If several components use one `shortcut`, the last to enable it receives it. */
export function useShortcut(shortcut: Shortcut, onPress: () => void, isEnabled = true): void {
  const { keyboard } = useRuntime().platform;
  const isActive = useIsScreenVisible() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      isActive ? keyboard?.watchKey(KEY_BY_SHORTCUT[shortcut], () => handlePress()) : undefined,
    [isActive, keyboard, shortcut],
  );
}

export function useHasKeyboard(): boolean {
  return useRuntime().platform.keyboard !== null;
}
