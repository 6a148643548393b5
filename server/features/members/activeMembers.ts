import type { Member } from '@domain/members';
import { ApiError } from '@server/core/apiError';
import type { MemberReadContext } from '@server/core/context';
import { getVisibleRow } from '@server/core/visibleRows';

/** Returns a member who can be given work, or throws an error that names `field`. */
export function getActiveMember(context: MemberReadContext, id: string, field: string): Member {
  const member = getVisibleRow(context, 'members', id, field);
  if (member.status !== 'active') {
    throw new ApiError(
      'member_unavailable',
      `Member ${id} is ${member.status}, expected active`,
      field,
    );
  }
  return member;
}
