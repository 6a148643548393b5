import { z } from 'zod';

import { errorBodySchema } from '@domain/errors';
import { idSchema } from '@domain/fields';
import type { Replies, ReplySchema } from '@server/http/replies';
import type { Route } from '@server/http/route';

import { convertComponentSchemas, convertSchema } from './jsonSchemas';

type JsonObject = Record<string, unknown>;

const ACCESS_DESCRIPTIONS: Record<Route['access'], string> = {
  admin: 'Requires an active admin.',
  dispatcher: 'Requires an active dispatcher or admin.',
  field: 'Requires an active member.',
  public: 'Requires no session.',
  signed_in: 'Requires a session; the member need not be active.',
};

function buildJsonContent(schema: z.core.$ZodType): JsonObject {
  return { 'application/json': { schema: convertSchema(schema) } };
}

function listParameters({ path, query }: Route): JsonObject[] {
  const { properties = {}, required = [] } = convertSchema(query ?? z.object({}));
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    in: 'query',
    name,
    required: required.includes(name),
    schema,
  }));
  const idParameter = { in: 'path', name: 'id', required: true, schema: convertSchema(idSchema) };
  return path.includes(':id') ? [idParameter, ...queryParameters] : queryParameters;
}

function buildRequestBody({ body, bodyMediaType }: Route): JsonObject | undefined {
  if (body) {
    return { content: buildJsonContent(body), required: true };
  }
  return bodyMediaType ? { content: { [bodyMediaType]: {} }, required: true } : undefined;
}

export function findJsonReplySchema(replies: Replies, status: 200 | 201): ReplySchema | undefined {
  const returnedSchema = replies[status];
  const rawSchema = status === 200 ? replies.raw?.jsonSchema : undefined;
  return returnedSchema && rawSchema
    ? z.union([returnedSchema, rawSchema])
    : (returnedSchema ?? rawSchema);
}

function buildResponses({ replies }: Route): JsonObject {
  const okSchema = findJsonReplySchema(replies, 200);
  const createdSchema = findJsonReplySchema(replies, 201);
  const fileContent =
    replies.raw?.mediaTypes &&
    Object.fromEntries(replies.raw.mediaTypes.map((mediaType) => [mediaType, {}]));
  const okContent = okSchema ? buildJsonContent(okSchema) : fileContent;
  return {
    200: okContent && {
      content: okContent,
      description: createdSchema ? 'Nothing was created' : 'OK',
    },
    201: createdSchema && { content: buildJsonContent(createdSchema), description: 'Created' },
    default: { $ref: '#/components/responses/Error' },
  };
}

function buildOperation(route: Route): JsonObject {
  return {
    description: ACCESS_DESCRIPTIONS[route.access],
    parameters: listParameters(route),
    requestBody: buildRequestBody(route),
    responses: buildResponses(route),
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    summary: route.summary,
    'x-access': route.access,
  };
}

export function buildOpenApiDocument(routes: readonly Route[], version: string): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const route of routes) {
    const pathTemplate = route.path.replace(':id', '{id}');
    paths[pathTemplate] = { ...paths[pathTemplate], [route.method]: buildOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Kerteriz API', version },
    paths,
    components: {
      responses: {
        Error: {
          content: buildJsonContent(errorBodySchema),
          description: 'The request failed. `x-http-status` maps each code to its status.',
        },
      },
      schemas: convertComponentSchemas(),
      securitySchemes: { bearerToken: { scheme: 'bearer', type: 'http' } },
    },
  };
}
