import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { getSuccessBody } from '@test/support/apiClient';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createAcceptedTask, createTeam, offerTask } from '@test/support/scenarios';
import { PASSWORD } from '@test/support/testServer';

const fixture = setUpPushFixture();
const { receivePushes } = fixture;

async function createRow(author, path, fields) {
  return getSuccessBody(await author.post(path, { id: randomUUID(), ...fields }));
}

describe('a message', () => {
  const sendMessage = (
    body,
    { channelId = fixture.organization.id, sender = fixture.admin } = {},
  ) =>
    createRow(sender, `/channels/${channelId}/messages`, {
      body,
      client_created_at: fixture.server.clock.getTimestamp(),
    });
  const markRead = async (message) =>
    getSuccessBody(await fixture.member.post('/read-markers', { message_id: message.id }));

  test('is pushed as the latest of its channel', async () => {
    await sendMessage('Hydrant 4 is dry');
    await sendMessage('Use hydrant 5');
    expect(await receivePushes()).toMatchObject([
      {
        body: 'Deniz Aksoy: Use hydrant 5',
        target: { params: { channelId: fixture.organization.id }, screen: 'Channel' },
        title: 'Message · Harbour Fire Brigade',
      },
    ]);
  });

  test('is not pushed to its sender', async () => {
    await sendMessage('Hydrant 4 is dry');
    expect(await receivePushes(fixture.admin)).toEqual([]);
  });

  test('is not pushed outside its team', async () => {
    const team = await createTeam(fixture.admin);
    await sendMessage('Hydrant 4 is dry', { channelId: team.id });
    expect(await receivePushes()).toEqual([]);
  });

  test('is obsolete only for the member who has read it', async () => {
    const colleague = await fixture.organization.addMember();
    await markRead(await sendMessage('Hydrant 4 is dry'));
    expect(await receivePushes()).toEqual([]);
    expect(await receivePushes(colleague)).toHaveLength(1);
  });

  test('stays due when an earlier one is read', async () => {
    const earlierMessage = await sendMessage('Hydrant 4 is dry');
    await sendMessage('Use hydrant 5');
    await markRead(earlierMessage);
    expect(await receivePushes()).toHaveLength(1);
  });

  test.each([
    [6 * HOUR_MS - MINUTE_MS, 1],
    [6 * HOUR_MS, 0],
  ])('at the age of %d ms leaves %d pushes', async (ageMs, expectedCount) => {
    await sendMessage('Hydrant 4 is dry');
    fixture.server.clock.advanceTime(ageMs);
    expect(await receivePushes()).toHaveLength(expectedCount);
  });

  test('is withdrawn when its sender deletes their account', async () => {
    await sendMessage('Hydrant 4 is dry', { sender: fixture.member });
    await fixture.member.delete('/me', { password: PASSWORD });
    expect(await receivePushes(fixture.admin)).toEqual([]);
  });
});

describe('an alert', () => {
  const sendAlert = (fields?) =>
    createRow(fixture.admin, '/alerts', { body: 'Wind has shifted', level: 'info', ...fields });

  test.each([
    ['warning', false],
    ['critical', true],
  ])('of level %s has is_urgent %s', async (level, is_urgent) => {
    await sendAlert({ level });
    expect(await receivePushes()).toMatchObject([{ body: 'Wind has shifted', is_urgent }]);
  });

  test('to a team is pushed only to its members', async () => {
    const team = await createTeam(fixture.admin);
    const teamMember = await fixture.organization.addMember({ team_id: team.id });
    await sendAlert({ team_id: team.id });
    expect(await receivePushes(teamMember)).toHaveLength(1);
    expect(await receivePushes()).toEqual([]);
  });

  test('is obsolete once acknowledged', async () => {
    const alert = await sendAlert();
    await fixture.member.post(`/alerts/${alert.id}/acknowledge`, {});
    expect(await receivePushes()).toEqual([]);
  });
});

describe('a backup request', () => {
  async function requestBackup() {
    const { task } = await createAcceptedTask(fixture.admin, fixture.member);
    return createRow(fixture.member, '/backup-requests', { count: 1, task_id: task.id });
  }

  test('rings dispatchers', async () => {
    await requestBackup();
    expect(await receivePushes(fixture.admin)).toMatchObject([
      { is_urgent: true, title: 'Elif Kaya needs backup' },
    ]);
  });

  test('is obsolete once assigned', async () => {
    const request = await requestBackup();
    await offerTask(fixture.admin, await fixture.organization.addMember(), {
      backup_request_id: request.id,
    });
    expect(await receivePushes(fixture.admin)).toEqual([]);
  });
});
