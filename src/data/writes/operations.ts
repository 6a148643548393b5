import { createCancellationPatch } from '@domain/backupRequests';
import { UNSYNCED_SEQ } from '@domain/fields';
import type { OperationInput, OperationPatch, Recipients } from '@domain/operations';

import {
  patchOperation,
  postOperation,
  postOperationClose,
  postRecipients,
} from '../services/operations';
import { overlayEndedEngagements } from './endingOverlay';
import { listEngagementRowIds, type EngagementReference } from './engagementReference';
import type { WriteDefinition } from './writeDefinition';

export const openOperation: WriteDefinition<OperationInput> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { id }) => id in rows.operations,
  sendWrite: async (api, input) => ({ operations: [await postOperation(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.operations[input.id] ??= {
      ...input,
      address: input.address ?? null,
      closed_at: null,
      opened_at: queuedAt,
      opened_by: author.id,
      org_id: author.org_id,
      seq: UNSYNCED_SEQ,
      status: 'open',
    };
  },
};

export const updateOperation: WriteDefinition<{ id: string; patch: OperationPatch }> = {
  priority: 'urgent',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id, patch }) => ({ operations: [await patchOperation(api, id, patch)] }),
  applyOverlay: (rows, { id, patch }) => {
    Object.assign(rows.operations[id] ?? {}, patch);
  },
};

export const addRecipients: WriteDefinition<{ id: string; recipients: Recipients }> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id, recipients }) => ({
    operations: [await postRecipients(api, id, recipients)],
  }),
};

/** Lists the operation's open engagements and all its tasks, so that their earlier writes go first. */
export const closeOperation: WriteDefinition<{
  engagements: EngagementReference[];
  id: string;
  taskIds: string[];
}> = {
  priority: 'urgent',
  hasSideEffects: true,
  withdrawsConsent: () => true,
  listChangedIds: ({ engagements, id }) => [id, ...engagements.flatMap(listEngagementRowIds)],
  listReferencedIds: ({ taskIds }) => taskIds,
  sendWrite: async (api, { id }) => ({ operations: [await postOperationClose(api, id)] }),
  applyOverlay: (rows, { id }, { author, queuedAt }) => {
    const operation = rows.operations[id];
    if (operation?.status === 'open') {
      Object.assign(operation, { closed_at: queuedAt, status: 'closed' });
      const engagements = Object.values(rows.engagements).filter(
        ({ operation_id }) => operation_id === id,
      );
      overlayEndedEngagements(rows, engagements, 'operation_closed', queuedAt);
      for (const request of Object.values(rows.backup_requests)) {
        if (request.operation_id === id && request.status === 'open') {
          Object.assign(request, createCancellationPatch(author.id, queuedAt));
        }
      }
    }
  },
};
