import type { Timestamp } from '@domain/fields';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';

// A withdrawal counts from its tap. While it waited in one device's Outbox, another device may
// have uploaded fixes that the consent trigger could not yet refuse.

export const deleteFixesAfterEnding = defineChangeHandler(
  'engagements',
  ({ db }, { previous, row }) => {
    if (row.accepted_at !== null && row.ended_at !== null && previous?.ended_at !== row.ended_at) {
      db.execute(
        'DELETE FROM main.fixes WHERE member_id = ? AND recorded_at > ? AND engagement_id = ?',
        row.member_id,
        row.ended_at,
        row.id,
      );
    }
  },
);

export function deleteFixesAfterSwitchOff(
  { db }: WriteContext,
  memberId: string,
  switchedAt: Timestamp,
): void {
  db.execute(
    'DELETE FROM main.fixes WHERE member_id = ? AND recorded_at > ?',
    memberId,
    switchedAt,
  );
}
