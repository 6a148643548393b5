import { DateTime } from 'luxon';

import { listDispatcherRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import { getRow } from '@server/core/rowReads';

import { sendPush, withdrawPush } from '../pushes/sendPush';

function getEntryTopic(entryId: string): string {
  return `hazard:${entryId}`;
}

/** When late fixes move `entered_at` back, a push that is not urgent replaces the first. */
export const pushHazardEntry = defineChangeHandler(
  'hazard_entries',
  (context, { previous, row }) => {
    if (row.acknowledged_at !== null) {
      withdrawPush(context, getEntryTopic(row.id));
      return;
    }
    if (previous?.entered_at === row.entered_at) {
      return;
    }
    const name = getRow(context, 'members', row.member_id).full_name;
    const { label } = getRow(context, 'features', row.feature_id);
    const { time_zone } = getRow(context, 'organizations', row.org_id);
    const time = DateTime.fromISO(row.entered_at, { zone: time_zone }).toFormat('HH:mm ZZZZ');
    sendPush(context, {
      category: 'dispatch',
      formatText: (t) => ({
        body: t(row.ended_at === null ? 'hazards.entry.body' : 'hazards.entry.endedBody', {
          label,
          time,
        }),
        title: t('hazards.entry.title', { name }),
      }),
      isUrgent: previous === null && row.ended_at === null,
      recipientRooms: listDispatcherRooms(row.org_id),
      target: { screen: 'NeedsYou' },
      topic: getEntryTopic(row.id),
    });
  },
);
