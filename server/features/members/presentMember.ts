import type { Member } from '@domain/members';
import type { Viewer } from '@server/core/collection';

/** Applicants and contact details are for admins. Device identifiers are for the member alone. */
export function presentMember(member: Member, viewer: Viewer): Member | null {
  if (viewer.id === member.id) {
    return member;
  }
  const adminView = { ...member, push_token: null, sharing_device_id: null };
  if (viewer.role === 'admin') {
    return adminView;
  }
  const isApplicant = member.status === 'pending' || member.status === 'rejected';
  return isApplicant ? null : { ...adminView, email: null, status_reason: null };
}
