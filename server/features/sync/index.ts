import { syncQuerySchema } from '@domain/sync';
import { syncPageSchema } from '@domain/syncSchemas';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { readSyncPage } from './syncPage';

export const syncFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/sync',
      summary: 'Read the rows that changed after a cursor, or a snapshot without one',
      access: 'field',
      query: syncQuerySchema,
      replies: { 200: syncPageSchema },
      handle: ({ query, runRead }) => runRead((context) => readSyncPage(context, query.cursor)),
    }),
  ],
};
