import type { Page, PageQuery, Timestamp } from '@domain/fields';
import type { PositionFix } from '@domain/fixes';
import type { ReadContext } from '@server/core/context';
import { createPage } from '@server/core/pages';

import { getRetentionCutoff } from '../fixes/retention';

const CURSOR_SEPARATOR = '_';

interface EngagedInterval {
  endedAt: Timestamp;
  memberId: string;
  startedAt: Timestamp;
}

function listEngagedIntervals(
  context: ReadContext,
  operationId: string,
  firstMemberId: string,
): EngagedInterval[] {
  return context.db.queryRows<EngagedInterval>(
    // The unary plus keeps SQLite on the index by operation.
    `SELECT member_id AS memberId, accepted_at AS startedAt, coalesce(ended_at, @now) AS endedAt
     FROM engagements CROSS JOIN members ON members.id = +engagements.member_id
     WHERE operation_id = @operationId AND +member_id >= @firstMemberId AND +accepted_at IS NOT NULL
       AND coalesce(ended_at, @now) > @cutoff AND members.deleted_at IS NULL
     ORDER BY +member_id, accepted_at`,
    { cutoff: getRetentionCutoff(context), firstMemberId, now: context.now, operationId },
  );
}

function listIntervalFixes(
  context: ReadContext,
  interval: EngagedInterval,
  after: Timestamp,
  limit: number,
): PositionFix[] {
  return context.db.queryRows<PositionFix>(
    `SELECT fixes.* FROM fixes CROSS JOIN engagements ON engagements.id = fixes.engagement_id
     WHERE fixes.member_id = @memberId AND recorded_at BETWEEN max(@startedAt, @after) AND @endedAt
       AND recorded_at <> @after AND (ended_at IS NULL OR ended_at > @cutoff)
     ORDER BY recorded_at LIMIT @limit`,
    { ...interval, after, cutoff: getRetentionCutoff(context), limit },
  );
}

/**
 * The fixes recorded while their member was engaged on the operation, by member and then by time.
 * It applies the retention period itself, because the deletion job may be behind.
 */
export function listOperationFixes(
  context: ReadContext,
  operationId: string,
  { after = '', limit }: PageQuery,
): Page<PositionFix> {
  const [member_id = '', recorded_at = ''] = after.split(CURSOR_SEPARATOR);
  const fixes: PositionFix[] = [];
  for (const interval of listEngagedIntervals(context, operationId, member_id)) {
    // A member's intervals may overlap, so each continues after the last fix listed.
    const previous = fixes.at(-1) ?? { member_id, recorded_at };
    const listedUntil = previous.member_id === interval.memberId ? previous.recorded_at : '';
    fixes.push(...listIntervalFixes(context, interval, listedUntil, limit + 1 - fixes.length));
    if (fixes.length > limit) {
      break;
    }
  }
  return createPage(fixes, limit, (fix) => fix.member_id + CURSOR_SEPARATOR + fix.recorded_at);
}
