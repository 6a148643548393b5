import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startTestServer } from '@test/support/testServer';

const INDEX_HTML = '<title>Kerteriz</title>';

let server, webAppDirectory;
beforeAll(async () => {
  webAppDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  mkdirSync(path.join(webAppDirectory, 'assets'));
  writeFileSync(path.join(webAppDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(webAppDirectory, 'assets/main-1a2b.js'), 'void 0;'.repeat(1000));
  server = await startTestServer({ environment: { TRUST_PROXY: '1' }, webAppDirectory });
});
afterAll(async () => {
  await server.stop();
  rmSync(webAppDirectory, { recursive: true });
});

const fetchPath = (urlPath, headers = {}) =>
  fetch(server.url + urlPath, { headers, redirect: 'manual' });

test.each(['/', '/app'])('%s redirects to /app/', async (urlPath) => {
  const { headers } = await fetchPath(urlPath);
  expect(headers.get('location')).toBe('/app/');
});

test.each(['/app/', '/app/register?code=ABCD2345', '/app/settings/teams'])(
  '%s serves the page',
  async (urlPath) => {
    const response = await fetchPath(urlPath);
    expect(await response.text()).toBe(INDEX_HTML);
  },
);

test.each([
  ['/app/', 'no-cache'],
  ['/app/assets/main-1a2b.js', 'immutable'],
])('%s is served with Cache-Control %s', async (urlPath, directive) => {
  const { headers } = await fetchPath(urlPath);
  expect(headers.get('cache-control')).toContain(directive);
});

test('a missing asset is a 404, not the page', async () => {
  const { status } = await fetchPath('/app/assets/main-0000.js');
  expect(status).toBe(404);
});

test.each(['br', 'gzip'])('an asset is compressed with %s', async (encoding) => {
  const { headers } = await fetchPath('/app/assets/main-1a2b.js', { 'Accept-Encoding': encoding });
  expect(headers.get('content-encoding')).toBe(encoding);
});

test.each([
  ['/app/', "script-src 'self';"],
  ['/tasks', "default-src 'none';"],
])('the CSP of %s has %s', async (urlPath, directive) => {
  const { headers } = await fetchPath(urlPath);
  expect(headers.get('content-security-policy')).toContain(directive);
});

test.each([
  ['/app/', 'http', false],
  ['/app/', 'https', true],
  ['/tasks', 'http', false],
  ['/tasks', 'https', true],
])('%s over %s has HSTS: %s', async (urlPath, protocol, isExpected) => {
  const { headers } = await fetchPath(urlPath, { 'X-Forwarded-Proto': protocol });
  expect(headers.has('strict-transport-security')).toBe(isExpected);
});
