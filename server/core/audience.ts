import type { SyncedRow } from '@domain/fields';
import { hasRole, type Role } from '@domain/members';

import type { Audience } from './collection';
import type { MemberReadContext } from './context';

// An Audience has two readings, kept side by side: a SQL condition and a set of socket rooms.

export const rooms = {
  /** Organization data for one member. Their sockets leave it when they stop being active. */
  forActiveMember: (memberId: string): string => `active-member:${memberId}`,
  /** The member's own profile and pushes, whatever their status. */
  forMember: (memberId: string): string => `member:${memberId}`,
  forOrganization: (orgId: string): string => `organization:${orgId}`,
  forRole: (orgId: string, role: Role): string => `role:${orgId}:${role}`,
  forSession: (sessionId: string): string => `session:${sessionId}`,
  forTeam: (teamId: string): string => `team:${teamId}`,
};

/** A condition that holds for the rows that the acting member, who has `role`, may read. */
export function getAudienceCondition(audience: Audience, role: Role): string {
  if (audience.kind === 'organization' || hasRole({ role }, 'dispatcher')) {
    return 'TRUE';
  }
  return `${audience.column} = acting_member_id()`;
}

/** The rooms that hold everyone who may read `row`. */
export function listAudienceRooms(audience: Audience, row: SyncedRow): string[] {
  if (audience.kind === 'organization') {
    return [rooms.forOrganization(row.org_id)];
  }
  const memberId = String(Reflect.get(row, audience.column));
  return [
    rooms.forRole(row.org_id, 'admin'),
    rooms.forRole(row.org_id, 'dispatcher'),
    rooms.forActiveMember(memberId),
  ];
}

/** The rooms that the caller's socket belongs in. A member who is not active gets only their own. */
export function listCallerRooms({ caller }: MemberReadContext): string[] {
  const ownRooms = [rooms.forMember(caller.id), rooms.forSession(caller.session_id)];
  if (caller.status !== 'active') {
    return ownRooms;
  }
  const teamRooms = caller.team_id === null ? [] : [rooms.forTeam(caller.team_id)];
  return [
    ...ownRooms,
    ...teamRooms,
    rooms.forActiveMember(caller.id),
    rooms.forOrganization(caller.org_id),
    rooms.forRole(caller.org_id, caller.role),
  ];
}
