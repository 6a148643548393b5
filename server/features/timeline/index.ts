import { createPageSchema, pageQuerySchema } from '@domain/fields';
import { positionFixSchema } from '@domain/fixes';
import { timelineEntrySchema, timelineQuerySchema } from '@domain/timeline';
import { getRow } from '@server/core/rowReads';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { startTimelineBroadcast } from './broadcast';
import { DISPATCH_HANDLERS } from './dispatchEntries';
import { listTimelineEntries } from './entries';
import { listOperationFixes } from './operationFixes';
import { SAFETY_HANDLERS } from './safetyEntries';
import { SCENE_HANDLERS } from './sceneEntries';

export const timelineFeature: Feature = {
  changeHandlers: [...DISPATCH_HANDLERS, ...SAFETY_HANDLERS, ...SCENE_HANDLERS],
  routes: [
    defineRoute({
      method: 'get',
      path: '/operations/:id/timeline',
      summary: "List an operation's timeline, oldest first",
      access: 'dispatcher',
      query: timelineQuerySchema,
      replies: { 200: createPageSchema(timelineEntrySchema) },
      handle: ({ id, query, runRead }) =>
        runRead((context) =>
          listTimelineEntries(context, getRow(context, 'operations', id).id, query),
        ),
    }),
    defineRoute({
      method: 'get',
      path: '/operations/:id/fixes',
      summary: 'List the positions recorded during an operation, by member and then by time',
      access: 'dispatcher',
      query: pageQuerySchema,
      replies: { 200: createPageSchema(positionFixSchema) },
      handle: ({ id, query, runRead }) =>
        runRead((context) =>
          listOperationFixes(context, getRow(context, 'operations', id).id, query),
        ),
    }),
  ],
  startListeners: startTimelineBroadcast,
};
