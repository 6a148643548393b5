import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { buildTaskInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  acceptOffer,
  createAcceptedTask,
  createOrganizationWithMember,
  offerTask,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member, task, requestId;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  const operation = await openOperation(admin);
  ({ task } = await createAcceptedTask(admin, member, { operation_id: operation.id }));
  requestId = randomUUID();
});

function requestBackup(overrides = {}, requester = member) {
  return requester.post('/backup-requests', {
    count: 1,
    id: requestId,
    task_id: task.id,
    ...overrides,
  });
}

async function assignBackup() {
  return offerTask(admin, await organization.addMember(), { backup_request_id: requestId });
}

async function getRequest() {
  const { body } = await member.get(`/backup-requests/${requestId}`);
  return body;
}

test.each([
  [0, 400],
  [1, 201],
  [1.5, 400],
  [10, 201],
  [11, 400],
])('count %d answers %d', async (count, status) => {
  expect(await requestBackup({ count })).toMatchObject({ status });
});

test.each([
  [500, 201],
  [501, 400],
])('a note of %d characters answers %d', async (length, status) => {
  expect(await requestBackup({ note: '🚒'.repeat(length) })).toMatchObject({ status });
});

test('a repeated id returns the stored request', async () => {
  const { body } = await requestBackup();
  expect(await requestBackup({ count: 5 })).toEqual({ body, status: 200 });
});

test('a queued request keeps the time at which it was made', async () => {
  const at = server.clock.getTimestamp();
  server.clock.advanceTime(5 * MINUTE_MS);
  expect(await requestBackup({ at })).toMatchObject({ body: { created_at: at } });
});

test('only the assignee can request backup', async () => {
  expect(await requestBackup({}, admin)).toMatchObject(buildErrorReply(403, 'forbidden'));
});

test('an unanswered task cannot request backup', async () => {
  const offer = await offerTask(admin, member);
  expect(await requestBackup({ task_id: offer.task.id })).toMatchObject(
    buildErrorReply(409, 'task_not_accepted'),
  );
});

test('a finished task cannot request backup', async () => {
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
  expect(await requestBackup()).toMatchObject(buildErrorReply(409, 'task_finished'));
});

test('a backup task is linked to the requesting task and its operation', async () => {
  await requestBackup();
  const backup = await assignBackup();
  expect(backup.task).toMatchObject({ backup_of: task.id, operation_id: task.operation_id });
});

test('a request for 2 stays open until the second task', async () => {
  await requestBackup({ count: 2 });
  await assignBackup();
  expect(await getRequest()).toMatchObject({ assigned_count: 1, status: 'open' });
  await assignBackup();
  expect(await getRequest()).toMatchObject({ assigned_count: 2, status: 'assigned' });
});

test('closing the operation cancels an open request', async () => {
  await requestBackup();
  await admin.post(`/operations/${task.operation_id}/close`);
  expect(await getRequest()).toMatchObject({ status: 'cancelled' });
});

test.each([
  ['the requester', () => member, 'cancelled'],
  ['a dispatcher', () => admin, 'cancelled'],
  ['another field member', () => organization.addMember(), 'open'],
])('a cancellation by %s', async (_description, getCaller, status) => {
  await requestBackup();
  const caller = await getCaller();
  await caller.post(`/backup-requests/${requestId}/cancel`);
  expect(await getRequest()).toMatchObject({ status });
});

test('another field member cannot list the request', async () => {
  await requestBackup();
  const otherMember = await organization.addMember();
  expect(await otherMember.listItems('/backup-requests')).toEqual([]);
});

test('a cancelled request takes no task', async () => {
  await requestBackup();
  await member.post(`/backup-requests/${requestId}/cancel`);
  const reply = await admin.post('/tasks', buildTaskInput(admin, { backup_request_id: requestId }));
  expect(reply).toMatchObject(buildErrorReply(409, 'backup_request_cancelled'));
});

describe('an assigned request', () => {
  let assignee, backup;
  beforeEach(async () => {
    await requestBackup();
    assignee = await organization.addMember();
    backup = await offerTask(admin, assignee, { backup_request_id: requestId });
  });

  test('reopens when its task is declined', async () => {
    await assignee.post(`/engagements/${backup.engagement.id}/respond`, { accept: false });
    expect(await getRequest()).toMatchObject({ assigned_count: 0, status: 'open' });
  });

  test('reopens when its task is cancelled', async () => {
    await admin.post(`/tasks/${backup.task.id}/status`, { status: 'cancelled' });
    expect(await getRequest()).toMatchObject({ assigned_count: 0, status: 'open' });
  });

  test('does not reopen once it is cancelled', async () => {
    await member.post(`/backup-requests/${requestId}/cancel`);
    await admin.post(`/tasks/${backup.task.id}/status`, { status: 'cancelled' });
    expect(await getRequest()).toMatchObject({ status: 'cancelled' });
  });

  test('stays assigned when its task is completed', async () => {
    await acceptOffer(assignee, backup.engagement);
    await assignee.post(`/tasks/${backup.task.id}/status`, { status: 'completed' });
    expect(await getRequest()).toMatchObject({ assigned_count: 1, status: 'assigned' });
  });

  test('stays assigned when the operation closes', async () => {
    await admin.post(`/operations/${task.operation_id}/close`);
    expect(await getRequest()).toMatchObject({ assigned_count: 1, status: 'assigned' });
  });

  test('never reopens while its task is reassigned', async () => {
    const socket = await server.connectSocket(member);
    await admin.post(`/tasks/${backup.task.id}/reassign`, {
      assignee_id: admin.id,
      id: randomUUID(),
    });
    await socket.waitForRoundTrip();
    expect(socket.listEvents('backup:change').map(({ status }) => status)).not.toContain('open');
    expect(await getRequest()).toMatchObject({ assigned_count: 1, status: 'assigned' });
  });
});

test.each([undefined, null, ''])('a note of %j is stored as null', async (note) => {
  expect(await requestBackup({ note })).toMatchObject({ body: { note: null }, status: 201 });
});
