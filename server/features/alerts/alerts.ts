import { buildAlert, buildEvacuation, type Alert, type AlertInput } from '@domain/alerts';
import { createI18n } from '@translations/index';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, type Created } from '@server/core/rowWrites';

import { getOpenOperation } from '../operations/operations';
import { pushEvacuation } from '../pushes/kinds/alerts';
import { insertRollCall, listActiveParticipantIds } from '../rollCalls/rollCalls';
import { insertReceipts } from './receipts';

const i18n = createI18n('en');

/** Dispatchers read every alert, but are recipients of a team's only if they belong to that team. */
function listRecipientIds({ db }: ReadContext, { sent_by, team_id }: Alert): string[] {
  return db.queryColumn<string>(
    `SELECT id FROM members
     WHERE status = 'active' AND id <> @sent_by AND (@team_id IS NULL OR team_id = @team_id)`,
    { sent_by, team_id },
  );
}

export function sendAlert(context: MemberWriteContext, input: AlertInput): Alert | Created<Alert> {
  return createRowOnce(context, 'alerts', { authorColumn: 'sent_by', id: input.id }, () => {
    const team = input.team_id ? getRow(context, 'teams', input.team_id, 'team_id') : undefined;
    const alert = insertRow(
      context,
      'alerts',
      buildAlert({ ...input, team_id: team?.id }, context.caller, context.now),
    );
    insertReceipts(context, alert, listRecipientIds(context, alert));
    return alert;
  });
}

/** Also starts a roll call, which has the same `id` as the alert. */
export function orderEvacuation(
  context: MemberWriteContext,
  operationId: string,
  id: string,
): Alert | Created<Alert> {
  const { caller, now } = context;
  return createRowOnce(context, 'alerts', { authorColumn: 'sent_by', id }, () => {
    const operation = getOpenOperation(context, operationId);
    const memberIds = listActiveParticipantIds(context, operationId);
    const t = i18n.getFixedT(getRow(context, 'members', caller.id).locale);
    const body = t('alerts.evacuation.body', { title: operation.title });
    const alert = insertRow(
      context,
      'alerts',
      buildEvacuation({ body, id, operation }, caller, now),
    );
    insertReceipts(context, alert, memberIds);
    pushEvacuation(context, alert, memberIds);
    insertRollCall(context, { alert_id: id, id, operation_id: operationId }, memberIds);
    return alert;
  });
}
