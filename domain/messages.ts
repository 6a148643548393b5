import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type SyncedRow,
  type Timestamp,
} from './fields';

export const MAX_MESSAGE_LENGTH = 2000;

/** A channel has the same `id` as the organization, team or operation that it belongs to. */
export interface Channel extends SyncedRow {
  /** When its operation closed. It still accepts messages, so that a queued one is not lost. */
  closed_at: null | Timestamp;
  created_at: Timestamp;
  deleted_at: null | Timestamp;
  kind: 'operation' | 'org' | 'team';
  name: string;
  /** The team or operation. Null for the organization's channel. */
  ref_id: null | string;
  /** Incremented to replicate the channel to devices that may lack it. */
  revision: number;
}

export interface Message extends SyncedRow {
  body: string;
  channel_id: string;
  /** When the sender wrote it. */
  client_created_at: Timestamp;
  /** 1, 2, 3… within the channel, in order of arrival, so a device can detect missing messages. */
  ordinal: number;
  sender_id: string;
  /** When the server stored it. */
  sent_at: Timestamp;
}

/** The member has read the channel up to and including the message with `ordinal`. */
export interface ReadMarker extends SyncedRow {
  channel_id: string;
  member_id: string;
  ordinal: number;
}

export const messageBodySchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

export const messageInputSchema = z.object({
  body: messageBodySchema,
  channel_id: idSchema,
  client_created_at: timestampSchema,
  id: idSchema,
});
export type MessageInput = z.output<typeof messageInputSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  before_ordinal: z.coerce.number().int().min(1).optional(),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const readMarkerInputSchema = z.object({ message_id: idSchema });
