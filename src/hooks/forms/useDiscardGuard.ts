import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export interface ExitConfirmation {
  cancelExit: () => void;
  confirmExit: () => void;
  isExitPending: boolean;
}

export interface DiscardGuard extends ExitConfirmation {
  /** Call it once the input is saved, before navigating away. */
  allowExit: () => void;
}

/**
 * Defers navigation away from a form with unsaved input. Pass the result to `DiscardSheet`.
 * On a form's later steps, pass `onStepBack`, which Back then calls instead of leaving.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onStepBack?: () => void): DiscardGuard {
  const navigation = useAppNavigation();
  const isExitAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput || onStepBack !== undefined, ({ data: { action } }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(action);
    } else if (onStepBack) {
      onStepBack();
    } else {
      setPendingAction(action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    cancelExit: () => {
      setPendingAction(null);
    },
    confirmExit: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    isExitPending: pendingAction !== null,
  };
}
