import type { BackupRequest } from '@domain/backupRequests';
import { getTarget } from '@domain/geo';
import type { Suggestion } from '@domain/suggestions';
import type { Task } from '@domain/tasks';

import { useSuggestions } from '../dispatch/useSuggestions';
import { useRows } from '../rows/useRows';

/** Skips the requester, anyone already asked for this request, and anyone with an unanswered task. */
export function useNearestBackup(
  request: BackupRequest,
  requestingTask: Task,
): Suggestion | undefined {
  const { suggestions } = useSuggestions(getTarget(requestingTask));
  const assigneeIds = useRows('tasks')
    .filter((task) => task.backup_request_id === request.id || task.status === 'offered')
    .map((task) => task.assignee_id);
  const skippedIds = new Set([request.requester_id, ...assigneeIds]);
  return suggestions?.find(({ from, member_id }) => from !== null && !skippedIds.has(member_id));
}
