import { readAsSystem } from '@server/core/transactions';
import { buildOperationInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import { buildMessageInput, sendMessage } from '@test/support/messages';
import {
  acceptOffer,
  createAcceptedOperation,
  createAcceptedTask,
  createTeam,
  offerTask,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

import { listChannelMemberIds } from '../channels';

const server = setUpServer();
let organization, admin, member, team, socket;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
  team = await createTeam(admin);
  member = await organization.addMember({ team_id: team.id });
  socket = await server.connectSocket(member);
});

const patchMember = (patch) => admin.patch(`/members/${member.id}`, patch);

test('the organization, each team and each operation have a channel', async () => {
  const operation = await openOperation(admin);
  const channels = await admin.listItems('/channels');
  expect(channels.toSorted((a, b) => a.seq - b.seq)).toMatchObject([
    { kind: 'org', name: organization.name, ref_id: null },
    { kind: 'team', name: team.name, ref_id: team.id },
    { kind: 'operation', name: operation.title, ref_id: operation.id },
  ]);
});

test('renaming a team renames its channel', async () => {
  await admin.patch(`/teams/${team.id}`, { name: 'Ladder 3' });
  expect(await member.get(`/channels/${team.id}`)).toMatchObject({ body: { name: 'Ladder 3' } });
});

test('renaming an operation renames its channel', async () => {
  const { id } = await openOperation(admin);
  await admin.patch(`/operations/${id}`, { title: 'Depot fire' });
  expect(await admin.get(`/channels/${id}`)).toMatchObject({ body: { name: 'Depot fire' } });
});

test('deleting a team deletes its channel', async () => {
  await admin.delete(`/teams/${team.id}`);
  expect(await admin.listItems('/channels')).toMatchObject([{ kind: 'org' }]);
});

test("an operation cannot reuse a team's id, which names the team's channel", async () => {
  expect(await admin.post('/operations', buildOperationInput({ id: team.id }))).toMatchObject(
    buildErrorReply(409, 'id_taken'),
  );
});

/** Each case changes the member's situation while their socket is open, and returns a channel's owner. */
const ACCESS_CASES = [
  ['their organization', true, () => organization],
  ['their team', true, () => team],
  ['another team', false, () => createTeam(admin, { name: 'Engine 2' })],
  [
    'a team that they joined',
    true,
    async () => {
      const newTeam = await createTeam(admin, { name: 'Engine 2' });
      await patchMember({ team_id: newTeam.id });
      return newTeam;
    },
  ],
  [
    'a team that they left',
    false,
    async () => {
      await patchMember({ team_id: null });
      return team;
    },
  ],
  [
    'another team, once promoted to dispatcher',
    true,
    async () => {
      await patchMember({ role: 'dispatcher' });
      return createTeam(admin, { name: 'Engine 2' });
    },
  ],
  [
    'another team, once demoted from dispatcher',
    false,
    async () => {
      const otherTeam = await createTeam(admin, { name: 'Engine 2' });
      await patchMember({ role: 'dispatcher' });
      await patchMember({ role: 'field' });
      return otherTeam;
    },
  ],
  ['an unanswered operation', false, () => openOperation(admin, { member_ids: [member.id] })],
  [
    'an accepted operation',
    true,
    async () => (await createAcceptedOperation(admin, [member])).operation,
  ],
  [
    'the operation of a task that they completed',
    true,
    async () => {
      const operation = await openOperation(admin);
      const { task } = await createAcceptedTask(admin, member, { operation_id: operation.id });
      await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
      return operation;
    },
  ],
  [
    'an accepted operation that has closed',
    true,
    async () => {
      const { operation } = await createAcceptedOperation(admin, [member]);
      await admin.post(`/operations/${operation.id}/close`);
      await socket.waitForRoundTrip();
      return operation;
    },
  ],
  [
    'their organization, once suspended',
    false,
    async () => {
      await patchMember({ status: 'suspended' });
      return organization;
    },
  ],
] as const;

test.each(ACCESS_CASES)(
  'a field member has access to the channel of %s: %s',
  async (_description, hasAccess, setUpOwner) => {
    const { cursor } = (await member.get('/sync')).body;
    const { id } = await setUpOwner();
    const sendReply = await member.post(`/channels/${id}/messages`, buildMessageInput());
    const message = await sendMessage(admin, id);
    await socket.waitForRoundTrip();
    const hasMessage = (reply) => JSON.stringify(reply).includes(message.id);
    expect({
      incrementalSync: hasMessage(await member.get(`/sync?cursor=${cursor}`)),
      list: hasMessage(await member.get(`/channels/${id}/messages`)),
      memberIds: readAsSystem(server.services, organization.id, (context) =>
        listChannelMemberIds(context, { id }).includes(member.id),
      ),
      send: sendReply.status === 201,
      snapshot: hasMessage(await member.get('/sync')),
      socket: hasMessage(socket.listEvents('message:new')),
    }).toEqual({
      incrementalSync: hasAccess,
      list: hasAccess,
      memberIds: hasAccess,
      send: hasAccess,
      snapshot: hasAccess,
      socket: hasAccess,
    });
  },
);

test("another organization's channel answers 404", async () => {
  const { admin: foreignAdmin } = await server.createOrganization();
  expect(await foreignAdmin.get(`/channels/${organization.id}/messages`)).toMatchObject(
    buildErrorReply(404, 'not_found'),
  );
});

test('accepting an operation delivers its channel to an open socket', async () => {
  const { operation } = await createAcceptedOperation(admin, [member]);
  await socket.waitForRoundTrip();
  expect(socket.listEvents('channel:change')).toMatchObject([{ ref_id: operation.id }]);
});

test('the sync after accepting has the channel and its earlier messages', async () => {
  const operation = await openOperation(admin);
  const message = await sendMessage(admin, operation.id);
  const { engagement } = await offerTask(admin, member, { operation_id: operation.id });
  const { cursor } = (await member.get('/sync')).body;
  await acceptOffer(member, engagement);
  expect(await member.get(`/sync?cursor=${cursor}`)).toMatchObject({
    body: { channels: [{ ref_id: operation.id }], messages: [message], snapshot: false },
  });
});
