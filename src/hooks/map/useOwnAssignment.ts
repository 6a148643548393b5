import type { Task } from '@domain/tasks';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectAcceptedEngagements, selectCurrentTask } from '@/store/selectors/sharing';

export function useOwnAssignment(): { isEngaged: boolean; ownTask: Task | undefined } {
  return {
    isEngaged: useStoreSelector((state) => selectAcceptedEngagements(state).length > 0),
    ownTask: useStoreSelector(selectCurrentTask),
  };
}
