import { sosClearanceSchema, sosInputSchema, sosSchema } from '@domain/sos';
import { sosSharingSchema } from '@domain/sosTasks';
import { taskSchema } from '@domain/tasks';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { pushSos } from './pushes';
import { addJoiningRecipient } from './recipients';
import { eraseSosOnAccountDeletion, sosRetentionJob } from './retention';
import { acknowledgeSos, clearSos, raiseSos } from './sos';
import { endSosTasksOnClear, shareSosPosition } from './sosTasks';

export const sosCollection: Collection<'sos'> = {
  name: 'sos',
  audience: { kind: 'members', column: 'recipient_ids' },
  jsonColumns: ['operation_ids', 'recipient_ids'],
  snapshot: { condition: 'cleared_at IS NULL', recentCount: 20 },
  sortColumn: 'raised_at',
};

export const sosFeature: Feature = {
  changeHandlers: [addJoiningRecipient, endSosTasksOnClear, eraseSosOnAccountDeletion, pushSos],
  jobs: [sosRetentionJob],
  routes: [
    defineListRoute('sos', { path: '/sos', filterColumns: ['member_id'] }),
    defineGetRoute('sos', '/sos/:id'),
    defineRoute({
      method: 'post',
      path: '/sos',
      summary: 'Raise an SOS',
      access: 'field',
      rateLimit: 'sosRequests',
      body: sosInputSchema,
      replies: { 200: sosSchema, 201: sosSchema },
      handle: ({ body, runWrite }) =>
        runWrite((context) => raiseSos(context, { ...body, memberId: context.caller.id })),
    }),
    defineRoute({
      method: 'post',
      path: '/sos/:id/acknowledge',
      summary: 'Tell the sender that a dispatcher has seen their SOS',
      access: 'dispatcher',
      rateLimit: 'sosRequests',
      replies: { 200: sosSchema },
      handle: ({ id, runWrite }) => runWrite((context) => acknowledgeSos(context, id)),
    }),
    defineRoute({
      method: 'post',
      path: '/sos/:id/clear',
      summary: 'Clear an SOS as a dispatcher, or withdraw your own',
      access: 'field',
      rateLimit: 'sosRequests',
      body: sosClearanceSchema,
      replies: { 200: sosSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => clearSos(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/sos/:id/share',
      summary: 'Turn sharing on and accept a task that lasts until your SOS is cleared',
      access: 'field',
      rateLimit: 'sosRequests',
      body: sosSharingSchema,
      replies: { 200: taskSchema, 201: taskSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => shareSosPosition(context, id, body)),
    }),
  ],
};
