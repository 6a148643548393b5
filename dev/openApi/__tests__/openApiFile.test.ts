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

test('a creating route refers to the row component for 201 and for a repeat', () => {
  const content = { 'application/json': { schema: { $ref: '#/components/schemas/Task' } } };

  expect(document.paths['/tasks'].post.responses).toMatchObject({
    200: { content },
    201: { content },
  });
});

test('a file route lists its media types', () => {
  expect(document.paths['/photos/{id}'].get.responses[200].content).toEqual({ 'image/jpeg': {} });
});

test('a text field states its length limits', () => {
  const { schema } = document.paths['/tasks'].post.requestBody.content['application/json'];

  expect(schema.properties.title).toEqual({ maxLength: 80, minLength: 3, type: 'string' });
});

test('every reference resolves', () => {
  const references = new Set(JSON.stringify(document).match(/(?<="\$ref":"#\/)[^"]+/g));

  expect(references).toContain('components/schemas/Task');
  for (const reference of references) {
    expect(document).toHaveProperty(reference.split('/'));
  }
});
