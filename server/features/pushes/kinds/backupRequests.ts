import { listDispatcherRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../sendPush';

/** A request that reopens rings again. */
export const pushBackupRequest = defineChangeHandler(
  'backup_requests',
  (context, { previous, row }) => {
    const topic = `backup:${row.id}`;
    if (row.status !== 'open') {
      withdrawPush(context, topic);
    } else if (previous?.status !== 'open') {
      const name = getRow(context, 'members', row.requester_id).full_name;
      const { title } = getRow(context, 'tasks', row.task_id);
      sendPush(context, {
        category: 'dispatch',
        formatText: (t) => ({
          body: t('pushes.backup.body', { missingCount: row.count - row.assigned_count, title }),
          title: t('pushes.backup.title', { name }),
        }),
        isUrgent: true,
        recipientRooms: listDispatcherRooms(row.org_id),
        target: { screen: 'NeedsYou' },
        topic,
      });
    }
  },
);
