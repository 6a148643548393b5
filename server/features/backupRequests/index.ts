import { backupRequestInputSchema, backupRequestSchema } from '@domain/backupRequests';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { defineAccountErasure, definePositionRetentionJob } from '../fixes/copiedPositions';
import { recountLinkedTasks } from './linkedTasks';
import { cancelBackupRequest, cancelRequestsOnOperationClose, requestBackup } from './requests';

export const backupRequestsCollection: Collection<'backup_requests'> = {
  name: 'backup_requests',
  audience: { kind: 'member', column: 'requester_id' },
  snapshot: { condition: "status = 'open'", recentCount: 100 },
  sortColumn: 'created_at',
};

export const backupRequestsFeature: Feature = {
  changeHandlers: [
    cancelRequestsOnOperationClose,
    defineAccountErasure('backup_requests'),
    recountLinkedTasks,
  ],
  jobs: [definePositionRetentionJob('backup_requests')],
  routes: [
    defineListRoute('backup_requests', {
      path: '/backup-requests',
      filterColumns: ['status', 'task_id'],
    }),
    defineGetRoute('backup_requests', '/backup-requests/:id'),
    defineRoute({
      method: 'post',
      path: '/backup-requests',
      summary: 'Request backup for a task that you have accepted',
      access: 'field',
      body: backupRequestInputSchema,
      replies: { 200: backupRequestSchema, 201: backupRequestSchema },
      handle: ({ body, runWrite }) => runWrite((context) => requestBackup(context, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/backup-requests/:id/cancel',
      summary: 'Cancel a backup request, as its requester or a dispatcher',
      access: 'field',
      replies: { 200: backupRequestSchema },
      handle: ({ id, runWrite }) => runWrite((context) => cancelBackupRequest(context, id)),
    }),
  ],
};
