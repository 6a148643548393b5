import type { Operation, OperationInput, OperationPatch, Recipients } from '@domain/operations';
import { ApiError } from '@server/core/apiError';
import type { MemberReadContext, MemberWriteContext, ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

import { endEngagements, listOpenEngagements } from '../engagements/endings';
import { offerEngagement } from '../engagements/offers';
import { getActiveMember } from '../members/activeMembers';

export function getOpenOperation(context: ReadContext, id: string, field?: string): Operation {
  const operation = getRow(context, 'operations', id, field);
  if (operation.status === 'closed') {
    throw new ApiError('operation_closed', `Operation ${id} is closed`, field);
  }
  return operation;
}

function listRecipientIds(
  context: MemberReadContext,
  { member_ids, team_ids }: Recipients,
): Set<string> {
  const namedIds = member_ids.map((id) => getActiveMember(context, id, 'member_ids').id);
  const teamMemberIds = team_ids.flatMap((id) =>
    context.db.queryColumn<string>(
      "SELECT id FROM members WHERE team_id = ? AND status = 'active' AND on_duty",
      getRow(context, 'teams', id, 'team_ids').id,
    ),
  );
  return new Set([...namedIds, ...teamMemberIds]);
}

/** Offers the operation to each recipient who has no open offer or acceptance for it. */
export function addRecipients(
  context: MemberWriteContext,
  id: string,
  recipients: Recipients,
): Operation {
  const operation = getOpenOperation(context, id);
  const memberIds = listRecipientIds(context, recipients);
  for (const engagement of listOpenEngagements(context, 'operation_id', id)) {
    if (engagement.task_id === null) {
      memberIds.delete(engagement.member_id);
    }
  }
  for (const memberId of memberIds) {
    offerEngagement(context, { member_id: memberId, operation_id: id, task_id: null });
  }
  return operation;
}

export function openOperation(
  context: MemberWriteContext,
  { member_ids, team_ids, ...fields }: OperationInput,
): Created<Operation> | Operation {
  return createRowOnce(context, 'operations', { authorColumn: 'opened_by', id: fields.id }, () => {
    insertRow(context, 'operations', {
      ...fields,
      opened_at: context.now,
      opened_by: context.caller.id,
      status: 'open',
    });
    return addRecipients(context, fields.id, { member_ids, team_ids });
  });
}

export function updateOperation(
  context: MemberWriteContext,
  id: string,
  patch: OperationPatch,
): Operation {
  return updateRow(context, 'operations', getOpenOperation(context, id).id, patch);
}

export function closeOperation(context: MemberWriteContext, id: string): Operation {
  const operation = getRow(context, 'operations', id);
  if (operation.status === 'closed') {
    return operation;
  }
  endEngagements(context, listOpenEngagements(context, 'operation_id', id), 'operation_closed');
  return updateRow(context, 'operations', id, { closed_at: context.now, status: 'closed' });
}
