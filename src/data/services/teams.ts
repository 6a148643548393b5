import type { Team, TeamInput, TeamPatch } from '@domain/teams';

import type { ApiClient } from '../apiClient';

export function postTeam(api: ApiClient, data: TeamInput): Promise<Team> {
  return api.sendRequest({ data, method: 'post', url: '/teams' });
}

export function patchTeam(api: ApiClient, id: string, data: TeamPatch): Promise<Team> {
  return api.sendRequest({ data, method: 'patch', url: `/teams/${id}` });
}

export function deleteTeam(api: ApiClient, id: string): Promise<Team> {
  return api.sendRequest({ method: 'delete', url: `/teams/${id}` });
}
