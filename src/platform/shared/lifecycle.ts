import { AppState } from 'react-native';

import type { Lifecycle } from '../types';

// iOS reports `inactive` under a permission dialog or Control Center, with the app still on screen.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appStateLifecycle: Lifecycle = {
  isForeground,
  watchForeground: (listener) => {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => {
      subscription.remove();
    };
  },
};
