import { coordinatesSchema } from '@domain/geo';
import { reportInputSchema, reportSchema } from '@domain/reports';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { defineAccountErasure, definePositionRetentionJob } from '../fixes/copiedPositions';
import { createReport, moveReportPin } from './reports';

export const reportsCollection: Collection<'reports'> = {
  name: 'reports',
  audience: { kind: 'organization' },
  jsonColumns: ['photo_paths'],
  snapshot: {
    condition: "operation_id IN (SELECT id FROM operations WHERE status = 'open')",
    recentCount: 50,
  },
  sortColumn: 'created_at',
};

export const reportsFeature: Feature = {
  changeHandlers: [defineAccountErasure('reports')],
  jobs: [definePositionRetentionJob('reports')],
  routes: [
    defineListRoute('reports', { path: '/reports', filterColumns: ['operation_id'] }),
    defineGetRoute('reports', '/reports/:id'),
    defineRoute({
      method: 'post',
      path: '/reports',
      summary: 'File a report, with photos that you have uploaded',
      access: 'field',
      body: reportInputSchema,
      replies: { 200: reportSchema, 201: reportSchema },
      handle: ({ body, runWrite }) => runWrite((context) => createReport(context, body)),
    }),
    defineRoute({
      method: 'patch',
      path: '/reports/:id',
      summary: 'Move the pin of your own report',
      access: 'field',
      body: coordinatesSchema,
      replies: { 200: reportSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => moveReportPin(context, id, body)),
    }),
  ],
};
