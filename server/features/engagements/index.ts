import {
  engagementEndSchema,
  engagementResponseSchema,
  engagementSchema,
} from '@domain/engagements';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { endEngagementsOnSuspension, leaveEngagement, OPEN_ENGAGEMENT_CONDITION } from './endings';
import { respondToOffer } from './offers';

export const engagementsCollection: Collection<'engagements'> = {
  name: 'engagements',
  audience: { kind: 'member', column: 'member_id' },
  snapshot: { condition: OPEN_ENGAGEMENT_CONDITION, recentCount: 200 },
  sortColumn: 'offered_at',
};

export const engagementsFeature: Feature = {
  changeHandlers: [endEngagementsOnSuspension],
  routes: [
    defineListRoute('engagements', {
      path: '/engagements',
      filterColumns: ['member_id', 'operation_id', 'state', 'task_id'],
    }),
    defineGetRoute('engagements', '/engagements/:id'),
    defineRoute({
      method: 'post',
      path: '/engagements/:id/respond',
      summary: 'Accept or decline an offer made to you',
      access: 'field',
      body: engagementResponseSchema,
      replies: { 200: engagementSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => respondToOffer(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/engagements/:id/end',
      summary: 'Leave an operation or task that you accepted',
      access: 'field',
      body: engagementEndSchema,
      replies: { 200: engagementSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => leaveEngagement(context, id, body)),
    }),
  ],
};
