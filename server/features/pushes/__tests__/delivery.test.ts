import { DAY_MS, MINUTE_MS } from '@domain/time';
import { rooms } from '@server/core/audience';
import { writeAsSystem } from '@server/core/transactions';
import { setUpPushFixture } from '@test/support/pushFixture';
import { waitUntil } from '@test/support/waitUntil';

import { sendPush } from '../sendPush';

const fixture = setUpPushFixture();
const { receivePushes } = fixture;

function sendOrganizationPush() {
  const { organization, server } = fixture;
  return writeAsSystem(server.services, organization.id, (context) =>
    sendPush(context, {
      category: 'alert',
      formatText: () => ({ body: 'Report to the station', title: 'Drill' }),
      recipientRooms: [rooms.forOrganization(organization.id)],
      target: null,
      topic: 'drill',
    }),
  );
}

const countRows = (table) =>
  fixture.server.db.queryValue(
    `SELECT count(*) FROM main.${table} WHERE org_id = ?`,
    fixture.organization.id,
  );

test('a push reaches more sockets than one batch holds', async () => {
  const sockets = await Promise.all(
    Array.from({ length: 101 }, () => fixture.server.connectSocket(fixture.member)),
  );
  await sendOrganizationPush();
  await waitUntil(() => sockets.every((socket) => socket.listEvents('push').length > 0));
  expect(sockets.flatMap((socket) => socket.listEvents('push'))).toHaveLength(101);
});

test('a push to a whole organization is one row', async () => {
  await sendOrganizationPush();
  expect(countRows('pushes')).toBe(1);
});

test('a push without an ack is sent again, also after a restart', async () => {
  await sendOrganizationPush();
  const [push] = await receivePushes();
  await fixture.server.restart();
  expect(await receivePushes()).toMatchObject([{ id: push.id }]);
});

test('an acked push is not sent again', async () => {
  await sendOrganizationPush();
  expect(await receivePushes(fixture.member, { shouldAck: true })).toHaveLength(1);
  expect(await receivePushes()).toEqual([]);
});

test("one session's ack does not count for another", async () => {
  const secondSession = await fixture.server.signInMember(fixture.member);
  await sendOrganizationPush();
  await receivePushes(fixture.member, { shouldAck: true });
  expect(await receivePushes(secondSession)).toHaveLength(1);
});

test('sending a topic again rings a session that has acked it', async () => {
  await sendOrganizationPush();
  await receivePushes(fixture.member, { shouldAck: true });
  await sendOrganizationPush();
  expect(await receivePushes()).toHaveLength(1);
});

test('a new session is not sent earlier pushes', async () => {
  await sendOrganizationPush();
  fixture.server.clock.advanceTime(MINUTE_MS);
  expect(await receivePushes(await fixture.server.signInMember(fixture.member))).toEqual([]);
});

test.each([
  [DAY_MS - MINUTE_MS, 1],
  [DAY_MS, 0],
])('after %d ms offline, %d pushes are due', async (offlineMs, expectedCount) => {
  await sendOrganizationPush();
  fixture.server.clock.advanceTime(offlineMs);
  expect(await receivePushes()).toHaveLength(expectedCount);
});

test('expired pushes and acks are deleted', async () => {
  await sendOrganizationPush();
  await receivePushes(fixture.member, { shouldAck: true });
  fixture.server.clock.advanceTime(DAY_MS);
  await fixture.server.runJobs();
  expect([countRows('pushes'), countRows('push_acks')]).toEqual([0, 0]);
});

test('signing out deletes the acks of the session', async () => {
  await sendOrganizationPush();
  await receivePushes(fixture.member, { shouldAck: true });
  await fixture.member.post('/auth/logout');
  expect(countRows('push_acks')).toBe(0);
});

test("a suspended member is not sent the organization's earlier pushes", async () => {
  await sendOrganizationPush();
  await fixture.admin.patch(`/members/${fixture.member.id}`, {
    reason: 'Lost phone',
    status: 'suspended',
  });
  expect(await receivePushes()).toMatchObject([{ title: 'Account suspended' }]);
});

test('another organization is sent nothing', async () => {
  const { admin: outsider } = await fixture.server.createOrganization('Hill Rescue');
  await sendOrganizationPush();
  expect(await receivePushes(outsider)).toEqual([]);
});

test('push:register refuses a token that is not a UUID', async () => {
  const socket = await fixture.server.connectSocket(fixture.member);
  expect(await socket.emitWithAck('push:register', { token: 1 })).toBe(false);
});
