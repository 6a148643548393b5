import type { Sos } from '@domain/sos';
import { buildSosEngagement, buildSosTask, type SosSharing } from '@domain/sosTasks';
import type { Task } from '@domain/tasks';
import { clampTimestamp } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext, WriteContext } from '@server/core/context';
import { findRow, getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, type Created } from '@server/core/rowWrites';
import { getVisibleRow } from '@server/core/visibleRows';

import { endEngagements, listOpenEngagements } from '../engagements/endings';
import { updateProfile } from '../members/profile';
import { listOpenSos } from './sos';

/** Does nothing while the sender has any open SOS. */
function endSosTasks(context: WriteContext, { cleared_at, member_id }: Sos): void {
  if (cleared_at === null || listOpenSos(context, member_id).length > 0) {
    return;
  }
  const engagements = listOpenEngagements(context, 'member_id', member_id).filter(
    ({ task_id }) => task_id !== null && getRow(context, 'tasks', task_id).sos_id !== null,
  );
  endEngagements(context, engagements, 'task_completed', cleared_at);
}

export const endSosTasksOnClear = defineChangeHandler('sos', (context, { row }) => {
  endSosTasks(context, row);
});

export function shareSosPosition(
  context: MemberWriteContext,
  sosId: string,
  { at = context.now, device_id, engagement_id, task_id }: SosSharing,
): Created<Task> | Task {
  const sos = getVisibleRow(context, 'sos', sosId);
  if (sos.member_id !== context.caller.id) {
    throw new ApiError('forbidden', `SOS ${sosId} belongs to another member`);
  }
  return createRowOnce(context, 'tasks', { authorColumn: 'created_by', id: task_id }, () => {
    if (findRow(context, 'engagements', engagement_id)) {
      const message = `id ${engagement_id} is already used in engagements`;
      throw new ApiError('id_taken', message, 'engagement_id');
    }
    const acceptedAt = clampTimestamp(at, sos.raised_at, context.now);
    updateProfile(context, { at, sharing_device_id: device_id, sharing_enabled: true });
    const task = insertRow(context, 'tasks', buildSosTask(sos, task_id, acceptedAt));
    insertRow(context, 'engagements', buildSosEngagement(task, engagement_id));
    // The SOS may have been cleared while this write was in the Outbox.
    endSosTasks(context, sos);
    return getRow(context, 'tasks', task_id);
  });
}
