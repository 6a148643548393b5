import {
  buildBackupRequest,
  createCancellationPatch,
  type BackupRequestInput,
} from '@domain/backupRequests';

import { postBackupCancellation, postBackupRequest } from '../services/backupRequests';
import type { WriteDefinition } from './writeDefinition';

export const requestBackup: WriteDefinition<BackupRequestInput> = {
  priority: 'urgent',
  listChangedIds: ({ id }) => [id],
  listReferencedIds: ({ fix, task_id }) => [task_id, fix?.engagement_id],
  hasCreatedRow: (rows, { id }) => id in rows.backup_requests,
  sendWrite: async (api, input) => ({ backup_requests: [await postBackupRequest(api, input)] }),
  applyOverlay: (rows, input, { queuedAt }) => {
    const task = rows.tasks[input.task_id];
    if (task) {
      rows.backup_requests[input.id] ??= buildBackupRequest(input, task, queuedAt);
    }
  },
};

export const cancelBackupRequest: WriteDefinition<{ id: string }> = {
  priority: 'urgent',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id }) => ({ backup_requests: [await postBackupCancellation(api, id)] }),
  applyOverlay: (rows, { id }, { author, queuedAt }) => {
    const request = rows.backup_requests[id];
    if (request && request.status !== 'cancelled') {
      Object.assign(request, createCancellationPatch(author.id, queuedAt));
    }
  },
};
