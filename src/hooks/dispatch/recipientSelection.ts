import type { Member } from '@domain/members';
import type { Recipients } from '@domain/operations';

export const NO_RECIPIENTS: Recipients = { member_ids: [], team_ids: [] };

/** A team stands for its members who are on duty. */
function listTeamMemberIds(members: readonly Member[], teamId: string): string[] {
  return members
    .filter(({ on_duty, team_id }) => on_duty && team_id === teamId)
    .map(({ id }) => id);
}

function toggleId(ids: readonly string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** The ids of those `members` whom `recipients` selects, by name or through their team. */
export function resolveMemberIds(recipients: Recipients, members: readonly Member[]): Set<string> {
  const memberIds = new Set(recipients.member_ids);
  const teamIds = new Set<null | string>(recipients.team_ids);
  return new Set(
    members
      .filter(({ id, on_duty, team_id }) => memberIds.has(id) || (on_duty && teamIds.has(team_id)))
      .map(({ id }) => id),
  );
}

export function toggleTeam(
  recipients: Recipients,
  teamId: string,
  members: readonly Member[],
): Recipients {
  const teamMemberIds = new Set(listTeamMemberIds(members, teamId));
  return {
    member_ids: recipients.member_ids.filter((id) => !teamMemberIds.has(id)),
    team_ids: toggleId(recipients.team_ids, teamId),
  };
}

/** Deselecting one member of a selected team replaces the team with its other members. */
export function toggleMember(
  { member_ids, team_ids }: Recipients,
  { id, on_duty, team_id }: Member,
  members: readonly Member[],
): Recipients {
  if (on_duty && team_id !== null && team_ids.includes(team_id)) {
    return {
      member_ids: toggleId([...member_ids, ...listTeamMemberIds(members, team_id)], id),
      team_ids: toggleId(team_ids, team_id),
    };
  }
  return { member_ids: toggleId(member_ids, id), team_ids };
}
