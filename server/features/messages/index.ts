import { createPageSchema } from '@domain/fields';
import {
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
  readMarkerInputSchema,
  readMarkerSchema,
} from '@domain/messages';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { CHANNEL_CHANGE_HANDLERS } from './channels';
import { listMessages, sendMessage } from './messages';
import { advanceReadMarker } from './readMarkers';
import { startSendListener } from './sendListener';

export const channelsCollection: Collection<'channels'> = {
  name: 'channels',
  audience: { kind: 'channel', column: 'id' },
  snapshot: { condition: 'closed_at IS NULL AND deleted_at IS NULL', recentCount: 50 },
  sortColumn: 'created_at',
};

export const messagesCollection: Collection<'messages'> = {
  name: 'messages',
  audience: { kind: 'channel', column: 'channel_id' },
  getRowCountPerChannel: ({ closed_at }) => (closed_at === null ? 20 : 1),
  snapshot: { condition: 'FALSE', recentCount: 0 },
  sortColumn: 'ordinal',
};

export const readMarkersCollection: Collection<'read_markers'> = {
  name: 'read_markers',
  audience: { kind: 'owner', column: 'member_id' },
  getRowCountPerChannel: () => 1,
  snapshot: { condition: 'FALSE', recentCount: 0 },
  sortColumn: 'ordinal',
};

export const messagesFeature: Feature = {
  changeHandlers: CHANNEL_CHANGE_HANDLERS,
  routes: [
    defineListRoute('channels', { path: '/channels', condition: 'deleted_at IS NULL' }),
    defineGetRoute('channels', '/channels/:id'),
    defineRoute({
      method: 'get',
      path: '/channels/:id/messages',
      summary: "List a channel's messages, newest first",
      access: 'field',
      query: messageQuerySchema,
      replies: { 200: createPageSchema(messageSchema) },
      handle: ({ id, query, runRead }) => runRead((context) => listMessages(context, id, query)),
    }),
    defineRoute({
      method: 'post',
      path: '/channels/:id/messages',
      summary: 'Send a message to a channel',
      access: 'field',
      body: messageInputSchema.omit({ channel_id: true }),
      replies: { 200: messageSchema, 201: messageSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => sendMessage(context, { ...body, channel_id: id })),
    }),
    defineRoute({
      method: 'post',
      path: '/read-markers',
      summary: 'Mark a message, and the earlier ones of its channel, as read by you',
      access: 'field',
      body: readMarkerInputSchema,
      replies: { 200: readMarkerSchema },
      handle: ({ body, runWrite }) =>
        runWrite((context) => advanceReadMarker(context, body.message_id)),
    }),
  ],
  startListeners: startSendListener,
};
