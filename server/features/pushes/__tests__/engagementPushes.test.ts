import { randomUUID } from 'node:crypto';

import { setUpPushFixture } from '@test/support/pushFixture';
import {
  createAcceptedOperation,
  createAcceptedTask,
  offerTask,
  openOperation,
} from '@test/support/scenarios';

const fixture = setUpPushFixture();
const { receivePushes } = fixture;

const cancelTask = (task) =>
  fixture.admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });

describe('offers', () => {
  test.each([
    ['en', 'New task · Fire', 'Water supply · Priority 1'],
    ['tr', 'Yeni görev · Yangın', 'Water supply · Öncelik 1'],
  ])('are worded for locale %s', async (locale, title, body) => {
    const member = await fixture.organization.addMember({ locale });
    const { task } = await offerTask(fixture.admin, member);
    expect(await receivePushes(member)).toMatchObject([
      {
        body,
        category: 'assignment',
        target: { params: { taskId: task.id }, screen: 'Task' },
        title,
      },
    ]);
  });

  test.each(['<b>İ & ı</b> 🚒', '$t(offers.accept) {{priority}} $&'])(
    'keep the title %s as text',
    async (title) => {
      await offerTask(fixture.admin, fixture.member, { title });
      expect(await receivePushes()).toMatchObject([{ body: `${title} · Priority 1` }]);
    },
  );

  test('are obsolete once answered', async () => {
    await createAcceptedTask(fixture.admin, fixture.member);
    expect(await receivePushes()).toEqual([]);
  });

  test('are obsolete once cancelled', async () => {
    const { task } = await offerTask(fixture.admin, fixture.member);
    await cancelTask(task);
    expect(await receivePushes()).toEqual([]);
  });
});

describe('stand-downs', () => {
  test('follow the cancellation of an accepted task', async () => {
    const { task } = await createAcceptedTask(fixture.admin, fixture.member);
    await cancelTask(task);
    expect(await receivePushes()).toMatchObject([
      { category: 'stand_down', is_mandatory: true, title: 'Task cancelled' },
    ]);
  });

  test.each([
    ['admin', [{ category: 'stand_down', title: 'Task completed by radio' }]],
    ['member', []],
  ])('after a completion by the %s are %j', async (author, expectedPushes) => {
    const { task } = await createAcceptedTask(fixture.admin, fixture.member);
    await fixture[author].post(`/tasks/${task.id}/status`, { status: 'completed' });
    expect(await receivePushes()).toMatchObject(expectedPushes);
  });

  test("skip the member's own action", async () => {
    const { task } = await createAcceptedTask(fixture.admin, fixture.admin);
    await cancelTask(task);
    expect(await receivePushes(fixture.admin)).toEqual([]);
  });

  test('come once for a closed operation and its tasks', async () => {
    const { admin, member } = fixture;
    const { operation } = await createAcceptedOperation(admin, [member]);
    await createAcceptedTask(admin, member, { operation_id: operation.id });
    await admin.post(`/operations/${operation.id}/close`);
    expect(await receivePushes()).toMatchObject([{ title: 'Operation closed' }]);
  });

  test('reach a member who accepted a task but not its operation', async () => {
    const { admin, member } = fixture;
    const operation = await openOperation(admin);
    await createAcceptedTask(admin, member, { operation_id: operation.id });
    await admin.post(`/operations/${operation.id}/recipients`, { member_ids: [member.id] });
    await admin.post(`/operations/${operation.id}/close`);
    expect(await receivePushes()).toMatchObject([{ title: 'Operation closed' }]);
  });

  test.each([
    [{ target_lat: 57.71 }, [{ title: 'Target moved' }]],
    [{ title: 'Hydrant' }, []],
  ])('after the task edit %j are %j', async (patch, expected) => {
    const { task } = await createAcceptedTask(fixture.admin, fixture.member);
    await fixture.admin.patch(`/tasks/${task.id}`, patch);
    expect(await receivePushes()).toMatchObject(expected);
  });

  test("follow the move of an operation's target", async () => {
    const { operation } = await createAcceptedOperation(fixture.admin, [fixture.member]);
    await fixture.admin.patch(`/operations/${operation.id}`, { target_lng: 12 });
    expect(await receivePushes()).toMatchObject([{ title: 'Target moved' }]);
  });
});

describe('dispatchers', () => {
  async function declineTask() {
    const { engagement, task } = await offerTask(fixture.admin, fixture.member);
    await fixture.member.post(`/engagements/${engagement.id}/respond`, {
      accept: false,
      reason: 'Pump failure',
    });
    return task;
  }

  test('are told of a decline', async () => {
    await declineTask();
    expect(await receivePushes(fixture.admin)).toMatchObject([
      { body: 'Water supply · Reason: Pump failure', title: 'Elif Kaya declined' },
    ]);
  });

  test('are not told of a decline once the task is reassigned', async () => {
    const task = await declineTask();
    const replacement = await fixture.organization.addMember();
    await fixture.admin.post(`/tasks/${task.id}/reassign`, {
      assignee_id: replacement.id,
      id: randomUUID(),
    });
    expect(await receivePushes(fixture.admin)).toEqual([]);
  });

  test('are told that a member left', async () => {
    const { engagement } = await createAcceptedTask(fixture.admin, fixture.member);
    await fixture.member.post(`/engagements/${engagement.id}/end`, {});
    expect(await receivePushes(fixture.admin)).toMatchObject([{ title: 'Elif Kaya left' }]);
  });
});
