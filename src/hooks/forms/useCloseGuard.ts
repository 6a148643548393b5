import { useState } from 'react';

import type { ExitConfirmation } from './useDiscardGuard';

interface CloseGuard extends ExitConfirmation {
  /** Runs `exit` at once, or after confirmation if there is unsaved input. */
  requestExit: (exit: () => void) => void;
}

/** `useDiscardGuard` for input that closes without navigation. Pass the result to `DiscardSheet`. */
export function useCloseGuard(hasUnsavedInput: boolean): CloseGuard {
  const [pending, setPending] = useState<{ exit: () => void } | null>(null);

  return {
    cancelExit: () => setPending(null),
    confirmExit: () => {
      setPending(null);
      pending?.exit();
    },
    isExitPending: pending !== null,
    requestExit: (exit) => (hasUnsavedInput ? setPending({ exit }) : exit()),
  };
}
