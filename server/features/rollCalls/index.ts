import { createPageSchema, idSchema, pageQuerySchema } from '@domain/fields';
import {
  rollCallAnswerInputSchema,
  rollCallInputSchema,
  rollCallWithAnswersSchema,
} from '@domain/rollCalls';
import type { Collection } from '@server/core/collection';
import { createEqualityFilters, getVisibleRow, listVisibleRows } from '@server/core/visibleRows';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { answerRollCall } from './answers';
import { attachAnswers, endRollCallOnClose, startRollCall } from './rollCalls';

export const rollCallsCollection: Collection<'roll_calls'> = {
  name: 'roll_calls',
  audience: { kind: 'channel', column: 'operation_id' },
  snapshot: { condition: 'ended_at IS NULL', recentCount: 0 },
  sortColumn: 'started_at',
};

export const rollCallAnswersCollection: Collection<'roll_call_answers'> = {
  name: 'roll_call_answers',
  audience: { kind: 'member', column: 'member_id' },
  booleanColumns: ['ok'],
  snapshot: {
    condition: 'roll_call_id IN (SELECT id FROM roll_calls WHERE ended_at IS NULL)',
    recentCount: 0,
  },
  sortColumn: 'seq',
};

export const rollCallsFeature: Feature = {
  changeHandlers: [endRollCallOnClose],
  routes: [
    defineRoute({
      method: 'get',
      path: '/roll-calls',
      summary: 'List the roll calls that you may see, with their answers',
      access: 'field',
      query: pageQuerySchema.extend({ operation_id: idSchema.optional() }),
      replies: { 200: createPageSchema(rollCallWithAnswersSchema) },
      handle: ({ query: { operation_id, ...pageQuery }, runRead }) =>
        runRead((context) => {
          const filters = createEqualityFilters({ operation_id });
          const { items, next } = listVisibleRows(context, 'roll_calls', pageQuery, filters);
          return { items: items.map((rollCall) => attachAnswers(context, rollCall)), next };
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/roll-calls/:id',
      summary: 'Read a roll call with its answers',
      access: 'field',
      replies: { 200: rollCallWithAnswersSchema },
      handle: ({ id, runRead }) =>
        runRead((context) => attachAnswers(context, getVisibleRow(context, 'roll_calls', id))),
    }),
    defineRoute({
      method: 'post',
      path: '/roll-calls',
      summary: "Ask an operation's participants whether they are OK",
      access: 'dispatcher',
      body: rollCallInputSchema,
      replies: { 200: rollCallWithAnswersSchema, 201: rollCallWithAnswersSchema },
      handle: ({ body, runWrite }) => runWrite((context) => startRollCall(context, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/roll-calls/:id/answer',
      summary: 'Answer a roll call, or record an answer heard by radio. `ok: false` raises an SOS',
      access: 'field',
      rateLimit: 'sosRequests',
      body: rollCallAnswerInputSchema,
      replies: { 200: rollCallWithAnswersSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => answerRollCall(context, id, body)),
    }),
  ],
};
