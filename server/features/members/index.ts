import { profileSchema } from '@domain/auth';
import { memberPatchSchema, memberSchema, profilePatchSchema } from '@domain/members';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { deleteAccount } from './deleteAccount';
import { presentMember, VISIBLE_MEMBER_CONDITION } from './presentMember';
import { getProfile, updateProfile } from './profile';
import { updateMember } from './updateMember';

export const membersCollection: Collection<'members'> = {
  name: 'members',
  audience: { kind: 'organization' },
  booleanColumns: ['on_duty', 'sharing_enabled'],
  presentRow: presentMember,
  snapshot: { condition: 'deleted_at IS NULL', recentCount: 0 },
  sortColumn: 'created_at',
};

export const membersFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me',
      summary: 'Read your own profile',
      access: 'signed_in',
      replies: { 200: profileSchema },
      handle: ({ runRead }) => runRead(getProfile),
    }),
    defineRoute({
      method: 'patch',
      path: '/me',
      summary: 'Change your own settings',
      access: 'signed_in',
      body: profilePatchSchema,
      replies: { 200: profileSchema },
      handle: ({ body, runWrite }) => runWrite((context) => updateProfile(context, body)),
    }),
    defineRoute({
      method: 'delete',
      path: '/me',
      summary: 'Delete your account, personal details and position history',
      access: 'signed_in',
      replies: { 200: profileSchema },
      handle: ({ runWrite }) => runWrite(deleteAccount),
    }),
    defineListRoute('members', {
      path: '/members',
      condition: `deleted_at IS NULL AND (${VISIBLE_MEMBER_CONDITION})`,
      filterColumns: ['status', 'team_id'],
    }),
    defineGetRoute('members', '/members/:id'),
    defineRoute({
      method: 'patch',
      path: '/members/:id',
      summary: "Change a member's status, role or team",
      access: 'admin',
      body: memberPatchSchema,
      replies: { 200: memberSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => updateMember(context, id, body)),
    }),
  ],
};
