import { buildErrorReply } from '@test/support/apiErrors';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createTeam, openOperation } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpPushFixture();

const listConnectedIds = async () =>
  (await fixture.admin.get('/presence')).body.connected_member_ids;

test('an offer to a team skips members who are off duty', async () => {
  const team = await createTeam(fixture.admin);
  const onDutyMember = await fixture.organization.addMember({ team_id: team.id });
  const offDutyMember = await fixture.organization.addMember({ team_id: team.id });
  await offDutyMember.patch('/me', { on_duty: false });
  await openOperation(fixture.admin, { team_ids: [team.id] });
  expect(await fixture.admin.listItems('/engagements')).toMatchObject([
    { member_id: onDutyMember.id },
  ]);
});

test('an offer by name reaches a member who is off duty', async () => {
  await fixture.member.patch('/me', { on_duty: false });
  await openOperation(fixture.admin, { member_ids: [fixture.member.id] });
  expect(await fixture.member.listItems('/engagements')).toHaveLength(1);
});

test('presence lists a member only while they have a socket', async () => {
  const socket = await fixture.server.connectSocket(fixture.member);
  expect(await listConnectedIds()).toEqual([fixture.member.id]);
  socket.close();
  await waitUntil(async () => (await listConnectedIds()).length === 0);
});

test('presence omits other organizations', async () => {
  const foreignOrganization = await fixture.server.createOrganization();
  await fixture.server.connectSocket(foreignOrganization.admin);
  expect(await listConnectedIds()).toEqual([]);
});

test('a field member cannot read presence', async () => {
  expect(await fixture.member.get('/presence')).toMatchObject(buildErrorReply(403, 'forbidden'));
});
