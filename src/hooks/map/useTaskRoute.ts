import type { Coordinates } from '@domain/geo';
import { isTravelStatus, type Task } from '@domain/tasks';
import { fetchTaskRoute } from '@/data/services/tasks';
import { useApiQuery } from '@/hooks/requests/useApiQuery';

const EMPTY_PATH: readonly Coordinates[] = [];

/** The road geometry of the task's current ETA. Empty without an ETA, or with an approximate one. */
export function useTaskRoute(task: Task | undefined): readonly Coordinates[] {
  const taskId = task?.id ?? '';
  const hasRoadEta = task?.eta_approx === false && isTravelStatus(task.status);
  const { data } = useApiQuery(
    ['taskRoute', taskId, task?.eta_updated_at],
    (api) => fetchTaskRoute(api, taskId),
    {
      enabled: hasRoadEta,
      // The same task's previous route stays on the map while the next one loads.
      placeholderData: (previousRoute, previousQuery) =>
        previousQuery?.queryKey.includes(taskId) ? previousRoute : undefined,
      staleTime: Infinity,
    },
  );
  return hasRoadEta && data ? data.path : EMPTY_PATH;
}
