import type { Page } from '@domain/fields';
import { suggestionQuerySchema, type Suggestion } from '@domain/suggestions';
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
      handle: async ({ query, runRead, services }): Promise<Page<Suggestion>> => ({
        items: await rankCandidates(services, runRead(listCandidates), query),
        next: null,
      }),
    }),
  ],
};
