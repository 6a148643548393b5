import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import { createOrganizationWithMember, offerTask } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member, substitute, task, engagement;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  substitute = await organization.addMember();
  ({ engagement, task } = await offerTask(admin, member, { description: 'North gate' }));
});

function reassignTask(assignee, id = randomUUID()) {
  return admin.post(`/tasks/${task.id}/reassign`, { assignee_id: assignee.id, id });
}

async function getTaskStatus() {
  const { body } = await admin.get(`/tasks/${task.id}`);
  return body.status;
}

test('reassigning offers a linked copy to the new assignee', async () => {
  const reply = await reassignTask(substitute);
  expect(reply).toMatchObject({
    body: { description: 'North gate', reassigned_from: task.id, status: 'offered' },
    status: 201,
  });
  expect(await substitute.listItems('/engagements')).toMatchObject([
    { state: 'offered', task_id: reply.body.id },
  ]);
});

test.each([
  [true, 'cancelled'],
  [false, 'declined'],
])('after accept = %s, reassigning leaves the original task %s', async (accept, status) => {
  await member.post(`/engagements/${engagement.id}/respond`, { accept });
  expect(await reassignTask(substitute)).toMatchObject({ status: 201 });
  expect(await getTaskStatus()).toBe(status);
});

test('a repeated reassignment answers with the same task', async () => {
  const { body } = await reassignTask(substitute);
  expect(await reassignTask(substitute, body.id)).toEqual({ body, status: 200 });
});

test('a task is reassigned only once', async () => {
  await reassignTask(substitute);
  expect(await reassignTask(admin)).toMatchObject(buildErrorReply(409, 'task_reassigned'));
});

test('the id of a task that is not the replacement is refused', async () => {
  expect(await reassignTask(substitute, task.id)).toMatchObject(
    buildErrorReply(409, 'id_taken', 'id'),
  );
});

test('a task cannot be reassigned to its own assignee', async () => {
  expect(await reassignTask(member)).toMatchObject(
    buildErrorReply(409, 'member_unavailable', 'assignee_id'),
  );
});

test('reassigning to a suspended member is refused and cancels nothing', async () => {
  const suspendedMember = await organization.addMember({ status: 'suspended' });
  expect(await reassignTask(suspendedMember)).toMatchObject(
    buildErrorReply(409, 'member_unavailable', 'assignee_id'),
  );
  expect(await getTaskStatus()).toBe('offered');
});

test.each([
  ['reassigned', () => reassignTask(substitute)],
  ['edited', () => admin.patch(`/tasks/${task.id}`, { priority: 2 })],
])('a cancelled task cannot be %s', async (_description, sendRequest) => {
  await admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
  expect(await sendRequest()).toMatchObject(buildErrorReply(409, 'task_finished'));
});

test('an edit keeps the time of the last status change', async () => {
  server.clock.advanceTime(MINUTE_MS);
  expect(await admin.patch(`/tasks/${task.id}`, { priority: 2 })).toMatchObject({
    body: { priority: 2, updated_at: task.updated_at },
  });
});

test.each([undefined, null, ''])('a description of %j is stored as null', async (description) => {
  const offer = await offerTask(admin, member, { description });
  expect(offer.task.description).toBeNull();
});

test.each([
  [{ description: '' }, null],
  [{ description: null }, null],
  [{ priority: 2 }, 'North gate'],
])('after the patch %j the description is %j', async (patch, description) => {
  expect(await admin.patch(`/tasks/${task.id}`, patch)).toMatchObject({ body: { description } });
});
