import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import { createTeam } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, team, teamMember, otherMember;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
  team = await createTeam(admin);
  teamMember = await organization.addMember({ team_id: team.id });
  otherMember = await organization.addMember();
});

function sendAlert(overrides = {}, sender = admin) {
  return sender.post('/alerts', {
    body: 'Evacuate block B',
    id: randomUUID(),
    level: 'critical',
    ...overrides,
  });
}

async function getSnapshot(member) {
  const { body } = await member.get('/sync');
  return body;
}

test('a field member cannot send an alert', async () => {
  expect(await sendAlert({}, teamMember)).toMatchObject(buildErrorReply(403, 'forbidden'));
});

test.each([
  [0, 400],
  [1, 201],
  [2000, 201],
  [2001, 400],
])('a body of %d characters answers %d', async (length, status) => {
  expect(await sendAlert({ body: '🚒'.repeat(length) })).toMatchObject({ status });
});

test("another organization's team is not found", async () => {
  const { admin: foreignAdmin } = await server.createOrganization();
  expect(await sendAlert({ team_id: team.id }, foreignAdmin)).toMatchObject(
    buildErrorReply(404, 'not_found', 'team_id'),
  );
});

test('a repeated id returns the stored alert', async () => {
  const { body } = await sendAlert();
  expect(await sendAlert({ id: body.id, level: 'info' })).toEqual({ body, status: 200 });
});

test.each([
  ['a team member', () => teamMember, 1, 1],
  ['another field member', () => otherMember, 0, 0],
  ['a dispatcher', () => organization.addMember({ role: 'dispatcher' }), 1, 0],
])(
  'the audience of a team alert: %s',
  async (_description, getMember, alertCount, receiptCount) => {
    const member = await getMember();
    const socket = await server.connectSocket(member);
    await sendAlert({ team_id: team.id });
    await socket.waitForRoundTrip();
    const snapshot = await getSnapshot(member);
    expect(socket.listEvents('alert:new')).toHaveLength(alertCount);
    expect(snapshot.alerts).toHaveLength(alertCount);
    expect(snapshot.alert_receipts).toHaveLength(receiptCount);
  },
);

test.each([
  ['its sender', () => admin],
  ['a member who joins later', () => organization.addMember()],
])('an alert needs no acknowledgement from %s', async (_description, getMember) => {
  const { body: alert } = await sendAlert();
  expect(await getSnapshot(await getMember())).toMatchObject({
    alert_receipts: [],
    alerts: [alert],
  });
});

test('a snapshot keeps an unacknowledged alert behind 50 newer ones', async () => {
  const { body: alert } = await sendAlert();
  await Promise.all(Array.from({ length: 50 }, () => sendAlert()));
  const { alerts } = await getSnapshot(teamMember);
  expect(alerts).toContainEqual(alert);
});

test('an acknowledgement keeps the time of the first tap', async () => {
  const { body: alert } = await sendAlert();
  const path = `/alerts/${alert.id}/acknowledge`;
  const at = server.clock.getTimestamp();
  server.clock.advanceTime(MINUTE_MS);
  await teamMember.post(path, { at });
  expect(await teamMember.post(path)).toMatchObject({ body: { acknowledged_at: at }, status: 200 });
});

test('an acknowledgement sends no event to other recipients', async () => {
  const { body: alert } = await sendAlert();
  const socket = await server.connectSocket(otherMember);
  await teamMember.post(`/alerts/${alert.id}/acknowledge`);
  await socket.waitForRoundTrip();
  expect([...socket.listEvents('alert:new'), ...socket.listEvents('alert:receipt')]).toEqual([]);
});

test('only a recipient can acknowledge', async () => {
  const { body: alert } = await sendAlert({ team_id: team.id });
  expect(await otherMember.post(`/alerts/${alert.id}/acknowledge`)).toMatchObject(
    buildErrorReply(404, 'not_found'),
  );
});

test('dispatchers receive one tally for each first acknowledgement', async () => {
  const socket = await server.connectSocket(admin);
  const { body: alert } = await sendAlert();
  await teamMember.post(`/alerts/${alert.id}/acknowledge`);
  await teamMember.post(`/alerts/${alert.id}/acknowledge`);
  await socket.waitForRoundTrip();
  expect(socket.listEvents('alert:tally')).toMatchObject([
    { acknowledged_count: 0, recipient_count: 2 },
    { acknowledged_count: 1, recipient_count: 2 },
  ]);
});

test("a receipt's event equals its stored row", async () => {
  const socket = await server.connectSocket(teamMember);
  await sendAlert();
  await socket.waitForRoundTrip();
  const { alert_receipts } = await getSnapshot(teamMember);
  expect(socket.listEvents('alert:receipt')).toEqual([alert_receipts[0]]);
});

test('receipts are paged with the unacknowledged first', async () => {
  const { body: alert } = await sendAlert();
  await teamMember.post(`/alerts/${alert.id}/acknowledge`);
  const path = `/alerts/${alert.id}/receipts?limit=1`;
  const { body: firstPage } = await admin.get(path);
  const { body: secondPage } = await admin.get(`${path}&after=${firstPage.next}`);
  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ acknowledged_at: null, member_id: otherMember.id }] },
    { items: [{ acknowledged_at: expect.any(String), member_id: teamMember.id }], next: null },
  ]);
});
