import type { TeamInput } from '@domain/teams';
import { deleteTeam, patchTeam, postTeam } from '@/data/services/teams';
import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';

export function useTeamSave({ isNew }: { isNew: boolean }): OnlineWrite<TeamInput> {
  return useOnlineWrite(async (api, input: TeamInput) => ({
    teams: [await (isNew ? postTeam(api, input) : patchTeam(api, input.id, input))],
  }));
}

export function useTeamDeletion(): OnlineWrite<string> {
  return useOnlineWrite(async (api, teamId: string) => ({
    teams: [await deleteTeam(api, teamId)],
  }));
}
