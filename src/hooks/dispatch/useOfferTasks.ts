import { useRef } from 'react';

import type { TaskInput } from '@domain/tasks';
import { useCommand } from '@/hooks/outbox/useCommand';

type OfferTasks = (
  details: Omit<TaskInput, 'assignee_id' | 'id'>,
  assigneeIds: ReadonlySet<string>,
) => Promise<boolean>;

/** Queues one task per assignee. A retry after a partial failure skips those already queued. */
export function useOfferTasks(): OfferTasks {
  const offerTasks = useCommand('offerTasks');
  const queuedAssigneeIds = useRef(new Set<string>());
  return async (details, assigneeIds) => {
    const remainingIds = [...assigneeIds].filter((id) => !queuedAssigneeIds.current.has(id));
    for (const assigneeId of remainingIds) {
      if (!(await offerTasks(details, [assigneeId]))) {
        return false;
      }
      queuedAssigneeIds.current.add(assigneeId);
    }
    return true;
  };
}
