import { errorBodySchema, HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';
import { FEATURES } from '@server/features';
import { findJsonReplySchema } from '@dev/openApi/buildOpenApiDocument';

/** Every route, by a key such as `GET /tasks/:id`. */
export const ROUTE_BY_KEY = Object.fromEntries(
  FEATURES.flatMap(({ routes }) => routes).map((route) => [
    `${route.method.toUpperCase()} ${route.path}`,
    route,
  ]),
);

/** Parsing fails on a missing field and strips an undeclared one, so only an exact match is equal. */
export function expectExactMatch(schema, body) {
  expect(body).toEqual(schema.parse(body));
}

export function expectDeclaredReply({ replies }, { mediaType, status, text }) {
  if (status >= 400) {
    const body = JSON.parse(text);
    expectExactMatch(errorBodySchema, body);
    expect(status).toBe(HTTP_STATUS_BY_ERROR_CODE[body.error.code]);
  } else if (mediaType === 'application/json') {
    const schema = findJsonReplySchema(replies, status);
    expect(schema).toBeDefined();
    expectExactMatch(schema, JSON.parse(text));
  } else {
    expect(status).toBe(200);
    expect(replies.raw?.mediaTypes).toContain(mediaType);
  }
}
