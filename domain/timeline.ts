import { z } from 'zod';

import { pageQuerySchema, type Timestamp } from './fields';
import type { TaskStatus } from './tasks';

export type TimelineKind =
  | `${'marker' | 'perimeter'}_${'added' | 'changed' | 'removed'}`
  | `backup_${'assigned' | 'cancelled' | 'reopened' | 'requested'}`
  | `contact_${'lost' | 'restored'}`
  | `hazard_${'ended' | 'entered'}`
  | `member_${'accepted' | 'declined' | 'left' | 'offered' | 'removed'}`
  | `operation_${'closed' | 'edited' | 'opened'}`
  | `roll_call_${'not_ok' | 'ok' | 'started'}`
  | `sos_${'acknowledged' | 'cleared' | 'raised'}`
  | `task_${'edited' | 'left' | 'reassigned' | TaskStatus}`
  | 'alert_sent'
  | 'evacuation_ordered'
  | 'report_sent';

/** Entries are permanent, so they hold nothing that must be deleted later: no names and no positions. */
export interface TimelineEntry {
  /** Who made the change. Null if the server detected it. */
  actor_id: null | string;
  /** The units of a backup request, the photos of a report, or the recipients of grouped offers. */
  count: null | number;
  /** Increases in the order of arrival. */
  id: number;
  kind: TimelineKind;
  /** Whom the entry is about. */
  member_id: null | string;
  occurred_at: Timestamp;
  operation_id: string;
  org_id: string;
  /** The assignee before a reassignment. */
  previous_member_id: null | string;
  /** Later than `occurred_at` if the write waited in an Outbox. */
  received_at: Timestamp;
  task_id: null | string;
  task_title: null | string;
  /** A map feature's label or an alert's body. */
  text: null | string;
}

export const timelineQuerySchema = pageQuerySchema.extend({
  /** A previous `next`, which is an entry's id. */
  after: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  /** `received` lets a reader resume after its last entry without missing a late one. */
  order: z.enum(['occurred', 'received']).optional(),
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
