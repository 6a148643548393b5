import type { Team, TeamInput, TeamPatch } from '@domain/teams';
import type { MemberWriteContext } from '@server/core/context';
import { getRow, selectRows } from '@server/core/rowReads';
import { createRowOnce, insertRow, updateRow, type Created } from '@server/core/rowWrites';

export function createTeam(context: MemberWriteContext, input: TeamInput): Created<Team> | Team {
  return createRowOnce(context, 'teams', { authorColumn: 'created_by', id: input.id }, () =>
    insertRow(context, 'teams', {
      ...input,
      created_at: context.now,
      created_by: context.caller.id,
    }),
  );
}

export function updateTeam(context: MemberWriteContext, id: string, patch: TeamPatch): Team {
  return updateRow(context, 'teams', getRow(context, 'teams', id).id, patch);
}

/** The team's members stay in the organization, without a team. */
export function deleteTeam(context: MemberWriteContext, id: string): Team {
  const team = getRow(context, 'teams', id);
  for (const member of selectRows(context, 'members', 'WHERE team_id = ?', team.id)) {
    updateRow(context, 'members', member.id, { team_id: null });
  }
  return updateRow(context, 'teams', team.id, { deleted_at: context.now });
}
