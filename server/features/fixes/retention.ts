import type { Timestamp } from '@domain/fields';
import { FIX_RETENTION_MS } from '@domain/fixes';
import { SECOND_MS, toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { findRow, getRow } from '@server/core/rowReads';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';

const DELETION_BATCH_SIZE = 500;
/** A stopping server waits for the current run, so a long backlog is spread over many. */
const MAX_BATCHES_PER_RUN = 100;

export function getRetentionCutoff({ now }: ReadContext): Timestamp {
  return toTimestamp(Date.parse(now) - FIX_RETENTION_MS);
}

/** True once the engagement's fixes are due for deletion. */
export function isPastRetention(context: ReadContext, engagementId: string): boolean {
  const endedAt = findRow(context, 'engagements', engagementId)?.ended_at ?? null;
  return endedAt !== null && endedAt <= getRetentionCutoff(context);
}

export const queueFixDeletion = defineChangeHandler('engagements', ({ db, orgId }, { row }) => {
  if (row.accepted_at !== null && row.ended_at !== null) {
    db.execute(
      `INSERT INTO main.fix_deletions (engagement_id, org_id, ended_at) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET ended_at = min(ended_at, excluded.ended_at)`,
      row.id,
      orgId,
      row.ended_at,
    );
  }
});

/** Deletes the newest batch and makes the rest due for `fixRetentionJob`. The member's engagements must have ended. */
export function deleteMemberFixes({ db, orgId }: WriteContext, memberId: string): void {
  db.execute(
    `DELETE FROM main.fixes WHERE member_id = ? ORDER BY recorded_at DESC LIMIT ${DELETION_BATCH_SIZE}`,
    memberId,
  );
  db.execute(
    `UPDATE main.fix_deletions SET ended_at = ?
     WHERE org_id = ? AND (SELECT member_id FROM engagements WHERE id = engagement_id) = ?`,
    toTimestamp(0),
    orgId,
    memberId,
  );
}

function findDueEngagementId(context: ReadContext): string | undefined {
  return context.db.queryValue<string>(
    'SELECT engagement_id FROM fix_deletions WHERE ended_at <= ? ORDER BY ended_at LIMIT 1',
    getRetentionCutoff(context),
  );
}

function deleteFixBatch(context: WriteContext, engagementId: string): void {
  const { db } = context;
  const { accepted_at, ended_at, member_id } = getRow(context, 'engagements', engagementId);
  // The time range lets the existing (member_id, recorded_at) index find the engagement's fixes.
  const deletedCount = db.execute(
    `DELETE FROM main.fixes
     WHERE member_id = @member_id AND recorded_at BETWEEN @accepted_at AND @ended_at
       AND engagement_id = @engagementId
     LIMIT ${DELETION_BATCH_SIZE}`,
    { accepted_at, ended_at, engagementId, member_id },
  );
  if (deletedCount < DELETION_BATCH_SIZE) {
    db.execute('DELETE FROM main.fix_deletions WHERE engagement_id = ?', engagementId);
  }
}

export const fixRetentionJob: Job = {
  name: 'delete-expired-fixes',
  intervalMs: SECOND_MS,
  run: async (services, orgId) => {
    for (let batchCount = 0; batchCount < MAX_BATCHES_PER_RUN; batchCount += 1) {
      const engagementId = readAsSystem(services, orgId, findDueEngagementId);
      if (engagementId === undefined) {
        return;
      }
      await writeAsSystem(services, orgId, (context) => {
        deleteFixBatch(context, engagementId);
      });
    }
  },
};
