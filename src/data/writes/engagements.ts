import {
  createResponsePatch,
  listEngagementsEndedByLeaving,
  type EngagementResponse,
} from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { createStatusPatch } from '@domain/tasks';

import { postEngagementEnd, postEngagementResponse } from '../services/engagements';
import { overlayEndedEngagements } from './endingOverlay';
import { listEngagementRowIds, type EngagementReference } from './engagementReference';
import type { WriteDefinition } from './writeDefinition';

export const respondToOffer: WriteDefinition<{
  engagement: EngagementReference;
  memberId: string;
  response: { at: Timestamp } & EngagementResponse;
}> = {
  priority: 'urgent',
  hasSideEffects: true,
  // Accepting also sets the member's `sharing_device_id`.
  listChangedIds: ({ engagement, memberId, response }) => [
    ...listEngagementRowIds(engagement),
    ...(response.accept ? [memberId] : []),
  ],
  sendWrite: async (api, { engagement, response }) => ({
    engagements: [await postEngagementResponse(api, engagement.id, response)],
  }),
  applyOverlay: (rows, { engagement: { id }, response }, { author }) => {
    const engagement = rows.engagements[id];
    if (engagement?.state !== 'offered') {
      return;
    }
    Object.assign(engagement, createResponsePatch(response, response.at));
    const task = engagement.task_id === null ? undefined : rows.tasks[engagement.task_id];
    if (task?.status === 'offered') {
      Object.assign(
        task,
        createStatusPatch(response.accept ? 'accepted' : 'declined', response.at),
      );
    }
    const member = rows.members[author.id];
    if (member && response.accept) {
      member.sharing_device_id = response.device_id ?? null;
    }
  },
};

/** `affected` lists every engagement that ends with this one, so that their writes stay in order. */
export const leaveEngagement: WriteDefinition<{
  affected: EngagementReference[];
  at: Timestamp;
  id: string;
}> = {
  priority: 'urgent',
  hasSideEffects: true,
  withdrawsConsent: () => true,
  listChangedIds: ({ affected }) => affected.flatMap(listEngagementRowIds),
  sendWrite: async (api, { at, id }) => ({
    engagements: [await postEngagementEnd(api, id, { at })],
  }),
  applyOverlay: (rows, { at, id }) => {
    const engagement = rows.engagements[id];
    if (engagement?.state === 'accepted') {
      overlayEndedEngagements(
        rows,
        listEngagementsEndedByLeaving(engagement, Object.values(rows.engagements)),
        'left',
        at,
      );
    }
  },
};
