import type { Task } from '@domain/tasks';
import { useRows } from '@/hooks/rows/useRows';

export function useReplacementTask(taskId: string): Task | undefined {
  return useRows('tasks').find(({ reassigned_from }) => reassigned_from === taskId);
}
