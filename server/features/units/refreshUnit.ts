import { NO_ETA } from '@domain/eta';
import { pickCurrentTask, type Unit } from '@domain/units';
import type { WriteContext } from '@server/core/context';
import { findRow, selectRows } from '@server/core/rowReads';
import { insertRow, updateRow } from '@server/core/rowWrites';

const NO_POSITION = { lat: null, lng: null, recorded_at: null };
const NO_CONTACT = {
  contact_at: null,
  contact_lost_at: null,
  device_report: null,
  sharing_started_at: null,
};

function describeCurrentTask(context: WriteContext, memberId: string): Partial<Unit> {
  const task = pickCurrentTask(
    selectRows(context, 'tasks', 'WHERE assignee_id = ? AND finished_at IS NULL', memberId),
  );
  const { eta_approx, eta_distance_m, eta_seconds, eta_updated_at } = task ?? NO_ETA;
  return {
    eta_approx,
    eta_distance_m,
    eta_seconds,
    eta_updated_at,
    task_id: task?.id ?? null,
    task_status: task?.status ?? null,
    task_title: task?.title ?? null,
  };
}

/** Derives a member's unit from their engagements and tasks. Without consent it loses its position and contact. */
export function refreshUnit(context: WriteContext, memberId: string): void {
  const { db, now } = context;
  const engagements = selectRows(
    context,
    'engagements',
    "WHERE member_id = ? AND state = 'accepted'",
    memberId,
  );
  const isEngaged = engagements.length > 0;
  const unit = findRow(context, 'units', memberId);
  const isListed = unit?.deleted_at === null;
  if (!isEngaged && !isListed) {
    return;
  }

  const isSharingEnabled = findRow(context, 'members', memberId)?.sharing_enabled ?? false;
  const fields: Partial<Unit> = {
    ...describeCurrentTask(context, memberId),
    ...(isEngaged && isSharingEnabled
      ? { sharing_started_at: unit?.sharing_started_at ?? now }
      : { ...NO_POSITION, ...NO_ETA, ...NO_CONTACT }),
    deleted_at: isEngaged ? null : now,
    operation_ids: [
      ...new Set(engagements.flatMap(({ operation_id }) => operation_id ?? [])),
    ].sort(),
    sharing_enabled: isSharingEnabled,
  };
  if (unit === undefined) {
    const lastUnitNumber = db.queryValue<null | number>('SELECT max(unit_number) FROM units') ?? 0;
    insertRow(context, 'units', {
      ...fields,
      id: memberId,
      member_id: memberId,
      unit_number: lastUnitNumber + 1,
    });
  } else {
    updateRow(context, 'units', memberId, fields);
  }
}
