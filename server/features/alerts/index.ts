import {
  alertAcknowledgementSchema,
  alertInputSchema,
  alertReceiptSchema,
  alertSchema,
  evacuationInputSchema,
} from '@domain/alerts';
import { createPageSchema, pageQuerySchema } from '@domain/fields';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { orderEvacuation, sendAlert } from './alerts';
import { acknowledgeAlert, listReceipts } from './receipts';

const UNACKNOWLEDGED_CONDITION = `member_id = acting_member_id() AND acknowledged_at IS NULL
  AND alert_id IN (SELECT id FROM alert_tallies WHERE acknowledged_count < recipient_count)`;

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

export const alertTalliesCollection: Collection<'alert_tallies'> = {
  name: 'alert_tallies',
  audience: { kind: 'member', column: 'sent_by' },
  snapshot: { condition: 'FALSE', recentCount: 50 },
  sortColumn: 'seq',
};

export const alertsFeature: Feature = {
  routes: [
    defineListRoute('alerts', { path: '/alerts' }),
    defineGetRoute('alerts', '/alerts/:id'),
    defineGetRoute('alert_tallies', '/alert-tallies/:id'),
    defineRoute({
      method: 'get',
      path: '/alerts/:id/receipts',
      summary: "List an alert's recipients, those who have not confirmed it first",
      access: 'dispatcher',
      query: pageQuerySchema,
      replies: { 200: createPageSchema(alertReceiptSchema) },
      handle: ({ id, query, runRead }) => runRead((context) => listReceipts(context, id, query)),
    }),
    defineRoute({
      method: 'post',
      path: '/operations/:id/evacuate',
      summary: "Send an evacuation order to an operation's participants and start a roll call",
      access: 'dispatcher',
      body: evacuationInputSchema,
      replies: { 200: alertSchema, 201: alertSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => orderEvacuation(context, id, body.id)),
    }),
    defineRoute({
      method: 'post',
      path: '/alerts',
      summary: 'Send an alert to the organization or a team',
      access: 'dispatcher',
      body: alertInputSchema,
      replies: { 200: alertSchema, 201: alertSchema },
      handle: ({ body, runWrite }) => runWrite((context) => sendAlert(context, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/alerts/:id/acknowledge',
      summary: 'Confirm that you have read an alert addressed to you',
      access: 'field',
      body: alertAcknowledgementSchema,
      replies: { 200: alertReceiptSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => acknowledgeAlert(context, id, body)),
    }),
  ],
};
