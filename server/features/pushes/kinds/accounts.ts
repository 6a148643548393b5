import { rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';

import { sendPush, withdrawPush } from '../sendPush';

export const pushAccountStatus = defineChangeHandler('members', (context, { previous, row }) => {
  const { id, status } = row;
  if (previous === null || previous.status === status) {
    return;
  }
  const topic = `account:${id}`;
  if (status !== 'active' && status !== 'suspended') {
    withdrawPush(context, topic);
    return;
  }
  sendPush(context, {
    category: 'account',
    formatText: (t) => ({
      body: t(`pushes.account.${status}.body`),
      title: t(`pushes.account.${status}.title`),
    }),
    // A suspension cancels the tasks of a member who may be en route.
    isMandatory: status === 'suspended',
    isUrgent: status === 'suspended',
    recipientRooms: [rooms.forMember(id)],
    target: null,
    topic,
  });
});

export const withdrawPushesNamingDeletedMember = defineChangeHandler(
  'members',
  (context, { row }) => {
    if (!row.deleted_at) {
      return;
    }
    // These two categories name their author, who is the excluded member.
    const topics = context.db.queryColumn<string>(
      `SELECT DISTINCT topic FROM pushes
     WHERE content_json IS NOT NULL AND excluded_member_id = ?
         AND content_json ->> '$.en.category' IN ('dispatch', 'message')`,
      row.id,
    );
    for (const topic of topics) {
      withdrawPush(context, topic);
    }
  },
);
