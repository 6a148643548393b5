import { CONTACT_TIMEOUT_MS, DEVICE_REPORT_INTERVAL_MS } from '@domain/contact';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@domain/time';
import { listDispatcherRooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';

import { sendPush, withdrawPush } from '../pushes/sendPush';

/** No device can reach a server that is down, so after a start each gets time to reconnect and report. */
const STARTUP_GRACE_MS = 1.5 * DEVICE_REPORT_INTERVAL_MS;
const BATCH_SIZE = 50;

function listOverdueUnitIds({ db, now }: ReadContext): string[] {
  return db.queryColumn<string>(
    `SELECT id FROM units
     WHERE contact_lost_at IS NULL AND coalesce(contact_at, sharing_started_at) <= ?
     LIMIT ${BATCH_SIZE}`,
    toTimestamp(Date.parse(now) - CONTACT_TIMEOUT_MS),
  );
}

export const lostContactJob: Job = {
  name: 'flag-lost-contact',
  intervalMs: 10 * SECOND_MS,
  run: async (services, orgId) => {
    if (services.clock.now() - services.startedAtMs < STARTUP_GRACE_MS) {
      return;
    }
    // One transaction per batch, so that requests are served in between.
    while (readAsSystem(services, orgId, listOverdueUnitIds).length > 0) {
      await writeAsSystem(services, orgId, (context) => {
        for (const id of listOverdueUnitIds(context)) {
          updateRow(context, 'units', id, { contact_lost_at: context.now });
        }
      });
    }
  },
};

export const pushLostContact = defineChangeHandler('units', (context, { previous, row }) => {
  if (row.contact_lost_at === (previous?.contact_lost_at ?? null)) {
    return;
  }
  const topic = `lost-contact:${row.id}`;
  if (row.contact_lost_at === null) {
    withdrawPush(context, topic);
    return;
  }
  const name = getRow(context, 'members', row.member_id).full_name;
  sendPush(context, {
    category: 'dispatch',
    formatText: (t) => ({
      body: t('contact.lostBody', { minuteCount: CONTACT_TIMEOUT_MS / MINUTE_MS }),
      title: t('contact.lostTitle', { name }),
    }),
    isUrgent: true,
    recipientRooms: listDispatcherRooms(row.org_id),
    target: { screen: 'NeedsYou' },
    topic,
  });
});
