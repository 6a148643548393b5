import type { Engagement } from '@domain/engagements';
import { isFinalStatus, type Task } from '@domain/tasks';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useRows } from '@/hooks/rows/useRows';

export function useTaskEngagement(task: Task): Engagement | undefined {
  const engagement = useRows('engagements').find(({ task_id }) => task_id === task.id);
  useRowHistory('engagements', { task_id: task.id }, !engagement && isFinalStatus(task.status));
  return engagement;
}
