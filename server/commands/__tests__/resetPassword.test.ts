import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runAdminCommand } from '@test/support/adminCommand';
import { startServerInDirectory } from '@test/support/dataDirectory';
import { waitUntil } from '@test/support/waitUntil';

// Each run starts npm and compiles the command.
jest.setTimeout(90_000);

const NEW_PASSWORD = 'yeni şifre 2027';

let server, dataDirectory, member, socket, otherSocket;

function runResetPassword(email) {
  return runAdminCommand(dataDirectory, ['reset-password', '--email', email], `${NEW_PASSWORD}\n`);
}

beforeAll(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  server = await startServerInDirectory(dataDirectory);
  const organization = await server.createOrganization();
  member = await organization.addMember();
  socket = await server.connectSocket(member);
  otherSocket = await server.connectSocket(organization.admin);
  await runResetPassword(member.email.toUpperCase());
});
afterAll(async () => {
  await server.stop();
  rmSync(dataDirectory, { recursive: true });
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
