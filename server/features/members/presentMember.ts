import { isApplicant, type Member } from '@domain/members';
import type { Viewer } from '@server/core/collection';

/** The rows that `presentMember` shows, in SQL, so that a page cursor never names a hidden one. */
export const VISIBLE_MEMBER_CONDITION = `status NOT IN ('pending', 'rejected')
  OR (SELECT role FROM members WHERE id = acting_member_id()) = 'admin'`;

/** Applicants and contact details are for admins. Device identifiers are for the member alone. */
export function presentMember(member: Member, viewer: Viewer): Member | null {
  if (viewer.id === member.id) {
    return member;
  }
  const adminView = { ...member, push_token: null, sharing_device_id: null };
  if (viewer.role === 'admin') {
    return adminView;
  }
  return isApplicant(member) ? null : { ...adminView, email: null, status_reason: null };
}
