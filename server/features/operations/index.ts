import {
  operationInputSchema,
  operationPatchSchema,
  operationSchema,
  recipientsSchema,
} from '@domain/operations';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { addRecipients, closeOperation, openOperation, updateOperation } from './operations';

export const operationsCollection: Collection<'operations'> = {
  name: 'operations',
  audience: { kind: 'organization' },
  snapshot: { condition: "status = 'open'", recentCount: 100 },
  sortColumn: 'opened_at',
};

export const operationsFeature: Feature = {
  routes: [
    defineListRoute('operations', { path: '/operations', filterColumns: ['status'] }),
    defineGetRoute('operations', '/operations/:id'),
    defineRoute({
      method: 'post',
      path: '/operations',
      summary: 'Open an operation and offer it to teams and members',
      access: 'dispatcher',
      body: operationInputSchema,
      replies: { 200: operationSchema, 201: operationSchema },
      handle: ({ body, runWrite }) =>
        runWrite((context) => openOperation(context, body), { isBulk: true }),
    }),
    defineRoute({
      method: 'patch',
      path: '/operations/:id',
      summary: "Change an open operation's details",
      access: 'dispatcher',
      body: operationPatchSchema,
      replies: { 200: operationSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => updateOperation(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/operations/:id/recipients',
      summary: 'Offer an open operation to more teams and members',
      access: 'dispatcher',
      body: recipientsSchema,
      replies: { 200: operationSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => addRecipients(context, id, body), { isBulk: true }),
    }),
    defineRoute({
      method: 'post',
      path: '/operations/:id/close',
      summary: 'Close an operation, cancelling its unfinished tasks and ending its engagements',
      access: 'dispatcher',
      replies: { 200: operationSchema },
      handle: ({ id, runWrite }) =>
        runWrite((context) => closeOperation(context, id), { isBulk: true }),
    }),
  ],
};
