import {
  organizationPatchSchema,
  organizationSchema,
  publicAddressSchema,
} from '@domain/organizations';
import type { Collection } from '@server/core/collection';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { rotateJoinCode, updateOrganization } from './updateOrganization';

export const organizationsCollection: Collection<'organizations'> = {
  name: 'organizations',
  audience: { kind: 'organization' },
  presentRow: (organization, { role }) =>
    role === 'admin' ? organization : { ...organization, join_code: null },
  snapshot: { condition: 'TRUE', recentCount: 0 },
  sortColumn: 'created_at',
};

export const organizationsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'patch',
      path: '/organization',
      summary: "Change the organization's name, home view or time zone",
      access: 'admin',
      body: organizationPatchSchema,
      replies: { 200: organizationSchema },
      handle: ({ body, runWrite }) => runWrite((context) => updateOrganization(context, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/organization/join-code',
      summary: 'Replace the join code',
      access: 'admin',
      replies: { 200: organizationSchema },
      handle: ({ runWrite }) => runWrite(rotateJoinCode),
    }),
    defineRoute({
      method: 'get',
      path: '/organization/address',
      summary: 'Read the public address that invite links use',
      access: 'admin',
      replies: { 200: publicAddressSchema },
      handle: ({ services }) => ({ public_url: services.config.PUBLIC_URL ?? null }),
    }),
  ],
};
