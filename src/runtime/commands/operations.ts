import { isOpenEngagement } from '@domain/engagements';
import type { Operation, OperationInput, OperationPatch, Recipients } from '@domain/operations';
import { toEngagementReference } from '@/data/writes/engagementReference';
import { selectRows } from '@/store/selectors/rows';

import type { Runtime } from '../types';

export function openOperation({ sessions }: Runtime, input: OperationInput): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('openOperation', input, input.title);
}

export function updateOperation(
  { sessions }: Runtime,
  { id, title }: Operation,
  patch: OperationPatch,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('updateOperation', { id, patch }, title);
}

export function addRecipients(
  { sessions }: Runtime,
  { id, title }: Operation,
  recipients: Recipients,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('addRecipients', { id, recipients }, title);
}

export function closeOperation(
  { sessions, store }: Runtime,
  { id, title }: Operation,
): Promise<void> {
  const state = store.getState();
  const engagements = selectRows(state, 'engagements')
    .filter((engagement) => engagement.operation_id === id && isOpenEngagement(engagement))
    .map(toEngagementReference);
  const taskIds = selectRows(state, 'tasks')
    .filter((task) => task.operation_id === id)
    .map((task) => task.id);
  return sessions
    .getSession()
    .outbox.enqueueWrite('closeOperation', { engagements, id, taskIds }, title);
}
