import { createPageSchema } from '@domain/fields';
import {
  fixBatchResultSchema,
  fixBatchSchema,
  MAX_FIXES_PER_BATCH,
  positionFixSchema,
} from '@domain/fixes';
import { ApiError } from '@server/core/apiError';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { historyQuerySchema, listFixHistory } from './history';
import { storeFixBatch } from './intake';
import { fixRetentionJob, queueFixDeletion } from './retention';
import { deleteFixesAfterEnding } from './withdrawnConsent';

/** A batch of this size is a backlog, which must not delay live fixes, offers or an SOS. */
const MIN_BACKLOG_FIX_COUNT = 50;

export const fixesFeature: Feature = {
  changeHandlers: [deleteFixesAfterEnding, queueFixDeletion],
  jobs: [fixRetentionJob],
  routes: [
    defineRoute({
      method: 'post',
      path: '/fixes',
      summary: `Upload up to ${MAX_FIXES_PER_BATCH} of your own position fixes`,
      access: 'field',
      body: fixBatchSchema,
      replies: { 200: fixBatchResultSchema },
      handle: ({ body: { fixes }, runWrite }) => {
        if (fixes.length > MAX_FIXES_PER_BATCH) {
          throw new ApiError(
            'payload_too_large',
            `fixes has ${fixes.length} elements, the limit is ${MAX_FIXES_PER_BATCH}`,
            'fixes',
          );
        }
        return runWrite((context) => storeFixBatch(context, fixes), {
          isLowPriority: fixes.length >= MIN_BACKLOG_FIX_COUNT,
        });
      },
    }),
    defineRoute({
      method: 'get',
      path: '/fixes',
      summary: "List a member's position history, oldest first",
      access: 'field',
      query: historyQuerySchema,
      replies: { 200: createPageSchema(positionFixSchema) },
      handle: ({ query, runRead }) => runRead((context) => listFixHistory(context, query)),
    }),
  ],
};
