import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  utcTimestampSchema,
  type Author,
  type Timestamp,
} from './fields';
import type { Operation } from './operations';
import { HOUR_MS } from './time';

export const ALERT_LEVELS = ['info', 'warning', 'critical'] as const;
export const MAX_ALERT_LENGTH = 2000;
/** How long a critical alert that someone has not acknowledged is raised to dispatchers. */
export const UNCONFIRMED_ALERT_TTL_MS = HOUR_MS;

export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const alertSchema = syncedRowSchema
  .extend({
    body: z.string(),
    channel_id: idSchema.describe('The members of this channel may read the alert.'),
    level: z.enum(ALERT_LEVELS),
    operation_id: nullableIdSchema.describe(
      'Set for an evacuation order only, as is `operation_title`.',
    ),
    operation_title: z.string().nullable(),
    sent_at: utcTimestampSchema,
    sent_by: idSchema,
    team_id: nullableIdSchema,
  })
  .meta({ id: 'Alert' });
export type Alert = z.output<typeof alertSchema>;

export const alertReceiptSchema = syncedRowSchema
  .extend({ acknowledged_at: nullableTimestampSchema, alert_id: idSchema, member_id: idSchema })
  .meta({
    id: 'AlertReceipt',
    description: 'One row for each member whom the alert addressed when it was sent.',
  });
export type AlertReceipt = z.output<typeof alertReceiptSchema>;

export const alertTallySchema = syncedRowSchema
  .extend({ acknowledged_count: z.int(), recipient_count: z.int(), sent_by: idSchema })
  .meta({
    id: 'AlertTally',
    description: 'Has the `id` of its alert. Dispatchers sync this row instead of every receipt.',
  });
export type AlertTally = z.output<typeof alertTallySchema>;

export interface EvacuationOrder {
  /** In the sender's language. The app shows each reader their own. */
  body: string;
  id: string;
  operation: Pick<Operation, 'id' | 'title'>;
}

export const alertInputSchema = z.object({
  body: createTextSchema(1, MAX_ALERT_LENGTH),
  id: idSchema,
  level: z.enum(ALERT_LEVELS),
  team_id: idSchema.nullish(),
});
export type AlertInput = z.output<typeof alertInputSchema>;

export const evacuationInputSchema = z.object({ id: idSchema });

export const alertAcknowledgementSchema = z.object({ at: timestampSchema.optional() });
export type AlertAcknowledgement = z.output<typeof alertAcknowledgementSchema>;

export function buildAlert(input: AlertInput, author: Author, sentAt: Timestamp): Alert {
  return {
    body: input.body,
    // A channel has the id of its team or organization.
    channel_id: input.team_id ?? author.org_id,
    id: input.id,
    level: input.level,
    operation_id: null,
    operation_title: null,
    org_id: author.org_id,
    sent_at: sentAt,
    sent_by: author.id,
    seq: UNSYNCED_SEQ,
    team_id: input.team_id ?? null,
  };
}

export function buildEvacuation(
  { body, id, operation }: EvacuationOrder,
  author: Author,
  sentAt: Timestamp,
): Alert {
  return {
    ...buildAlert({ body, id, level: 'critical' }, author, sentAt),
    channel_id: operation.id,
    operation_id: operation.id,
    operation_title: operation.title,
  };
}

export function isEvacuation({ operation_id }: Alert): boolean {
  return operation_id !== null;
}
