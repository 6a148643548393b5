import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { parseConfig } from '@server/config';
import { openDatabase } from '@server/dataDirectory';
import { startTestServer } from '@test/support/testServer';
import { waitUntil } from '@test/support/waitUntil';

// Each run starts npm and compiles the command.
jest.setTimeout(90_000);

const NEW_PASSWORD = 'yeni şifre 2027';

let server, environment, member, socket, otherSocket;

function runResetPassword(email) {
  const execution = promisify(execFile)(
    'npm',
    ['run', '-s', 'admin', '--', 'reset-password', '--email', email],
    { env: { ...process.env, ...environment } },
  );
  execution.child.stdin.end(`${NEW_PASSWORD}\n`);
  return execution;
}

beforeAll(async () => {
  environment = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'kerteriz-test-')) };
  server = await startTestServer({ db: openDatabase(parseConfig(environment)), environment });
  const organization = await server.createOrganization();
  member = await organization.addMember();
  socket = await server.connectSocket(member);
  otherSocket = await server.connectSocket(organization.admin);
  await runResetPassword(member.email.toUpperCase());
});
afterAll(async () => {
  await server.stop();
  rmSync(environment.DATA_DIR, { recursive: true });
});

test('the new password signs in', async () => {
  expect(
    await server.anonymous.post('/auth/login', { email: member.email, password: NEW_PASSWORD }),
  ).toMatchObject({ status: 200 });
});

test("the member's session ends", async () => {
  expect(await member.get('/me')).toMatchObject({ status: 401 });
});

test("the running server disconnects only that member's socket", async () => {
  await waitUntil(() => socket.disconnected);
  expect(otherSocket.connected).toBe(true);
});

test('an unknown email fails with a message', async () => {
  await expect(runResetPassword('nobody@example.org')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email nobody@example.org'),
  });
});
