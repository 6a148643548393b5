import { credentialsSchema, registrationSchema } from '@domain/auth';
import { Created } from '@server/core/rowWrites';
import { endSession } from '@server/core/sessions';
import { definePublicRoute, defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { registerMember, signInMember } from './accounts';

export const authFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/register',
      summary: 'Register as a pending member of an organization',
      body: registrationSchema,
      handle: async ({ body, services }) => new Created(await registerMember(services, body)),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/login',
      summary: 'Start a session',
      body: credentialsSchema,
      handle: ({ body, services }) => signInMember(services, body),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/logout',
      summary: 'End this session and its sockets',
      access: 'signed_in',
      handle: ({ runWrite }) =>
        runWrite((context) => {
          endSession(context, context.caller.session_id);
        }),
    }),
  ],
};
