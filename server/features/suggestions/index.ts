import { createPageSchema } from '@domain/fields';
import { suggestionQuerySchema, suggestionSchema } from '@domain/suggestions';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { listCandidates } from './candidates';
import { rankCandidates } from './ranking';

export const suggestionsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/suggestions',
      summary: 'Rank on-duty members by their travel time to a point, free members first',
      access: 'dispatcher',
      query: suggestionQuerySchema,
      replies: { 200: createPageSchema(suggestionSchema) },
      handle: async ({ query, runRead, services }) => ({
        items: await rankCandidates(services, runRead(listCandidates), query),
        next: null,
      }),
    }),
  ],
};
