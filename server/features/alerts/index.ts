import { alertAcknowledgementSchema, alertInputSchema } from '@domain/alerts';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { acknowledgeAlert, sendAlert } from './alerts';

const UNACKNOWLEDGED_CONDITION = 'member_id = acting_member_id() AND acknowledged_at IS NULL';

export const alertsCollection: Collection<'alerts'> = {
  name: 'alerts',
  audience: { kind: 'channel', column: 'channel_id' },
  snapshot: {
    condition: `id IN (SELECT alert_id FROM alert_receipts WHERE ${UNACKNOWLEDGED_CONDITION})`,
    recentCount: 50,
  },
  sortColumn: 'sent_at',
};

export const alertReceiptsCollection: Collection<'alert_receipts'> = {
  name: 'alert_receipts',
  audience: { kind: 'owner', column: 'member_id' },
  snapshot: { condition: UNACKNOWLEDGED_CONDITION, recentCount: 0 },
  sortColumn: 'seq',
};

export const alertsFeature: Feature = {
  routes: [
    defineListRoute('alerts', { path: '/alerts' }),
    defineGetRoute('alerts', '/alerts/:id'),
    defineRoute({
      method: 'post',
      path: '/alerts',
      summary: 'Send an alert to the organization or a team',
      access: 'dispatcher',
      body: alertInputSchema,
      handle: ({ body, runWrite }) => runWrite((context) => sendAlert(context, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/alerts/:id/acknowledge',
      summary: 'Confirm that you have read an alert addressed to you',
      access: 'field',
      body: alertAcknowledgementSchema,
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => acknowledgeAlert(context, id, body)),
    }),
  ],
};
