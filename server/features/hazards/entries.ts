import { FIX_RETENTION_MS } from '@domain/fixes';
import type { HazardEntry } from '@domain/hazards';
import { HOUR_MS, toTimestamp } from '@domain/time';
import { deleteInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { withdrawEntryPush } from './entryPush';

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

export const deleteEntriesWithAccount = defineChangeHandler('members', (context, { row }) => {
  if (!row.deleted_at) {
    return;
  }
  const entryIds = context.db.queryColumn<string>(
    'DELETE FROM main.hazard_entries WHERE org_id = ? AND member_id = ? RETURNING id',
    row.org_id,
    row.id,
  );
  for (const id of entryIds) {
    withdrawEntryPush(context, id);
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
