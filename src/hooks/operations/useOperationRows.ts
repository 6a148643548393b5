import { useMemo } from 'react';

import type { Engagement } from '@domain/engagements';
import { isFinalStatus, type Task } from '@domain/tasks';
import { useRows } from '@/hooks/rows/useRows';

/** Oldest first, including the engagements for the operation's tasks. */
export function useOperationEngagements(operationId: string): Engagement[] {
  const engagements = useRows('engagements');
  return useMemo(
    () =>
      engagements
        .filter(({ operation_id }) => operation_id === operationId)
        .sort((a, b) => Date.parse(a.offered_at) - Date.parse(b.offered_at)),
    [engagements, operationId],
  );
}

/** Unfinished tasks first, then the newest. */
export function useOperationTasks(operationId: string): Task[] {
  const tasks = useRows('tasks');
  return useMemo(
    () =>
      tasks
        .filter(({ operation_id }) => operation_id === operationId)
        .sort(
          (a, b) =>
            Number(isFinalStatus(a.status)) - Number(isFinalStatus(b.status)) ||
            Date.parse(b.created_at) - Date.parse(a.created_at),
        ),
    [operationId, tasks],
  );
}
