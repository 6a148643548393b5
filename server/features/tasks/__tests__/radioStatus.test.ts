import { buildErrorReply } from '@test/support/apiErrors';
import { createAcceptedTask, offerTask } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let dispatcher, member;
beforeEach(async () => {
  const organization = await server.createOrganization();
  dispatcher = await organization.addMember({ role: 'dispatcher' });
  member = await organization.addMember();
});

const setStatus = (client, task, status) => client.post(`/tasks/${task.id}/status`, { status });

test.each(['en_route', 'on_scene', 'completed'])(
  '%s by radio stores the dispatcher',
  async (status) => {
    const { task } = await createAcceptedTask(dispatcher, member);
    const { body } = await setStatus(dispatcher, task, status);
    expect(body).toMatchObject({ [`${status}_recorded_by`]: dispatcher.id, status });
  },
);

test('a status that the member already set stays theirs', async () => {
  const { task } = await createAcceptedTask(dispatcher, member);
  await setStatus(member, task, 'en_route');
  const { body } = await setStatus(dispatcher, task, 'en_route');
  expect(body.en_route_recorded_by).toBeNull();
});

test('a dispatcher cannot advance a task that was not accepted', async () => {
  const { task } = await offerTask(dispatcher, member);
  expect(await setStatus(dispatcher, task, 'en_route')).toMatchObject(
    buildErrorReply(409, 'task_not_accepted'),
  );
});

test('completing by radio ends sharing', async () => {
  const { task } = await createAcceptedTask(dispatcher, member);
  await setStatus(dispatcher, task, 'completed');
  expect(await dispatcher.listItems('/units')).toEqual([]);
});
