import { taskRouteSchema } from '@domain/eta';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { selectRows } from '@server/core/rowReads';
import { getVisibleRow } from '@server/core/visibleRows';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { startEtaListeners } from './listeners';
import { clearEstimate, getTaskRoute, hasLostPosition, isSameTrip } from './storedEstimates';

export const etaFeature: Feature = {
  // A route begins at the member's position, so it is deleted in the same transaction.
  changeHandlers: [
    defineChangeHandler('units', (context, change) => {
      if (!hasLostPosition(change)) {
        return;
      }
      const tasks = selectRows(
        context,
        'tasks',
        'WHERE assignee_id = ? AND finished_at IS NULL',
        change.row.member_id,
      );
      for (const task of tasks) {
        clearEstimate(context, task.id);
      }
    }),
    defineChangeHandler('tasks', (context, { previous, row }) => {
      if (previous && row.eta_updated_at !== null && !isSameTrip(previous, row)) {
        clearEstimate(context, row.id);
      }
    }),
  ],
  routes: [
    defineRoute({
      method: 'get',
      path: '/tasks/:id/route',
      summary: "Get the road geometry of a task's ETA; the path is empty if there is none",
      access: 'field',
      replies: { 200: taskRouteSchema },
      handle: ({ id, runRead }) =>
        runRead((context) => getTaskRoute(context, getVisibleRow(context, 'tasks', id).id)),
    }),
  ],
  startListeners: startEtaListeners,
};
