import type { Timestamp } from '@domain/fields';
import { MAX_WITHDRAWN_FIX_AGE_MS } from '@domain/fixes';
import { toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext, WriteContext } from '@server/core/context';

// A withdrawal counts from its tap. While it waited in one device's Outbox, another device may
// have uploaded fixes that the consent trigger could not yet refuse.

/** Makes the caller's session the recording one, unless the member has a fix newer than `recordedAt`. */
export function markRecordingSession(
  { caller, db, orgId }: MemberWriteContext,
  recordedAt: Timestamp,
): void {
  db.execute(
    `UPDATE main.sessions SET is_recording = (id = @sessionId)
     WHERE org_id = @orgId AND member_id = @memberId AND is_recording <> (id = @sessionId)
       AND NOT EXISTS (SELECT 1 FROM fixes WHERE member_id = @memberId AND recorded_at > @recordedAt)`,
    { memberId: caller.id, orgId, recordedAt, sessionId: caller.session_id },
  );
}

/**
 * Returns `requestedAt`, moved forward past the fixes that the caller's withdrawal must not delete:
 * all of them if the caller's session is the recording one, since a device stops recording at the
 * tap, and otherwise those older than the session or than `MAX_WITHDRAWN_FIX_AGE_MS`.
 * A null `engagementId` covers every engagement.
 */
export function resolveWithdrawalTime(
  { caller, db, now }: WriteContext,
  requestedAt: Timestamp,
  engagementId: null | string,
): Timestamp {
  if (caller === null || requestedAt >= now) {
    return requestedAt;
  }
  const lastProtectedAt = db.queryValue<Timestamp>(
    `SELECT recorded_at FROM fixes
     WHERE member_id = @memberId AND recorded_at > @requestedAt
       AND recorded_at <= (
         SELECT iif(is_recording, @now, max(created_at, @cutoff)) FROM sessions WHERE id = @sessionId
       )
       AND (@engagementId IS NULL OR engagement_id = @engagementId)
     ORDER BY recorded_at DESC LIMIT 1`,
    {
      cutoff: toTimestamp(Date.parse(now) - MAX_WITHDRAWN_FIX_AGE_MS),
      engagementId,
      memberId: caller.id,
      now,
      requestedAt,
      sessionId: caller.session_id,
    },
  );
  return lastProtectedAt ?? requestedAt;
}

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
