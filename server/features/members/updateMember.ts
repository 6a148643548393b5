import { canChangeMemberStatus, type Member, type MemberPatch } from '@domain/members';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { runAsSystem } from '@server/core/transactions';
import { getVisibleRow } from '@server/core/visibleRows';

export function updateMember(
  context: MemberWriteContext,
  id: string,
  { reason, ...fields }: MemberPatch,
): Member {
  const member = getRow(context, 'members', id);
  const patch: Partial<Member> = fields;
  if (fields.team_id) {
    getRow(context, 'teams', fields.team_id, 'team_id');
  }
  const { status = member.status } = fields;
  if (status !== member.status && !canChangeMemberStatus(member.status, status)) {
    throw new ApiError(
      'member_status_conflict',
      `status cannot change from ${member.status} to ${status}`,
      'status',
    );
  }
  if (status !== member.status || reason !== undefined) {
    patch.status_reason = status === 'rejected' || status === 'suspended' ? reason || null : null;
  }
  // As the system, because admins may suspend themselves, and their engagements must still end.
  return runAsSystem(context, () => {
    updateRow(context, 'members', id, patch);
    return getVisibleRow(context, 'members', id);
  });
}
