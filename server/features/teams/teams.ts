import type { Team, TeamInput, TeamPatch } from '@domain/teams';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

function requireCompleteStation(team: Team): Team {
  if ((team.station_lat === null) !== (team.station_lng === null)) {
    const field = team.station_lat === null ? 'station_lat' : 'station_lng';
    throw new ApiError('invalid_input', 'Set station_lat and station_lng together', field);
  }
  return team;
}

export function createTeam(context: MemberWriteContext, input: TeamInput): Created<Team> | Team {
  return createRowOnce(context, 'teams', { authorColumn: 'created_by', id: input.id }, () =>
    requireCompleteStation(
      insertRow(context, 'teams', {
        ...input,
        created_at: context.now,
        created_by: context.caller.id,
      }),
    ),
  );
}

export function updateTeam(context: MemberWriteContext, id: string, patch: TeamPatch): Team {
  const team = getRow(context, 'teams', id);
  return requireCompleteStation(updateRow(context, 'teams', team.id, patch));
}

/** The team's members stay in the organization, without a team. */
export function deleteTeam(context: MemberWriteContext, id: string): Team {
  const team = getRow(context, 'teams', id);
  for (const member of selectRows(context, 'members', 'WHERE team_id = ?', team.id)) {
    updateRow(context, 'members', member.id, { team_id: null });
  }
  return updateRow(context, 'teams', team.id, { deleted_at: context.now });
}
