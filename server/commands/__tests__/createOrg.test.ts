import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listOrgIds } from '@server/db/unscoped';
import { runAdminCommand } from '@test/support/adminCommand';
import { createApiClient } from '@test/support/apiClient';
import { startServerInDirectory } from '@test/support/dataDirectory';
import { PASSWORD } from '@test/support/testServer';

// Each test starts npm and compiles the command.
jest.setTimeout(90_000);

let server, dataDirectory;
beforeAll(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  server = await startServerInDirectory(dataDirectory);
});
afterAll(async () => {
  await server.stop();
  rmSync(dataDirectory, { recursive: true });
});

function runCreateOrg(email, standardInput) {
  const options = [
    '--name',
    'İzmir İtfaiyesi',
    '--admin-name',
    'Deniz Aksoy',
    '--admin-email',
    email,
  ];
  return runAdminCommand(dataDirectory, ['create-org', '--json', ...options], standardInput);
}

test('the new admin can sign in to the running server', async () => {
  const email = `${randomUUID()}@example.org`;
  const { stdout } = await runCreateOrg(email, `${PASSWORD}\r\n`);
  const {
    body: { token },
  } = await server.anonymous.post('/auth/login', { email, password: PASSWORD });
  const { body: profile } = await createApiClient(server.url, token).get('/me');
  expect(profile).toMatchObject({
    member: { role: 'admin', status: 'active' },
    organization: { name: 'İzmir İtfaiyesi' },
  });
  expect(JSON.parse(stdout)).toEqual({
    id: profile.organization.id,
    join_code: profile.organization.join_code,
  });
});

test('a taken e-mail address fails and creates no organization', async () => {
  const { admin } = await server.createOrganization();
  const orgIds = listOrgIds(server.db);
  await expect(runCreateOrg(admin.email, PASSWORD)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('email is already registered'),
  });
  expect(listOrgIds(server.db)).toEqual(orgIds);
});

test('an empty standard input fails and names the password', async () => {
  await expect(runCreateOrg('deniz@example.org', '')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('password:'),
  });
});
