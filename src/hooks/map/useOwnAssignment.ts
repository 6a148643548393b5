import type { Task } from '@domain/tasks';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { selectAcceptedEngagements, selectCurrentTask } from '@/store/selectors/sharing';

export function useOwnAssignment(): { isEngaged: boolean; ownTask: Task | undefined } {
  return {
    isEngaged: useAppSelector((state) => selectAcceptedEngagements(state).length > 0),
    ownTask: useAppSelector(selectCurrentTask),
  };
}
