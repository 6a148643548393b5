import type { Operation, OperationInput, OperationPatch, Recipients } from '@domain/operations';

import type { Runtime } from '../createRuntime';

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

export function closeOperation({ sessions }: Runtime, { id, title }: Operation): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('closeOperation', { id }, title);
}
