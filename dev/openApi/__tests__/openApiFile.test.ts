import { readFileSync } from 'node:fs';

import { OPENAPI_FILE_PATH, renderOpenApiJson } from '../openApiFile';

const document = JSON.parse(renderOpenApiJson());

test('docs/openapi.json matches the routes (regenerate it with npm run docs:api)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE_PATH, 'utf8'))).toEqual(document);
});

test('a member route requires a token and states its access level', () => {
  expect(document.paths['/tasks'].post).toMatchObject({
    security: [{ bearerToken: [] }],
    'x-access': 'dispatcher',
  });
});

test('a public route requires no token', () => {
  expect(document.paths['/auth/login'].post.security).toEqual([]);
});

test('an operation lists its path and query parameters', () => {
  expect(document.paths['/operations/{id}/export'].get.parameters).toMatchObject([
    { in: 'path', name: 'id', required: true },
    { in: 'query', name: 'format', required: true },
    { in: 'query', name: 'locale', required: false },
  ]);
});

test('a body field with a default value is optional', () => {
  const { schema } = document.paths['/device-report'].put.requestBody.content['application/json'];

  expect(Object.keys(schema.properties)).toContain('battery');
  expect(schema.required).toEqual(['gps', 'permission']);
});
