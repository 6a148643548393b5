import type { Request, Response } from 'express';
import { z } from 'zod';

import { idSchema } from '@domain/fields';
import { parseInput } from '@server/core/apiError';
import type { MemberReadContext, MemberWriteContext, Services } from '@server/core/context';
import {
  authorizeCaller,
  hashToken,
  parseBearerToken,
  renewSession,
  type Access,
} from '@server/core/sessions';
import {
  readAsMember,
  runAsSystem,
  writeAsMember,
  type WriteOptions,
} from '@server/core/transactions';
import type { Caller } from '@server/db/unscoped';

import { getClientAddress } from './clientAddress';
import { getIdempotencyKey, runIdempotently } from './idempotency';
import type { HandlerResult, Replies } from './replies';
import { readJsonBody } from './requestBody';

const pathParametersSchema = z.object({ id: idSchema.default('') });

interface RouteDescription<Body = unknown, Query = unknown> {
  /** The JSON body. A route without one leaves the request stream unread. */
  body?: z.ZodType<Body>;
  /** The media type of a binary body, which the handler reads itself. */
  bodyMediaType?: string;
  method: 'delete' | 'get' | 'patch' | 'post' | 'put';
  path: string;
  query?: z.ZodType<Query>;
  replies: Replies;
  summary: string;
}

interface PublicCall<Body, Query> {
  body: Body;
  /** The `:id` of the path, or an empty string if it has none. */
  id: string;
  query: Query;
  request: Request;
  response: Response;
  services: Services;
}

interface MemberCall<Body, Query> extends PublicCall<Body, Query> {
  runRead: <Result>(work: (context: MemberReadContext) => Result) => Result;
  /** Call once per request: a repeated Idempotency-Key resolves with the first call's result. */
  runWrite: <Result>(
    work: (context: MemberWriteContext) => Result,
    options?: WriteOptions,
  ) => Promise<Result>;
}

interface PublicRouteDefinition<Declared extends Replies, Body, Query> extends RouteDescription<
  Body,
  Query
> {
  handle: (call: PublicCall<Body, Query>) => HandlerResult<Declared>;
  replies: Declared;
}

interface MemberRouteDefinition<Declared extends Replies, Body, Query> extends RouteDescription<
  Body,
  Query
> {
  access: Access;
  handle: (call: MemberCall<Body, Query>) => HandlerResult<Declared>;
  /** The member's budget that a request counts against. Other traffic cannot exhaust `sosRequests`. */
  rateLimit?: 'memberRequests' | 'sosRequests';
  replies: Declared;
}

export interface Route extends RouteDescription {
  access: 'public' | Access;
  /** Resolves with the JSON reply, unless the handler has already written the response. */
  handleRequest: (services: Services, request: Request, response: Response) => Promise<unknown>;
}

async function parseCall<Body, Query>(
  description: RouteDescription<Body, Query>,
  services: Services,
  request: Request,
  response: Response,
): Promise<PublicCall<Body, Query>> {
  const { id } = parseInput(pathParametersSchema, request.params);
  const query = description.query && parseInput(description.query, request.query);
  const body =
    description.body && parseInput(description.body, await readJsonBody(request, response));
  return { body: body as Body, id, query: query as Query, request, response, services };
}

export function definePublicRoute<Declared extends Replies, Body = undefined, Query = undefined>({
  handle,
  ...description
}: PublicRouteDefinition<Declared, Body, Query>): Route {
  return {
    ...description,
    access: 'public',
    handleRequest: async (services, request, response) => {
      // Public reads cost no more than a refusal, and every unit behind a proxy makes them.
      if (description.method !== 'get') {
        await services.limits.anonymousWrites.consumePoint(getClientAddress(request));
      }
      return handle(await parseCall(description, services, request, response));
    },
  };
}

/** Declares a route that needs a session. `access` is checked before the body is read. */
export function defineRoute<Declared extends Replies, Body = undefined, Query = undefined>({
  handle,
  rateLimit = 'memberRequests',
  ...description
}: MemberRouteDefinition<Declared, Body, Query>): Route {
  // The guards show an inactive member nothing, so routes about one's own account run as the system.
  const runInScope = <Result>(context: MemberReadContext, work: () => Result): Result =>
    description.access === 'signed_in' ? runAsSystem(context, work) : work();

  return {
    ...description,
    handleRequest: async (services, request, response) => {
      const tokenHash = hashToken(parseBearerToken(request.headers.authorization));
      const loadCaller = (): Caller => authorizeCaller(services, tokenHash, description.access);
      const caller = loadCaller();
      await services.limits[rateLimit].consumePoint(caller.id);
      renewSession(services, caller);
      const idempotencyKey = getIdempotencyKey(request);
      return handle({
        ...(await parseCall(description, services, request, response)),
        runRead: (work) =>
          readAsMember(services, loadCaller(), (context) =>
            runInScope(context, () => work(context)),
          ),
        runWrite: (work, options) =>
          writeAsMember(
            services,
            loadCaller,
            (context) => runInScope(context, () => runIdempotently(context, idempotencyKey, work)),
            options,
          ),
      });
    },
  };
}
