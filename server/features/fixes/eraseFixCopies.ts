import type { Timestamp } from '@domain/fields';
import type { PositionFix } from '@domain/fixes';
import type { WriteContext } from '@server/core/context';
import { findRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { deleteEntriesOfFixes } from '../hazards/entries';
import { eraseCopiedPositions, listCopiedPositions } from './copiedPositions';

function eraseUnitPosition(context: WriteContext, memberId: string): void {
  const recordedAt = findRow(context, 'units', memberId)?.recorded_at;
  const sql = 'SELECT 1 FROM fixes WHERE member_id = ? AND recorded_at >= ?';
  if (recordedAt && !context.db.queryValue(sql, memberId, recordedAt)) {
    updateRow(context, 'units', memberId, { lat: null, lng: null, recorded_at: null });
  }
}

/** Erases what was copied or derived from a member's `deletedFixes`. */
export function eraseFixCopies(
  context: WriteContext,
  memberId: string,
  withdrawnAt: Timestamp,
  deletedFixes: readonly PositionFix[],
): void {
  const hasDeletedFix = (row: { position_recorded_at: null | Timestamp }): boolean =>
    deletedFixes.some(({ recorded_at }) => recorded_at === row.position_recorded_at);

  const requests = listCopiedPositions(context, 'backup_requests', memberId).filter(hasDeletedFix);
  eraseCopiedPositions(context, 'backup_requests', requests);

  // The call for help is the member's later choice, so an open SOS keeps its position until cleared.
  const clearedSos = listCopiedPositions(context, 'sos', memberId).filter(
    (sos) => sos.cleared_at !== null && hasDeletedFix(sos),
  );
  eraseCopiedPositions(context, 'sos', clearedSos);

  // A report does not store the time of its fix.
  const reports = listCopiedPositions(context, 'reports', memberId).filter(
    ({ created_at, lat, lng }) =>
      deletedFixes.some(
        (fix) => fix.lat === lat && fix.lng === lng && fix.recorded_at <= created_at,
      ),
  );
  eraseCopiedPositions(context, 'reports', reports);

  deleteEntriesOfFixes(context, memberId, withdrawnAt, deletedFixes);
  eraseUnitPosition(context, memberId);
}
