import { useMemo } from 'react';

import { useRows, useRowTable } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import {
  groupTasksByFilter,
  listTasksAwaitingReassignment,
  type TasksByFilter,
} from './taskFilters';

/** A field member's device holds only their own tasks; a dispatcher's holds everyone's. */
export function useTasksByFilter(): TasksByFilter {
  const tasks = useRows('tasks');
  const operations = useRowTable('operations');
  const isDispatcher = useHasRole('dispatcher');
  return useMemo(
    () =>
      groupTasksByFilter(
        tasks,
        isDispatcher ? listTasksAwaitingReassignment(tasks, operations) : [],
      ),
    [isDispatcher, operations, tasks],
  );
}
