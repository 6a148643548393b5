import { hazardEntrySchema } from '@domain/hazards';
import type { Collection } from '@server/core/collection';
import { defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import {
  acknowledgeEntry,
  deleteEntriesWithAccount,
  endEntriesWithSharing,
  entryRetentionJob,
} from './entries';
import { pushHazardEntry } from './entryPush';
import { indexHazardZone } from './zones';

export const hazardEntriesCollection: Collection<'hazard_entries'> = {
  name: 'hazard_entries',
  audience: { column: 'member_id', kind: 'member' },
  snapshot: { condition: 'ended_at IS NULL', recentCount: 0 },
  sortColumn: 'entered_at',
};

export const hazardsFeature: Feature = {
  changeHandlers: [
    deleteEntriesWithAccount,
    endEntriesWithSharing,
    indexHazardZone,
    pushHazardEntry,
  ],
  jobs: [entryRetentionJob],
  routes: [
    defineListRoute('hazard_entries', { path: '/hazard-entries' }),
    defineRoute({
      method: 'post',
      path: '/hazard-entries/:id/acknowledge',
      summary: "Acknowledge a member's entry into a hazard zone",
      access: 'dispatcher',
      replies: { 200: hazardEntrySchema },
      handle: ({ id, runWrite }) => runWrite((context) => acknowledgeEntry(context, id)),
    }),
  ],
};
