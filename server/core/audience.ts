import type { SyncedRow } from '@domain/fields';
import { hasRole, type Role } from '@domain/members';
import { DAY_MS, toTimestamp } from '@domain/time';

import type { Audience } from './collection';
import type { MemberReadContext } from './context';

// An Audience has two readings, kept side by side: a SQL condition and a set of socket rooms.

/** Bounds a socket's rooms. Later messages reach field members through `/sync` alone. */
const CLOSED_CHANNEL_ROOM_TTL_MS = 7 * DAY_MS;

export const rooms = {
  /** Organization data for one member. Their sockets leave it when they stop being active. */
  forActiveMember: (memberId: string): string => `active-member:${memberId}`,
  forChannel: (channelId: string): string => `channel:${channelId}`,
  /** The member's own profile and pushes, whatever their status. */
  forMember: (memberId: string): string => `member:${memberId}`,
  forOrganization: (orgId: string): string => `organization:${orgId}`,
  forRole: (orgId: string, role: Role): string => `role:${orgId}:${role}`,
  forSession: (sessionId: string): string => `session:${sessionId}`,
  forTeam: (teamId: string): string => `team:${teamId}`,
};

/** A condition on a row of `members`: they may read the channel whose id is the SQL expression `channelId`. */
export function getChannelMemberCondition(channelId: string): string {
  return `(members.role <> 'field' OR ${channelId} IN (members.org_id, members.team_id) OR EXISTS (
    SELECT 1 FROM engagements
    WHERE member_id = members.id AND operation_id = ${channelId} AND accepted_at IS NOT NULL
  ))`;
}

/** A condition that holds for the rows of table `name` that the acting member, who has `role`, may read. */
export function getAudienceCondition(
  { audience, name }: { audience: Audience; name: string },
  role: Role,
): string {
  const isDispatcher = hasRole({ role }, 'dispatcher');
  switch (audience.kind) {
    case 'channel': {
      const memberCondition = getChannelMemberCondition(`${name}.${audience.column}`);
      return isDispatcher
        ? 'TRUE'
        : `EXISTS (SELECT 1 FROM members WHERE id = acting_member_id() AND ${memberCondition})`;
    }
    case 'member': {
      return isDispatcher ? 'TRUE' : `${audience.column} = acting_member_id()`;
    }
    case 'members': {
      return isDispatcher
        ? 'TRUE'
        : `acting_member_id() IN (SELECT value FROM json_each(${audience.column}))`;
    }
    case 'organization': {
      return 'TRUE';
    }
    case 'owner': {
      return `${audience.column} = acting_member_id()`;
    }
  }
}

export function listDispatcherRooms(orgId: string): string[] {
  return [rooms.forRole(orgId, 'admin'), rooms.forRole(orgId, 'dispatcher')];
}

/** The rooms that hold everyone who may read `row`. */
export function listAudienceRooms(audience: Audience, row: SyncedRow): string[] {
  if (audience.kind === 'organization') {
    return [rooms.forOrganization(row.org_id)];
  }
  const id = String(Reflect.get(row, audience.column));
  const dispatcherRooms = listDispatcherRooms(row.org_id);
  switch (audience.kind) {
    case 'channel': {
      return [...dispatcherRooms, rooms.forChannel(id)];
    }
    case 'member': {
      return [...dispatcherRooms, rooms.forActiveMember(id)];
    }
    case 'members': {
      const memberIds = Reflect.get(row, audience.column) as string[];
      return [...dispatcherRooms, ...memberIds.map((memberId) => rooms.forActiveMember(memberId))];
    }
    case 'owner': {
      return [rooms.forActiveMember(id)];
    }
  }
}

/** Dispatchers and admins need none, as their role's room receives every channel. */
function listChannelRooms({ caller, db, now, services }: MemberReadContext): string[] {
  if (hasRole(caller, 'dispatcher')) {
    return [];
  }
  const condition = getAudienceCondition(services.collections.channels, caller.role);
  return db
    .queryColumn<string>(
      `SELECT id FROM channels WHERE closed_at IS NULL AND ${condition}
       UNION ALL SELECT id FROM channels WHERE closed_at > ? AND ${condition}`,
      toTimestamp(Date.parse(now) - CLOSED_CHANNEL_ROOM_TTL_MS),
    )
    .map((channelId) => rooms.forChannel(channelId));
}

/** The rooms that the caller's socket belongs in. A member who is not active gets only their own. */
export function listCallerRooms(context: MemberReadContext): string[] {
  const { caller } = context;
  const ownRooms = [rooms.forMember(caller.id), rooms.forSession(caller.session_id)];
  if (caller.status !== 'active') {
    return ownRooms;
  }
  const teamRooms = caller.team_id === null ? [] : [rooms.forTeam(caller.team_id)];
  return [
    ...ownRooms,
    ...teamRooms,
    ...listChannelRooms(context),
    rooms.forActiveMember(caller.id),
    rooms.forOrganization(caller.org_id),
    rooms.forRole(caller.org_id, caller.role),
  ];
}
