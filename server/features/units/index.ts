import type { Page } from '@domain/fields';
import type { Unit } from '@domain/units';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { Collection } from '@server/core/collection';
import { selectRows } from '@server/core/rowReads';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { refreshUnit } from './refreshUnit';

export const unitsCollection: Collection<'units'> = {
  name: 'units',
  audience: { kind: 'organization' },
  booleanColumns: ['eta_approx', 'sharing_enabled'],
  jsonColumns: ['operation_ids'],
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
  ],
  routes: [
    defineRoute({
      method: 'get',
      path: '/units',
      summary: 'List every member with an accepted engagement, with their latest position',
      access: 'field',
      handle: ({ runRead }) =>
        runRead((context): Page<Unit> => ({
          items: selectRows(context, 'units', 'WHERE deleted_at IS NULL'),
          next: null,
        })),
    }),
  ],
};
