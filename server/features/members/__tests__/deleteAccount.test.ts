import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServerPerTest } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';
import { waitUntil } from '@test/support/waitUntil';

const LATITUDE = 57.612_345;
const IDEMPOTENCY_HEADER = { 'Idempotency-Key': 'key' };

const server = setUpServerPerTest();
let organization, admin, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server, {
    email: 'cagla@example.org',
    full_name: 'Çağla Öz',
  }));
});

function listTablesContaining(text) {
  return server.db
    .queryColumn("SELECT name FROM main.sqlite_schema WHERE type = 'table'")
    .filter((table) =>
      JSON.stringify(server.db.queryRows(`SELECT * FROM main.${table}`)).includes(text),
    );
}

test.each(['Çağla', 'cagla@example.org', String(LATITUDE)])(
  'no table contains %s afterwards',
  async (text) => {
    const { engagement, task } = await createAcceptedTask(admin, member);
    await uploadFix(server, member, engagement, { lat: LATITUDE });
    const backupRequest = getSuccessBody(
      await member.post('/backup-requests', { count: 1, id: randomUUID(), task_id: task.id }),
    );
    getSuccessBody(
      await admin.post(`/backup-requests/${backupRequest.id}/cancel`, {}, IDEMPOTENCY_HEADER),
    );
    getSuccessBody(
      await member.post(`/channels/${organization.id}/messages`, {
        body: 'On my way',
        client_created_at: server.clock.getTimestamp(),
        id: randomUUID(),
      }),
    );
    await member.patch('/me', { locale: 'tr' }, IDEMPOTENCY_HEADER);
    await admin.patch(`/members/${member.id}`, { role: 'dispatcher' }, IDEMPOTENCY_HEADER);
    expect(listTablesContaining(text)).not.toEqual([]);

    await member.delete('/me', undefined, IDEMPOTENCY_HEADER);
    expect(listTablesContaining(text)).toEqual([]);
  },
);

test('an unfinished task stays in the record as cancelled', async () => {
  const { task } = await createAcceptedTask(admin, member);
  await member.delete('/me');
  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({
    body: { assignee_id: member.id, status: 'cancelled' },
  });
});

test("the sockets of the member's other sessions close", async () => {
  const socket = await server.connectSocket(await server.signInMember(member));
  await member.delete('/me');
  expect(await waitUntil(() => socket.disconnected)).toBe(true);
});

test('other members receive a tombstone', async () => {
  const socket = await server.connectSocket(await organization.addMember());
  await member.delete('/me');
  await socket.waitForRoundTrip();
  expect(socket.listEvents('member:change')).toMatchObject([
    { deleted_at: expect.any(String), full_name: '', id: member.id },
  ]);
});

test('the member is no longer listed', async () => {
  await member.delete('/me');
  expect(await admin.listItems('/members')).toMatchObject([{ id: admin.id }]);
});

test('the member cannot be reinstated', async () => {
  await member.delete('/me');
  expect(await admin.patch(`/members/${member.id}`, { status: 'active' })).toMatchObject({
    status: 404,
  });
});

test('the email can be registered again', async () => {
  await member.delete('/me');
  const registration = {
    email: member.email,
    full_name: member.full_name,
    organization_code: organization.join_code,
    password: PASSWORD,
  };
  expect(await server.anonymous.post('/auth/register', registration)).toMatchObject({
    status: 201,
  });
});

test.each(['pending', 'rejected', 'suspended'])(
  'a %s member can delete their account',
  async (status) => {
    const inactiveMember = await organization.addMember({ status });
    expect(await inactiveMember.delete('/me')).toMatchObject({ status: 200 });
  },
);

test('the last admin cannot delete their account', async () => {
  expect(await admin.delete('/me')).toMatchObject(buildErrorReply(409, 'last_admin'));
});

test('of two admins who delete their accounts simultaneously, one remains', async () => {
  const otherAdmin = await organization.addMember({ role: 'admin' });
  const replies = await Promise.all([admin.delete('/me'), otherAdmin.delete('/me')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
