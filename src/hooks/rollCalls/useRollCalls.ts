import type { RollCallAnswer } from '@domain/rollCalls';
import {
  selectDueAnswer,
  selectRollCallSummaries,
  type RollCallSummary,
} from '@/store/selectors/rollCalls';

import { useStoreSelector } from '../runtime/useStoreSelector';

export { isAwaitingAnswers, type RollCallSummary } from '@/store/selectors/rollCalls';

/** Open roll calls first, then the newest. */
export function useRollCalls(): readonly RollCallSummary[] {
  return useStoreSelector(selectRollCallSummaries);
}

export function useLatestRollCall(operationId: string): RollCallSummary | undefined {
  return useRollCalls().find(({ operation_id }) => operation_id === operationId);
}

export function useDueAnswer(): RollCallAnswer | undefined {
  return useStoreSelector(selectDueAnswer);
}
