import type { Engagement } from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { MAX_WITHDRAWN_FIX_AGE_MS, type PositionFix } from '@domain/fixes';
import { toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberWriteContext, WriteContext } from '@server/core/context';
import { selectRows } from '@server/core/rowReads';

import type { WithdrawalInterval } from './consents';
import { eraseFixCopies } from './eraseFixCopies';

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

/** Deletes the member's fixes in `interval`, of one engagement or of all, and what was derived from them. */
export function deleteWithdrawnFixes(
  context: WriteContext,
  memberId: string,
  interval: WithdrawalInterval,
  engagementId: null | string,
): void {
  const deletedFixes = context.db.queryRows<PositionFix>(
    `DELETE FROM main.fixes
     WHERE member_id = @memberId AND recorded_at > @startedAt
       AND (@endedAt IS NULL OR recorded_at < @endedAt)
       AND (@engagementId IS NULL OR engagement_id = @engagementId)
     RETURNING *`,
    { ...interval, engagementId, memberId },
  );
  if (deletedFixes.length > 0) {
    eraseFixCopies(context, memberId, interval.startedAt, deletedFixes);
  }
}

/** A fix names one engagement, but any that the member had accepted at its time is consent. */
function moveFixesToOtherEngagements(context: WriteContext, ended: Engagement): void {
  const otherEngagements = selectRows(
    context,
    'engagements',
    "WHERE member_id = ? AND (state = 'accepted' OR (accepted_at IS NOT NULL AND ended_at > ?))",
    ended.member_id,
    ended.ended_at,
  );
  for (const other of otherEngagements) {
    context.db.execute(
      `UPDATE main.fixes SET engagement_id = @otherId
       WHERE member_id = @memberId AND recorded_at > @endedAt AND engagement_id = @endedId
         AND recorded_at BETWEEN @otherAcceptedAt AND coalesce(@otherEndedAt, recorded_at)`,
      {
        endedAt: ended.ended_at,
        endedId: ended.id,
        memberId: ended.member_id,
        otherAcceptedAt: other.accepted_at,
        otherEndedAt: other.ended_at,
        otherId: other.id,
      },
    );
  }
}

export const deleteFixesAfterEnding = defineChangeHandler(
  'engagements',
  (context, { previous, row }) => {
    const { accepted_at, ended_at, id, member_id } = row;
    if (accepted_at === null || ended_at === null || previous?.ended_at === ended_at) {
      return;
    }
    const hasLaterFix = context.db.queryValue(
      'SELECT 1 FROM fixes WHERE member_id = ? AND recorded_at > ?',
      member_id,
      ended_at,
    );
    if (hasLaterFix) {
      moveFixesToOtherEngagements(context, row);
      deleteWithdrawnFixes(context, member_id, { endedAt: null, startedAt: ended_at }, id);
    }
  },
);
