import type { Timestamp } from '@domain/fields';
import { FIX_RETENTION_MS, type FixInput } from '@domain/fixes';
import { MINUTE_MS, toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { findRow, getRow } from '@server/core/rowReads';
import { writeAsSystem } from '@server/core/transactions';

const DELETION_BATCH_SIZE = 500;

function getRetentionCutoff({ now }: ReadContext): Timestamp {
  return toTimestamp(Date.parse(now) - FIX_RETENTION_MS);
}

/** True for a fix that arrives after its engagement's fixes were due for deletion. */
export function isPastRetention(context: ReadContext, fix: FixInput): boolean {
  if (Date.parse(context.now) - Date.parse(fix.recorded_at) < FIX_RETENTION_MS) {
    return false;
  }
  const endedAt = findRow(context, 'engagements', fix.engagement_id)?.ended_at ?? null;
  return endedAt !== null && endedAt <= getRetentionCutoff(context);
}

export const queueFixDeletion = defineChangeHandler('engagements', ({ db, orgId }, { row }) => {
  if (row.accepted_at !== null && row.ended_at !== null) {
    db.execute(
      `INSERT INTO main.fix_deletions (engagement_id, org_id, ended_at) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET ended_at = excluded.ended_at`,
      row.id,
      orgId,
      row.ended_at,
    );
  }
});

/** Returns false if no engagement is due. */
function deleteNextBatch(context: WriteContext): boolean {
  const { db } = context;
  const engagementId = db.queryValue<string>(
    'SELECT engagement_id FROM fix_deletions WHERE ended_at <= ? ORDER BY ended_at LIMIT 1',
    getRetentionCutoff(context),
  );
  if (engagementId === undefined) {
    return false;
  }
  const { accepted_at, ended_at, member_id } = getRow(context, 'engagements', engagementId);
  // The time range lets the existing (member_id, recorded_at) index find the engagement's fixes.
  const deletedCount = db.execute(
    `DELETE FROM main.fixes WHERE id IN (
       SELECT id FROM fixes
       WHERE member_id = @member_id AND recorded_at BETWEEN @accepted_at AND @ended_at
         AND engagement_id = @engagementId
       LIMIT ${DELETION_BATCH_SIZE}
     )`,
    { accepted_at, ended_at, engagementId, member_id },
  );
  if (deletedCount < DELETION_BATCH_SIZE) {
    db.execute('DELETE FROM main.fix_deletions WHERE engagement_id = ?', engagementId);
  }
  return true;
}

export const fixRetentionJob: Job = {
  name: 'delete-expired-fixes',
  intervalMs: 10 * MINUTE_MS,
  run: async (services, orgId) => {
    let hasDueEngagement = true;
    // One transaction per batch, so that requests are served in between.
    while (hasDueEngagement) {
      hasDueEngagement = await writeAsSystem(services, orgId, deleteNextBatch);
    }
  },
};
