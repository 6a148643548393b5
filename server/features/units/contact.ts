import type { DeviceReport } from '@domain/contact';
import type { Unit } from '@domain/units';
import type { MemberWriteContext } from '@server/core/context';
import { decodeRow, type SqlRow } from '@server/core/rowCodec';
import { updateRow } from '@server/core/rowWrites';

export function clearLostContact(
  context: MemberWriteContext,
  unit: Pick<Unit, 'contact_lost_at'>,
): void {
  if (unit.contact_lost_at !== null) {
    updateRow(context, 'units', context.caller.id, { contact_lost_at: null });
  }
}

/** Adds the unit to its organization's next `contact` frame. */
export function announceContact(context: MemberWriteContext, unit: Unit): void {
  const { now, orgId, services } = context;
  context.runAfterCommit(() =>
    services.events.emit('unitContacted', orgId, unit.id, [
      unit.unit_number,
      Date.parse(now),
      unit.device_report,
    ]),
  );
}

/** Leaves the unit's `seq` unchanged. Returns false, and stores nothing, if the caller is not sharing. */
export function recordContact(context: MemberWriteContext, report?: DeviceReport): boolean {
  const { caller, db, now, services } = context;
  const sqlRow = db.queryRow<SqlRow>(
    `UPDATE main.units SET contact_at = ?, device_report = coalesce(?, device_report)
     WHERE id = ? AND sharing_started_at IS NOT NULL RETURNING *`,
    now,
    report ? JSON.stringify(report) : null,
    caller.id,
  );
  if (sqlRow === undefined) {
    return false;
  }
  const unit = decodeRow(services.collections.units, sqlRow);
  clearLostContact(context, unit);
  announceContact(context, unit);
  return true;
}
