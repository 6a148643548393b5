import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@domain/fields';
import { FIX_RETENTION_MS, type PositionFix } from '@domain/fixes';
import type { HazardEntry } from '@domain/hazards';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { deleteInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

export function acknowledgeEntry(context: WriteContext, id: string): HazardEntry {
  const { acknowledged_at } = getRow(context, 'hazard_entries', id);
  return updateRow(context, 'hazard_entries', id, {
    acknowledged_at: acknowledged_at ?? context.now,
  });
}

export function endOpenEntries(
  context: WriteContext,
  column: 'feature_id' | 'member_id',
  value: string,
): void {
  for (const { id } of selectRows(
    context,
    'hazard_entries',
    `WHERE ${column} = ? AND ended_at IS NULL`,
    value,
  )) {
    updateRow(context, 'hazard_entries', id, { ended_at: context.now });
  }
}

export const endEntriesWithSharing = defineChangeHandler('units', (context, { row }) => {
  if (row.sharing_started_at === null) {
    endOpenEntries(context, 'member_id', row.member_id);
  }
});

// An entry tells where a member was, so it does not outlast the fixes that it was derived from.

function deleteEntries(context: WriteContext, entries: readonly HazardEntry[]): void {
  const { db, orgId } = context;
  for (const { id } of entries) {
    // Withdraws the push, and takes the entry off connected screens.
    updateRow(context, 'hazard_entries', id, { acknowledged_at: context.now });
    db.execute('DELETE FROM main.hazard_entries WHERE id = ?', id);
  }
  if (entries.length > 0) {
    // A tombstone would still name the zone, so each device's next sync is a snapshot instead.
    db.execute('UPDATE main.sync_states SET epoch = ? WHERE org_id = ?', randomUUID(), orgId);
  }
}

function listMemberEntries(context: WriteContext, memberId: string): HazardEntry[] {
  return selectRows(context, 'hazard_entries', 'WHERE member_id = ?', memberId);
}

/** Deletes the entries that began between `withdrawnAt` and the last of `deletedFixes`. */
export function deleteEntriesOfFixes(
  context: WriteContext,
  memberId: string,
  withdrawnAt: Timestamp,
  deletedFixes: readonly PositionFix[],
): void {
  const entries = listMemberEntries(context, memberId).filter(
    ({ entered_at }) =>
      entered_at > withdrawnAt && deletedFixes.some(({ recorded_at }) => recorded_at >= entered_at),
  );
  deleteEntries(context, entries);
}

export const deleteEntriesWithAccount = defineChangeHandler('members', (context, { row }) => {
  if (row.deleted_at) {
    deleteEntries(context, listMemberEntries(context, row.id));
  }
});

export const entryRetentionJob: Job = {
  name: 'delete-expired-hazard-entries',
  intervalMs: HOUR_MS,
  run: (services, orgId) => {
    const cutoff = toTimestamp(services.clock.now() - FIX_RETENTION_MS);
    return deleteInBatches(services, orgId, 'hazard_entries', 'ended_at <= ?', cutoff);
  },
};
