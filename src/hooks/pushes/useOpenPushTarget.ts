import { useCallback } from 'react';

import type { PushTarget } from '@domain/pushes';
import { pushesActions } from '@/store/slices/pushes';

import { useRuntime } from '../runtime/useRuntime';

/** Opens a push's screen from outside the navigator, as a press on its notification does. */
export function useOpenPushTarget(): (target: PushTarget) => void {
  const { store } = useRuntime();
  return useCallback(
    (target) => {
      store.dispatch(pushesActions.changed({ pendingTarget: target }));
    },
    [store],
  );
}
