import { useEffect, useReducer } from 'react';

import { useRuntime } from '../runtime/useRuntime';

/** The server's time in ms. Renders the component again every `intervalMs`, so that ages keep counting. */
export function useNow(intervalMs: number): number {
  const { clock } = useRuntime();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => {
      clearInterval(timer);
    };
  }, [intervalMs]);
  return clock.now();
}
