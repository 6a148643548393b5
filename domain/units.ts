import { z } from 'zod';

import { unitContactSchema } from './contact';
import { etaFieldsSchema } from './eta';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
} from './fields';
import { taskStatusSchema, type Task } from './tasks';
import { MINUTE_MS } from './time';

export const STALE_AFTER_MS = 2 * MINUTE_MS;

export const unitSchema = syncedRowSchema
  .extend({
    ...etaFieldsSchema.shape,
    ...unitContactSchema.shape,
    contact_lost_at: nullableTimestampSchema.describe(
      'Set from when the contact timeout expires until the next contact.',
    ),
    deleted_at: nullableTimestampSchema.describe('Set when the last accepted engagement ends.'),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    member_id: idSchema.describe('Equals `id`.'),
    operation_ids: z
      .array(idSchema)
      .describe('Every open operation that the member has accepted, directly or through a task.'),
    recorded_at: nullableTimestampSchema,
    sharing_enabled: z.boolean(),
    sharing_started_at: nullableTimestampSchema.describe(
      'When the server learned that consent holds. Null while it does not.',
    ),
    task_id: nullableIdSchema,
    task_status: taskStatusSchema.nullable(),
    task_title: z.string().nullable(),
    unit_number: z
      .int()
      .describe('Identifies the unit in `fix` frames. Permanent, and unique in the organization.'),
  })
  .meta({
    id: 'Unit',
    description:
      'A member with an accepted engagement. Its position and contact change without a new `seq`: they travel in `fix` and `contact` frames, and in `GET /units`.',
  });
export type Unit = z.output<typeof unitSchema>;

export function isPositionStale(recordedAtMs: number, nowMs: number): boolean {
  return nowMs - recordedAtMs > STALE_AFTER_MS;
}

/** The task that a member is working on: one under way before one merely accepted, then the latest. */
export function pickCurrentTask<Candidate extends Pick<Task, 'sos_id' | 'status' | 'updated_at'>>(
  tasks: readonly Candidate[],
): Candidate | undefined {
  const newestFirst = tasks
    .filter(({ sos_id }) => !sos_id)
    .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at));
  return (
    newestFirst.find(({ status }) => status === 'en_route' || status === 'on_scene') ??
    newestFirst.find(({ status }) => status === 'accepted')
  );
}
