import { deviceReportResultSchema, deviceReportSchema } from '@domain/contact';
import { createPageSchema } from '@domain/fields';
import { unitSchema } from '@domain/units';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { Collection } from '@server/core/collection';
import { selectRows } from '@server/core/rowReads';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { recordContact } from './contact';
import { lostContactJob, pushLostContact } from './lostContact';
import { refreshUnit } from './refreshUnit';

export const unitsCollection: Collection<'units'> = {
  name: 'units',
  audience: { kind: 'organization' },
  booleanColumns: ['eta_approx', 'sharing_enabled'],
  jsonColumns: ['device_report', 'operation_ids'],
  snapshot: { condition: 'deleted_at IS NULL', recentCount: 0 },
  sortColumn: 'unit_number',
};

export const unitsFeature: Feature = {
  changeHandlers: [
    defineChangeHandler('engagements', (context, { row }) => {
      refreshUnit(context, row.member_id);
    }),
    defineChangeHandler('members', (context, { row }) => {
      refreshUnit(context, row.id);
    }),
    defineChangeHandler('tasks', (context, { row }) => {
      refreshUnit(context, row.assignee_id);
    }),
    pushLostContact,
  ],
  jobs: [lostContactJob],
  routes: [
    defineRoute({
      method: 'put',
      path: '/device-report',
      summary:
        "Report your device's GPS, permission and battery state. Stored only while you are sharing",
      access: 'field',
      body: deviceReportSchema,
      replies: { 200: deviceReportResultSchema },
      handle: ({ body, runWrite }) =>
        runWrite((context) => ({ is_stored: recordContact(context, body) })),
    }),
    defineRoute({
      method: 'get',
      path: '/units',
      summary: 'List every member with an accepted engagement, with their latest position',
      access: 'field',
      replies: { 200: createPageSchema(unitSchema) },
      handle: ({ runRead }) =>
        runRead((context) => ({
          items: selectRows(context, 'units', 'WHERE deleted_at IS NULL'),
          next: null,
        })),
    }),
  ],
};
