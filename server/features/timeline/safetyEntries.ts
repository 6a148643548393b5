import type { Alert } from '@domain/alerts';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext } from '@server/core/context';
import { findRow, getRow } from '@server/core/rowReads';

import { appendEntry } from './entries';

function listMemberOperationIds(context: ReadContext, memberId: string): string[] {
  return findRow(context, 'units', memberId)?.operation_ids ?? [];
}

/** Every open operation, or for a team's alert those that one of its members has accepted. */
function listAlertedOperationIds({ db }: ReadContext, { team_id }: Alert): string[] {
  return db.queryColumn<string>(
    `SELECT id FROM operations WHERE status = 'open' AND (@team_id IS NULL OR EXISTS (
       SELECT 1 FROM engagements CROSS JOIN members ON members.id = engagements.member_id
       WHERE operation_id = operations.id AND state = 'accepted' AND members.team_id = @team_id
     ))`,
    { team_id },
  );
}

const recordAlert = defineChangeHandler('alerts', (context, { previous, row }) => {
  if (previous !== null) {
    return;
  }
  if (row.operation_id !== null) {
    appendEntry(context, row.operation_id, { kind: 'evacuation_ordered' });
    return;
  }
  for (const operationId of listAlertedOperationIds(context, row)) {
    appendEntry(context, operationId, { kind: 'alert_sent', text: row.body });
  }
});

const recordRollCall = defineChangeHandler('roll_calls', (context, { previous, row }) => {
  if (previous === null) {
    appendEntry(context, row.operation_id, { kind: 'roll_call_started' });
  }
});

const recordRollCallAnswer = defineChangeHandler(
  'roll_call_answers',
  (context, { previous, row }) => {
    if (row.ok !== null && previous?.ok !== row.ok) {
      appendEntry(context, getRow(context, 'roll_calls', row.roll_call_id).operation_id, {
        actor_id: row.recorded_by ?? row.member_id,
        kind: row.ok ? 'roll_call_ok' : 'roll_call_not_ok',
        member_id: row.member_id,
        occurred_at: row.answered_at,
      });
    }
  },
);

const recordSos = defineChangeHandler('sos', (context, { previous, row }) => {
  const newSteps = (['raised', 'acknowledged', 'cleared'] as const).filter(
    (step) => row[`${step}_at`] !== null && !previous?.[`${step}_at`],
  );
  for (const step of newSteps) {
    for (const operationId of row.operation_ids) {
      appendEntry(context, operationId, {
        kind: `sos_${step}`,
        member_id: row.member_id,
        occurred_at: row[`${step}_at`],
      });
    }
  }
});

const recordHazardEntry = defineChangeHandler('hazard_entries', (context, { previous, row }) => {
  if (previous?.ended_at === row.ended_at) {
    return;
  }
  // Plain SQL, because deleting the zone is one of the ways in which an entry ends.
  const label = context.db.queryValue<string>(
    'SELECT label FROM features WHERE id = ?',
    row.feature_id,
  );
  for (const operationId of listMemberOperationIds(context, row.member_id)) {
    appendEntry(context, operationId, {
      actor_id: null,
      kind: row.ended_at === null ? 'hazard_entered' : 'hazard_ended',
      member_id: row.member_id,
      occurred_at: row.ended_at ?? row.entered_at,
      text: label ?? null,
    });
  }
});

const recordContact = defineChangeHandler('units', (context, { previous, row }) => {
  // The end of sharing also clears `contact_lost_at`, and that is no contact.
  if (
    previous === null ||
    previous.contact_lost_at === row.contact_lost_at ||
    row.sharing_started_at === null
  ) {
    return;
  }
  for (const operationId of row.operation_ids) {
    appendEntry(context, operationId, {
      actor_id: null,
      kind: row.contact_lost_at === null ? 'contact_restored' : 'contact_lost',
      member_id: row.member_id,
      occurred_at: row.contact_lost_at,
    });
  }
});

export const SAFETY_HANDLERS = [
  recordAlert,
  recordRollCall,
  recordRollCallAnswer,
  recordSos,
  recordHazardEntry,
  recordContact,
];
