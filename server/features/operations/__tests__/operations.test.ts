import { randomUUID } from 'node:crypto';

import { buildOperationInput, buildTaskInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
  createTeam,
  offerTask,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, dispatcher, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  dispatcher = await organization.addMember({ role: 'dispatcher' });
});

function closeOperation({ id }) {
  return dispatcher.post(`/operations/${id}/close`);
}

test('each active member of a team gets one offer, even if also named', async () => {
  const team = await createTeam(admin);
  const teamMember = await organization.addMember({ team_id: team.id });
  await organization.addMember({ status: 'suspended', team_id: team.id });
  await openOperation(dispatcher, { member_ids: [teamMember.id], team_ids: [team.id] });
  expect(await dispatcher.listItems('/engagements')).toMatchObject([
    { member_id: teamMember.id, state: 'offered' },
  ]);
});

test('an unknown recipient refuses the whole operation', async () => {
  const input = buildOperationInput({ member_ids: [member.id, randomUUID()] });
  expect(await dispatcher.post('/operations', input)).toMatchObject(
    buildErrorReply(404, 'not_found', 'member_ids'),
  );
  expect(await dispatcher.listItems('/operations')).toEqual([]);
});

test('adding recipients skips those with an open engagement', async () => {
  const { operation } = await createAcceptedOperation(dispatcher, [member]);
  await dispatcher.post(`/operations/${operation.id}/recipients`, {
    member_ids: [member.id, admin.id],
  });
  expect(await dispatcher.listItems('/engagements?state=offered')).toMatchObject([
    { member_id: admin.id },
  ]);
});

test('a blank address is stored as null', async () => {
  expect(await openOperation(dispatcher, { address: ' ' })).toMatchObject({ address: null });
});

test('a patch changes only the fields that it names', async () => {
  const { id } = await openOperation(dispatcher, { address: 'Liman Cd. 4' });
  expect(await dispatcher.patch(`/operations/${id}`, { priority: 3 })).toMatchObject({
    body: { address: 'Liman Cd. 4', priority: 3 },
  });
});

test('closing ends offered and accepted engagements', async () => {
  const { operation } = await createAcceptedOperation(dispatcher, [member]);
  await offerTask(dispatcher, admin, { operation_id: operation.id });
  await closeOperation(operation);
  const ended = { end_reason: 'operation_closed', state: 'ended' };
  expect(await dispatcher.listItems('/engagements')).toMatchObject([ended, ended]);
});

test.each([
  ['on_scene', 'cancelled'],
  ['completed', 'completed'],
])('after closing, a task that was %s is %s', async (status, expectedStatus) => {
  const operation = await openOperation(dispatcher);
  const { task } = await createAcceptedTask(dispatcher, member, { operation_id: operation.id });
  await member.post(`/tasks/${task.id}/status`, { status });
  await closeOperation(operation);
  expect(await member.listItems('/tasks')).toMatchObject([{ status: expectedStatus }]);
});

test('closing does not affect a task outside the operation', async () => {
  const { operation } = await createAcceptedOperation(dispatcher, [member]);
  await createAcceptedTask(dispatcher, member);
  await closeOperation(operation);
  expect(await member.listItems('/tasks')).toMatchObject([{ status: 'accepted' }]);
});

test('closing again answers with the unchanged row', async () => {
  const operation = await openOperation(dispatcher);
  const { body } = await closeOperation(operation);
  expect(await closeOperation(operation)).toEqual({ body, status: 200 });
});

test.each([
  ['a task', (id) => dispatcher.post('/tasks', buildTaskInput(member, { operation_id: id }))],
  [
    'recipients',
    (id) => dispatcher.post(`/operations/${id}/recipients`, { member_ids: [member.id] }),
  ],
  ['a patch', (id) => dispatcher.patch(`/operations/${id}`, { priority: 2 })],
])('a closed operation refuses %s', async (_description, sendRequest) => {
  const operation = await openOperation(dispatcher);
  await closeOperation(operation);
  expect(await sendRequest(operation.id)).toMatchObject(buildErrorReply(409, 'operation_closed'));
});
