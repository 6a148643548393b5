import { useRef } from 'react';

import type { Operation } from '@domain/operations';
import { isAwaitingAnswers, selectRollCallSummaries } from '@/store/selectors/rollCalls';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCommand } from '../outbox/useCommand';
import { useRuntime } from '../runtime/useRuntime';

/** Opens an operation's roll call screen. Starts a roll call first, unless one still awaits answers. */
export function useOpenRollCall(): (operation: Operation) => Promise<void> {
  const { store } = useRuntime();
  const navigation = useAppNavigation();
  const startRollCall = useCommand('startRollCall');
  const isStarting = useRef(false);

  return async (operation) => {
    if (isStarting.current) {
      return;
    }
    const isInProgress = selectRollCallSummaries(store.getState()).some(
      (rollCall) => rollCall.operation_id === operation.id && isAwaitingAnswers(rollCall),
    );
    isStarting.current = true;
    if (isInProgress || (await startRollCall(operation))) {
      navigation.navigate('RollCall', { operationId: operation.id });
    }
    isStarting.current = false;
  };
}
