import { z } from 'zod';

import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody, type ErrorCode } from '@domain/errors';
import { idSchema } from '@domain/fields';
import type { Route } from '@server/http/route';

type JsonObject = Record<string, unknown>;

const ACCESS_DESCRIPTIONS: Record<Route['access'], string> = {
  admin: 'Requires an active admin.',
  dispatcher: 'Requires an active dispatcher or admin.',
  field: 'Requires an active member.',
  public: 'Requires no session.',
  signed_in: 'Requires a session; the member need not be active.',
};

/** These routes read the request stream themselves, so they declare no `body` schema. */
const BINARY_BODY_MEDIA_TYPES: Record<string, string> = {
  'put /layers/:id': 'application/octet-stream',
  'put /photos/:id': 'image/jpeg',
};

const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  error: z.object({
    code: z
      .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({ 'x-http-status': HTTP_STATUS_BY_ERROR_CODE }),
    field: z.string().optional(),
    message: z.string(),
  }),
});

function convertSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
  delete jsonSchema.$schema;
  return jsonSchema;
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

function buildRequestBody({ body, method, path }: Route): JsonObject | undefined {
  if (body) {
    return { content: { 'application/json': { schema: convertSchema(body) } }, required: true };
  }
  const mediaType = BINARY_BODY_MEDIA_TYPES[`${method} ${path}`];
  return mediaType ? { content: { [mediaType]: {} }, required: true } : undefined;
}

function buildOperation(route: Route): JsonObject {
  return {
    description: ACCESS_DESCRIPTIONS[route.access],
    parameters: listParameters(route),
    requestBody: buildRequestBody(route),
    responses: {
      '2XX': { description: 'Success' },
      default: { $ref: '#/components/responses/Error' },
    },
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
          content: { 'application/json': { schema: convertSchema(errorBodySchema) } },
          description: 'The request failed. `x-http-status` maps each code to its status.',
        },
      },
      securitySchemes: { bearerToken: { scheme: 'bearer', type: 'http' } },
    },
  };
}
