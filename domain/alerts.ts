import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  type Author,
  type SyncedRow,
  type Timestamp,
} from './fields';

export const ALERT_LEVELS = ['info', 'warning', 'critical'] as const;
export const MAX_ALERT_LENGTH = 2000;

export type AlertLevel = (typeof ALERT_LEVELS)[number];

export interface Alert extends SyncedRow {
  body: string;
  /** The members of this channel may read the alert. */
  channel_id: string;
  level: AlertLevel;
  sent_at: Timestamp;
  sent_by: string;
  team_id: null | string;
}

/** One row for each member whom the alert addressed when it was sent, except its sender. */
export interface AlertReceipt extends SyncedRow {
  acknowledged_at: null | Timestamp;
  alert_id: string;
  member_id: string;
}

export const alertInputSchema = z.object({
  body: createTextSchema(1, MAX_ALERT_LENGTH),
  id: idSchema,
  level: z.enum(ALERT_LEVELS),
  team_id: idSchema.nullish(),
});
export type AlertInput = z.output<typeof alertInputSchema>;

export const alertAcknowledgementSchema = z.object({ at: timestampSchema.optional() });
export type AlertAcknowledgement = z.output<typeof alertAcknowledgementSchema>;

export function buildAlert(input: AlertInput, author: Author, sentAt: Timestamp): Alert {
  return {
    body: input.body,
    // A channel has the id of its team or organization.
    channel_id: input.team_id ?? author.org_id,
    id: input.id,
    level: input.level,
    org_id: author.org_id,
    sent_at: sentAt,
    sent_by: author.id,
    seq: UNSYNCED_SEQ,
    team_id: input.team_id ?? null,
  };
}
