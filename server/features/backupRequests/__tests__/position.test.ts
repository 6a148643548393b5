import { randomUUID } from 'node:crypto';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { getTarget } from '@domain/geo';
import { MINUTE_MS } from '@domain/time';
import { getSuccessBody, START, TARGET } from '@test/support/apiClient';
import {
  buildFix,
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const FIX_POSITION = { ...START, position_source: 'fix' };
const TARGET_POSITION = {
  ...getTarget(TARGET),
  position_recorded_at: null,
  position_source: 'target',
};

const server = setUpServer();
let admin, member, task, engagement;
beforeEach(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
  ({ engagement, task } = await createAcceptedTask(admin, member));
});

async function requestBackup(fix?) {
  return getSuccessBody(
    await member.post('/backup-requests', { count: 1, fix, id: randomUUID(), task_id: task.id }),
  );
}

test('a request takes the position of its fix', async () => {
  expect(await requestBackup(buildFix(server, engagement))).toMatchObject(FIX_POSITION);
});

test('a fix that is already stored wins over a later position', async () => {
  const fix = buildFix(server, engagement);
  await uploadFix(server, member, engagement, fix);
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, member, engagement, { lat: 58 });
  expect(await requestBackup(fix)).toMatchObject(FIX_POSITION);
});

test("a request without a fix takes the unit's position", async () => {
  await uploadFix(server, member, engagement);
  expect(await requestBackup()).toMatchObject(FIX_POSITION);
});

test('a request takes the target while sharing is off', async () => {
  const fix = buildFix(server, engagement);
  await uploadFix(server, member, engagement, fix);
  await member.patch('/me', { sharing_enabled: false });
  expect(await requestBackup(fix)).toMatchObject(TARGET_POSITION);
});

test.each([{ lat: 91 }, { accuracy_m: 101 }, { recorded_at: '2020-01-01T00:00:00Z' }])(
  'a request whose fix has %j takes the target',
  async (overrides) => {
    expect(await requestBackup(buildFix(server, engagement, overrides))).toMatchObject(
      TARGET_POSITION,
    );
  },
);

test.each([
  ['kept before', -MINUTE_MS, FIX_POSITION],
  ['cleared after', MINUTE_MS, TARGET_POSITION],
])('a copied fix is %s the retention period ends', async (_description, offsetMs, expected) => {
  const { id } = await requestBackup(buildFix(server, engagement));
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
  server.clock.advanceTime(FIX_RETENTION_MS + offsetMs);
  await server.runJobs();
  const session = await server.signInMember(member);
  expect(await session.get(`/backup-requests/${id}`)).toMatchObject({ body: expected });
});

test('a copied fix is cleared when the requester deletes their account', async () => {
  await requestBackup(buildFix(server, engagement));
  await member.delete('/me', { password: PASSWORD });
  expect(await admin.listItems('/backup-requests')).toMatchObject([TARGET_POSITION]);
});
