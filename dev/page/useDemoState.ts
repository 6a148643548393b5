import { useEffect, useState } from 'react';

import { watchDemoState } from '../control/controlClient';
import type { DemoState } from '../control/demoState';

/** Follows the demo's state, and reloads the page after each new build. */
export function useDemoState(): { isStopped: boolean; state: DemoState | null } {
  const [state, setState] = useState<DemoState | null>(null);
  const [isStopped, setIsStopped] = useState(false);

  useEffect(() => {
    let loadedBuildId: string | undefined;
    return watchDemoState(
      (nextState) => {
        loadedBuildId ??= nextState.buildId;
        if (nextState.buildId !== loadedBuildId) {
          location.reload();
        }
        setState(nextState);
        setIsStopped(false);
      },
      () => {
        setIsStopped(true);
      },
    );
  }, []);
  return { isStopped, state };
}
