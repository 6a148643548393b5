import { HOUR_MS, MINUTE_MS, toTimestamp } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  offerTask,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, dispatcher, member, task;
beforeEach(async () => {
  ({ member, organization } = await createOrganizationWithMember(server));
  dispatcher = await organization.addMember({ role: 'dispatcher' });
  ({ task } = await createAcceptedTask(dispatcher, member));
  server.clock.advanceTime(HOUR_MS);
});

function setStatus(client, status, updated_at?) {
  return client.post(`/tasks/${task.id}/status`, { status, updated_at });
}

test.each([
  ['en_route', 'en_route_at'],
  ['on_scene', 'on_scene_at'],
  ['completed', 'finished_at'],
])('an accepted task moves to %s and records the stamp in %s', async (status, column) => {
  const tappedAt = server.clock.getTimestamp(-MINUTE_MS);
  expect(await setStatus(member, status, tappedAt)).toMatchObject({
    body: { [column]: tappedAt, status, updated_at: tappedAt },
    status: 200,
  });
});

test('acceptance cannot be skipped', async () => {
  ({ task } = await offerTask(dispatcher, member));
  expect(await setStatus(member, 'completed')).toMatchObject(
    buildErrorReply(409, 'task_not_accepted'),
  );
});

test('a backward change is refused', async () => {
  await setStatus(member, 'on_scene');
  expect(await setStatus(member, 'en_route')).toMatchObject(
    buildErrorReply(409, 'status_backward'),
  );
});

test('the current status again answers with the unchanged row', async () => {
  const { body } = await setStatus(member, 'en_route');
  expect(await setStatus(member, 'en_route')).toEqual({ body, status: 200 });
});

test.each([
  [-1, 409],
  [0, 200],
])('a forward change stamped %i ms after the last one answers %i', async (shiftMs, status) => {
  const lastChangeMs = server.clock.now() - MINUTE_MS;
  await setStatus(member, 'en_route', toTimestamp(lastChangeMs));
  expect(await setStatus(member, 'on_scene', toTimestamp(lastChangeMs + shiftMs))).toMatchObject({
    status,
  });
});

test('a future stamp does not block the next change', async () => {
  await setStatus(member, 'en_route', server.clock.getTimestamp(HOUR_MS));
  expect(await setStatus(member, 'on_scene')).toMatchObject({ status: 200 });
});

describe.each([
  ['completed', () => member],
  ['cancelled', () => dispatcher],
])('%s', (status, getClient) => {
  test('applies whatever its stamp', async () => {
    expect(await setStatus(getClient(), status, '2001-01-01T00:00:00Z')).toMatchObject({
      body: { status },
    });
  });

  test('ends the engagement', async () => {
    await setStatus(getClient(), status);
    expect(await member.listItems('/engagements')).toMatchObject([
      { end_reason: `task_${status}`, state: 'ended' },
    ]);
  });

  test('is final', async () => {
    await setStatus(getClient(), status);
    expect(await setStatus(member, 'on_scene')).toMatchObject(
      buildErrorReply(409, 'task_finished'),
    );
  });
});

test('a field member cannot cancel', async () => {
  expect(await setStatus(member, 'cancelled')).toMatchObject(buildErrorReply(403, 'forbidden'));
});
