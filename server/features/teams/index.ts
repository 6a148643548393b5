import { teamInputSchema, teamPatchSchema, teamSchema } from '@domain/teams';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { createTeam, deleteTeam, updateTeam } from './teams';

export const teamsCollection: Collection<'teams'> = {
  name: 'teams',
  audience: { kind: 'organization' },
  snapshot: { condition: 'deleted_at IS NULL', recentCount: 0 },
  sortColumn: 'created_at',
};

export const teamsFeature: Feature = {
  routes: [
    defineListRoute('teams', { path: '/teams', condition: 'deleted_at IS NULL' }),
    defineGetRoute('teams', '/teams/:id'),
    defineRoute({
      method: 'post',
      path: '/teams',
      summary: 'Create a team',
      access: 'admin',
      body: teamInputSchema,
      replies: { 200: teamSchema, 201: teamSchema },
      handle: ({ body, runWrite }) => runWrite((context) => createTeam(context, body)),
    }),
    defineRoute({
      method: 'patch',
      path: '/teams/:id',
      summary: 'Change a team',
      access: 'admin',
      body: teamPatchSchema,
      replies: { 200: teamSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => updateTeam(context, id, body)),
    }),
    defineRoute({
      method: 'delete',
      path: '/teams/:id',
      summary: 'Delete a team',
      access: 'admin',
      replies: { 200: teamSchema },
      handle: ({ id, runWrite }) => runWrite((context) => deleteTeam(context, id)),
    }),
  ],
};
