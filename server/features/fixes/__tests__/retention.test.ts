import { DAY_MS, MINUTE_MS } from '@domain/time';
import { listDeletionBatchSizes } from '@test/support/deletionBatches';
import {
  buildFix,
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServerPerTest } from '@test/support/serverFixture';

const server = setUpServerPerTest();
let admin, member, engagement, task;
beforeEach(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
  ({ engagement, task } = await createAcceptedTask(admin, member));
});

const cancelTask = () => admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });

async function listFixesAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  return member.listItems('/fixes');
}

describe.each([
  [30 * DAY_MS - MINUTE_MS, 1],
  [30 * DAY_MS, 0],
])('%d ms after the engagement ended', (elapsedMs, fixCount) => {
  test(`${fixCount} fixes remain`, async () => {
    await uploadFix(server, member, engagement);
    server.clock.advanceTime(DAY_MS);
    await cancelTask();
    expect(await listFixesAfter(elapsedMs)).toHaveLength(fixCount);
  });

  test(`a late upload stores ${fixCount} fixes`, async () => {
    await cancelTask();
    server.clock.advanceTime(elapsedMs);
    expect(
      await uploadFix(server, member, engagement, { recorded_at: engagement.accepted_at }),
    ).toMatchObject({ stored: fixCount });
  });
});

test.each([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])('with the clock fixed %d ms after the end, %d fixes remain', async (elapsedMs, fixCount) => {
  await uploadFix(server, member, engagement);
  const { body: cancelledTask } = await cancelTask();
  const endedAtMs = Date.parse(cancelledTask.finished_at);
  jest.spyOn(server.clock, 'now').mockReturnValue(endedAtMs + elapsedMs);
  await server.runJobs();
  expect(await member.listItems('/fixes')).toHaveLength(fixCount);
});

test('the fixes of an overlapping engagement that has not ended remain', async () => {
  const other = await createAcceptedTask(admin, member);
  await uploadFix(server, member, other.engagement);
  await cancelTask();
  expect(await listFixesAfter(31 * DAY_MS)).toHaveLength(1);
});

test('an end that is reported with an earlier time counts from that time', async () => {
  await uploadFix(server, member, engagement);
  const at = server.clock.getTimestamp();
  await listFixesAfter(31 * DAY_MS);
  await member.post(`/engagements/${engagement.id}/end`, { at });
  expect(await listFixesAfter(0)).toEqual([]);
});

test('a fix that was dated after the end is deleted too', async () => {
  const recorded_at = server.clock.getTimestamp(MINUTE_MS);
  expect(await uploadFix(server, member, engagement, { recorded_at })).toMatchObject({ stored: 1 });
  await cancelTask();
  expect(await listFixesAfter(31 * DAY_MS)).toEqual([]);
});

describe('a track of 700 fixes', () => {
  beforeEach(async () => {
    server.clock.advanceTime(MINUTE_MS);
    const nowMs = server.clock.now();
    const fixes = Array.from({ length: 700 }, (_, index) =>
      buildFix(server, engagement, { recorded_at: new Date(nowMs - index).toISOString() }),
    );
    await member.post('/fixes', { fixes });
  });

  test('expires in batches of 500', async () => {
    await cancelTask();
    expect(
      await listDeletionBatchSizes(server, 'fixes', () => listFixesAfter(30 * DAY_MS)),
    ).toEqual([500, 200]);
  });

  test('leaves the deletion queue once it has expired', async () => {
    await cancelTask();
    await listFixesAfter(30 * DAY_MS);
    expect(server.db.queryRows('SELECT * FROM main.fix_deletions')).toEqual([]);
  });

  test('is deleted with its account in batches of 500', async () => {
    const batchSizes = await listDeletionBatchSizes(server, 'fixes', async () => {
      await member.delete('/me');
      await server.runJobs();
    });
    expect(batchSizes).toEqual([500, 200]);
  });

  test('is unreadable as soon as its account is deleted', async () => {
    await member.delete('/me');
    expect(await admin.listItems(`/fixes?member_id=${member.id}`)).toEqual([]);
  });
});
