import { isFinalStatus, type Task } from '@domain/tasks';
import { useRows, useRowTable } from '@/hooks/rows/useRows';

import { listTasksAwaitingReassignment } from './taskFilters';

export function useIsReassignable(task: Task): boolean {
  const tasks = useRows('tasks');
  const operations = useRowTable('operations');
  return (
    !isFinalStatus(task.status) ||
    listTasksAwaitingReassignment(tasks, operations).some(({ id }) => id === task.id)
  );
}
