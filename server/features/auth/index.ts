import { emptyReplySchema } from '@domain/apiReplies';
import {
  codeRequestSchema,
  codeSignInSchema,
  credentialsSchema,
  passwordChangeSchema,
  registrationSchema,
  sessionGrantSchema,
} from '@domain/auth';
import { Created } from '@server/core/rowWrites';
import { endSession } from '@server/core/sessions';
import { getClientAddress } from '@server/http/clientAddress';
import { definePublicRoute, defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { registerMember, signInMember } from './accounts';
import { watchExternalRevocations } from './externalRevocations';
import { limitGuesses } from './guessLimits';
import { authorizePasswordChange, findOwnPasswordHash, replacePassword } from './passwordChanges';
import { requestSignInCode, signInWithCode } from './signInCodes';

export const authFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/register',
      summary: 'Register as a pending member of an organization',
      body: registrationSchema,
      replies: { 201: sessionGrantSchema },
      handle: async ({ body, request, services }) =>
        new Created(
          await limitGuesses(
            services,
            { account: body.email, failureCode: 'unknown_organization_code', request },
            () => registerMember(services, body),
          ),
        ),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/login',
      summary: 'Start a session',
      body: credentialsSchema,
      replies: { 200: sessionGrantSchema },
      handle: ({ body, request, services }) =>
        limitGuesses(
          services,
          { account: body.email, failureCode: 'wrong_credentials', request },
          () => signInMember(services, body),
        ),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/logout',
      summary: 'End this session and its sockets',
      access: 'signed_in',
      replies: { 200: emptyReplySchema },
      handle: async ({ runWrite }) => {
        await runWrite((context) => {
          endSession(context, context.caller.session_id);
        });
        return {};
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/code',
      summary: 'Send a sign-in code by e-mail, if the address has an account',
      body: codeRequestSchema,
      replies: { 200: emptyReplySchema },
      handle: async ({ body, request, services }) => {
        await requestSignInCode(services, body.email, getClientAddress(request));
        return {};
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/code/login',
      summary: 'Use a sign-in code to set a new password, start a session and end all others',
      body: codeSignInSchema,
      replies: { 200: sessionGrantSchema },
      handle: ({ body, request, services }) =>
        limitGuesses(
          services,
          { account: body.email, failureCode: 'wrong_sign_in_code', request },
          () => signInWithCode(services, body),
        ),
    }),
    defineRoute({
      method: 'post',
      path: '/me/password',
      summary: 'Change your password and end your other sessions',
      access: 'signed_in',
      body: passwordChangeSchema,
      replies: { 200: emptyReplySchema },
      handle: async ({ body, request, runRead, runWrite, services }) => {
        const memberId = runRead(({ caller }) => caller.id);
        const passwordHash = await limitGuesses(
          services,
          { account: memberId, failureCode: 'wrong_password', request },
          () => authorizePasswordChange(body, runRead(findOwnPasswordHash)),
        );
        await runWrite((context) => {
          replacePassword(context, context.caller.id, passwordHash, context.caller.session_id);
        });
        return {};
      },
    }),
  ],
  startListeners: watchExternalRevocations,
};
