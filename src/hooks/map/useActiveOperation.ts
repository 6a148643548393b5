import { shallowEqual } from 'react-redux';

import type { Operation } from '@domain/operations';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectOpenOperations } from '@/store/selectors/mapTargets';
import { selectRows } from '@/store/selectors/rows';
import { selectAcceptedEngagements, selectCurrentTask } from '@/store/selectors/sharing';

interface ActiveOperation {
  /** That of the member's current task, else one they accepted, else the most urgent. */
  operation: Operation | undefined;
  unitCount: number;
}

export function useActiveOperation(): ActiveOperation {
  return useStoreSelector((state) => {
    const operations = selectOpenOperations(state);
    const acceptedIds = new Set(
      selectAcceptedEngagements(state).map(({ operation_id }) => operation_id),
    );
    const operation =
      operations.find(({ id }) => id === selectCurrentTask(state)?.operation_id) ??
      operations.find(({ id }) => acceptedIds.has(id)) ??
      operations[0];
    const units = selectRows(state, 'units').filter(
      ({ operation_ids }) => operation && operation_ids.includes(operation.id),
    );
    return { operation, unitCount: units.length };
  }, shallowEqual);
}

export function useOpenOperationCount(): number {
  return useStoreSelector((state) => selectOpenOperations(state).length);
}
