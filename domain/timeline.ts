import { z } from 'zod';

import { idSchema, nullableIdSchema, pageQuerySchema, utcTimestampSchema } from './fields';
import { TASK_STATUSES } from './tasks';

const timelineKindSchema = z.enum([
  'alert_sent',
  'backup_assigned',
  'backup_cancelled',
  'backup_reopened',
  'backup_requested',
  'contact_lost',
  'contact_restored',
  'evacuation_ordered',
  'hazard_ended',
  'hazard_entered',
  'marker_added',
  'marker_changed',
  'marker_removed',
  'member_accepted',
  'member_declined',
  'member_left',
  'member_offered',
  'member_removed',
  'operation_closed',
  'operation_edited',
  'operation_opened',
  'perimeter_added',
  'perimeter_changed',
  'perimeter_removed',
  'report_sent',
  'roll_call_not_ok',
  'roll_call_ok',
  'roll_call_started',
  'sos_acknowledged',
  'sos_cleared',
  'sos_raised',
  'task_edited',
  'task_left',
  'task_reassigned',
  ...TASK_STATUSES.map((status) => `task_${status}` as const),
]);
export type TimelineKind = z.output<typeof timelineKindSchema>;

/** Entries are permanent, so they hold nothing that must be deleted later: no names and no positions. */
export const timelineEntrySchema = z
  .object({
    actor_id: nullableIdSchema.describe('Who made the change. Null if the server detected it.'),
    count: z.int().nullable().describe('The units of a backup request, or the photos of a report.'),
    id: z.int().describe('Increases in the order of arrival.'),
    kind: timelineKindSchema,
    member_id: nullableIdSchema.describe('Whom the entry is about.'),
    occurred_at: utcTimestampSchema,
    operation_id: idSchema,
    org_id: idSchema,
    previous_member_id: nullableIdSchema.describe('The assignee before a reassignment.'),
    received_at: utcTimestampSchema.describe(
      'After `occurred_at` if the write was queued offline.',
    ),
    task_id: nullableIdSchema,
    task_title: z.string().nullable(),
    text: z.string().nullable().describe("A map feature's label or an alert's body."),
  })
  .meta({ id: 'TimelineEntry' });
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const timelineQuerySchema = pageQuerySchema.extend({
  after: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe("A previous `next`, which is an entry's id."),
  order: z
    .enum(['occurred', 'received'])
    .optional()
    .describe('`received` lets a reader resume after its last entry without missing a late one.'),
});
export type TimelineQuery = z.output<typeof timelineQuerySchema>;

const RADIO_KINDS = new Set<TimelineKind>([
  'roll_call_not_ok',
  'roll_call_ok',
  'task_completed',
  'task_en_route',
  'task_on_scene',
]);

/** True if the dispatcher in `actor_id` entered it for the member. */
export function isRadioEntry({ actor_id, kind, member_id }: TimelineEntry): boolean {
  return RADIO_KINDS.has(kind) && actor_id !== null && actor_id !== member_id;
}

/** Replaces the offers of one dispatch with a single entry that has their `count`. */
export function groupOffers(entries: readonly TimelineEntry[]): TimelineEntry[] {
  const groupedEntries: TimelineEntry[] = [];
  for (const entry of entries) {
    const previous = groupedEntries.at(-1);
    if (
      entry.kind === 'member_offered' &&
      previous?.kind === 'member_offered' &&
      previous.occurred_at === entry.occurred_at
    ) {
      groupedEntries.splice(-1, 1, {
        ...previous,
        count: (previous.count ?? 1) + 1,
        member_id: null,
      });
    } else {
      groupedEntries.push(entry);
    }
  }
  return groupedEntries;
}
