import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig } from '@server/config';
import { lockDataDirectory } from '@server/dataDirectory';
import { createApiClient } from '@test/support/apiClient';
import { runCrashRounds } from '@test/support/crashRounds';
import { startServerInDirectory } from '@test/support/dataDirectory';
import { buildMessageInput } from '@test/support/messages';
import { spawnServer } from '@test/support/serverProcess';

jest.setTimeout(120_000);

// Inside the project, because the build loads its libraries from node_modules.
const buildDirectory = path.resolve(`.cache/server-${randomUUID()}`);
const nodeArguments = [path.join(buildDirectory, 'main.js')];
beforeAll(() => {
  execFileSync('npx', [
    'vite',
    'build',
    '-c',
    'vite.server.config.mts',
    '--outDir',
    buildDirectory,
  ]);
});
afterAll(() => rmSync(buildDirectory, { force: true, recursive: true }));

const directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
const createDataDirectory = () => mkdtempSync(path.join(directory, 'data-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function startSeededProcess(environment = {}) {
  const DATA_DIR = createDataDirectory();
  const seedServer = await startServerInDirectory(DATA_DIR);
  const { admin } = await seedServer.createOrganization();
  await seedServer.stop();
  const server = spawnServer({ DATA_DIR, ...environment }, nodeArguments);
  return { ...server, admin, DATA_DIR, url: await server.waitForUrl() };
}

test('a DATA_DIR that cannot be created stops the start with a message', async () => {
  const DATA_DIR = path.join(directory, 'file');
  writeFileSync(DATA_DIR, '');
  expect(await spawnServer({ DATA_DIR }, nodeArguments).exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`DATA_DIR ${DATA_DIR} is not writable`),
  });
});

describe('a running server', () => {
  let server;
  beforeAll(async () => {
    server = await startSeededProcess({ METRICS_PORT: '0' });
  });
  afterAll(() => server.stopProcess('SIGKILL'));

  test('keeps a second server or a restore out of its DATA_DIR', () => {
    expect(() => lockDataDirectory(parseConfig({ DATA_DIR: server.DATA_DIR }))).toThrow(
      'in use by a running server',
    );
  });

  test('makes a second server on its PORT exit with a message', async () => {
    const PORT = new URL(server.url).port;
    expect(
      await spawnServer({ DATA_DIR: createDataDirectory(), PORT }, nodeArguments).exited,
    ).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`PORT ${PORT} is already in use`),
    });
  });

  test('counts a request on METRICS_PORT by its route pattern', async () => {
    await createApiClient(server.url, server.admin.token).get(`/tasks/${server.admin.id}`);
    const response = await fetch(await server.waitForUrl('Metrics are at'));
    expect(await response.text()).toContain(
      '_count{method="GET",route="/tasks/:id",status="404"} 1',
    );
  });

  test('serves no metrics on PORT', async () => {
    expect(await createApiClient(server.url).get('/metrics')).toMatchObject({ status: 404 });
  });
});

describe('SIGTERM', () => {
  let server;
  beforeEach(async () => {
    server = await startSeededProcess();
  });
  afterEach(() => server.stopProcess('SIGKILL'));

  /** Resolves once the server has read the headers and waits for the body. */
  async function startMessageRequest() {
    const { org_id, token } = server.admin;
    const request = createRequest(`${server.url}/channels/${org_id}/messages`, {
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
      method: 'POST',
    });
    await once(request, 'continue');
    return request;
  }

  test('lets a request in flight finish', async () => {
    const request = await startMessageRequest();
    void server.stopProcess('SIGTERM');
    await server.waitForOutput('Stopping on SIGTERM');
    const [response] = await once(request.end(JSON.stringify(buildMessageInput())), 'response');
    expect(response.resume().statusCode).toBe(201);
  });

  test('exits with 0 even if a request never finishes', async () => {
    const request = await startMessageRequest();
    const [{ exitCode }] = await Promise.all([
      server.stopProcess('SIGTERM'),
      once(request, 'error'),
    ]);
    expect(exitCode).toBe(0);
  });
});

test('SIGKILL under load loses no acknowledged fix, message or photo', async () => {
  expect(await runCrashRounds(createDataDirectory(), 3, nodeArguments)).toMatchObject({
    integrity: 'ok',
    missingKeys: [],
  });
});
