import { z } from 'zod';

import type { Engagement } from './engagements';
import { idSchema, timestampSchema, UNSYNCED_SEQ, type Timestamp } from './fields';
import type { Sos } from './sos';
import { buildOfferedTask } from './taskRows';
import { createStatusPatch, type Task } from './tasks';

/** An SOS task only records consent. It has no destination, so readers must ignore its target. */
const SOS_TASK_DETAILS = {
  priority: 1,
  target_lat: 0,
  target_lng: 0,
  title: 'SOS',
  type: 'rescue',
} as const;

export const sosSharingSchema = z.object({
  at: timestampSchema.optional(),
  device_id: idSchema.optional().describe('The device that records fixes from now on.'),
  engagement_id: idSchema.describe(
    'Chosen by the client, so that fixes recorded offline can reference it.',
  ),
  task_id: idSchema,
});
export type SosSharing = z.output<typeof sosSharingSchema>;

export function buildSosTask(sos: Sos, taskId: string, acceptedAt: Timestamp): Task {
  const input = { ...SOS_TASK_DETAILS, assignee_id: sos.member_id, id: taskId };
  return {
    ...buildOfferedTask(input, { id: sos.member_id, org_id: sos.org_id }, acceptedAt),
    ...createStatusPatch('accepted', acceptedAt),
    sos_id: sos.id,
  };
}

export function buildSosEngagement(task: Task, engagementId: string): Engagement {
  return {
    accepted_at: task.created_at,
    decline_reason: null,
    delivered_at: null,
    delivered_device: null,
    end_reason: null,
    ended_at: null,
    escalated_at: null,
    id: engagementId,
    member_id: task.assignee_id,
    offered_at: task.created_at,
    operation_id: null,
    org_id: task.org_id,
    paged_again_at: null,
    responded_at: task.created_at,
    seen_at: null,
    seen_device: null,
    seq: UNSYNCED_SEQ,
    state: 'accepted',
    task_id: task.id,
  };
}
