import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  pageQuerySchema,
  syncedRowSchema,
  timestampSchema,
  utcTimestampSchema,
} from './fields';

export const MAX_MESSAGE_LENGTH = 2000;

export const channelSchema = syncedRowSchema
  .extend({
    closed_at: nullableTimestampSchema.describe(
      'When its operation closed. It still accepts messages, so that a queued one is not lost.',
    ),
    created_at: utcTimestampSchema,
    deleted_at: nullableTimestampSchema,
    kind: z.enum(['org', 'team', 'operation']),
    name: z.string(),
    ref_id: nullableIdSchema.describe(
      "The team or operation. Null for the organization's channel.",
    ),
    revision: z.int().describe('Incremented to replicate the channel to devices that may lack it.'),
  })
  .meta({
    id: 'Channel',
    description: 'Has the same `id` as the organization, team or operation that it belongs to.',
  });
export type Channel = z.output<typeof channelSchema>;

export const messageSchema = syncedRowSchema
  .extend({
    body: z.string(),
    channel_id: idSchema,
    client_created_at: utcTimestampSchema.describe('When the sender wrote it.'),
    ordinal: z
      .int()
      .describe('1, 2, 3… within the channel, in order of arrival, so a gap is a missing message.'),
    sender_id: idSchema,
    sent_at: utcTimestampSchema.describe('When the server stored it.'),
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;

export const readMarkerSchema = syncedRowSchema
  .extend({ channel_id: idSchema, member_id: idSchema, ordinal: z.int() })
  .meta({
    id: 'ReadMarker',
    description: 'The member has read the channel up to and including the message with `ordinal`.',
  });
export type ReadMarker = z.output<typeof readMarkerSchema>;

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
