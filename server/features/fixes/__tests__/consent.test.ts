import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, toTimestamp } from '@domain/time';
import { writeAsSystem } from '@server/core/transactions';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
  offerTask,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member, engagement;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  ({ engagement } = await createAcceptedTask(admin, member));
  server.clock.advanceTime(HOUR_MS);
});

function getTimeAfterAcceptance(offsetMs) {
  return toTimestamp(Date.parse(engagement.accepted_at) + offsetMs);
}

/** Uploads one fix and returns `stored` or the reason that it was dropped. */
async function getUploadOutcome(overrides = {}) {
  const { dropped, stored } = await uploadFix(server, member, engagement, overrides);
  expect(await member.listItems('/fixes')).toHaveLength(stored);
  return stored === 1 ? 'stored' : dropped[0].reason;
}

test.each([
  [-1, 'outside_engagement'],
  [0, 'stored'],
])('a fix %i ms after the acceptance: %s', async (offsetMs, outcome) => {
  expect(await getUploadOutcome({ recorded_at: getTimeAfterAcceptance(offsetMs) })).toBe(outcome);
});

describe.each([
  ['leaving', (at) => member.post(`/engagements/${engagement.id}/end`, { at })],
  [
    'completion',
    (at) =>
      member.post(`/tasks/${engagement.task_id}/status`, { status: 'completed', updated_at: at }),
  ],
])('%s tapped offline', (_description, endEngagement) => {
  test.each([
    [0, 'stored'],
    [1, 'outside_engagement'],
  ])('a fix %i ms after the tap: %s', async (offsetMs, outcome) => {
    await endEngagement(getTimeAfterAcceptance(MINUTE_MS));
    expect(
      await getUploadOutcome({ recorded_at: getTimeAfterAcceptance(MINUTE_MS + offsetMs) }),
    ).toBe(outcome);
  });
});

test.each([
  [0, 'stored'],
  [1, 'outside_engagement'],
])('a fix %i ms after the operation closed: %s', async (offsetMs, outcome) => {
  const { engagements, operation } = await createAcceptedOperation(admin, [member]);
  const { body } = await admin.post(`/operations/${operation.id}/close`);
  const recorded_at = toTimestamp(Date.parse(body.closed_at) + offsetMs);
  expect(await getUploadOutcome({ engagement_id: engagements[0].id, recorded_at })).toBe(outcome);
});

test.each([
  [1000, 'stored'],
  [1001, 'sharing_off'],
  [1999, 'sharing_off'],
  [2000, 'stored'],
])('with sharing off from 1000 to 2000 ms, a fix at %i ms: %s', async (offsetMs, outcome) => {
  await member.patch('/me', { at: getTimeAfterAcceptance(1000), sharing_enabled: false });
  await member.patch('/me', { at: getTimeAfterAcceptance(2000), sharing_enabled: true });
  expect(await getUploadOutcome({ recorded_at: getTimeAfterAcceptance(offsetMs) })).toBe(outcome);
});

test('while sharing is off, an earlier fix is dropped too', async () => {
  await member.patch('/me', { sharing_enabled: false });
  expect(await getUploadOutcome({ recorded_at: engagement.accepted_at })).toBe('sharing_off');
});

test('an older switch-on does not undo a newer switch-off', async () => {
  await member.patch('/me', { at: getTimeAfterAcceptance(2000), sharing_enabled: false });
  await member.patch('/me', { at: getTimeAfterAcceptance(1999), sharing_enabled: true });
  expect(await getUploadOutcome()).toBe('sharing_off');
});

test('a fix for an unanswered offer is dropped', async () => {
  const { engagement: offer } = await offerTask(admin, member);
  expect(await getUploadOutcome({ engagement_id: offer.id })).toBe('not_engaged');
});

test('a fix for a declined offer is dropped', async () => {
  const { engagement: offer } = await offerTask(admin, member);
  await member.post(`/engagements/${offer.id}/respond`, { accept: false });
  expect(await getUploadOutcome({ engagement_id: offer.id })).toBe('not_engaged');
});

test('a fix for an offer that ended unanswered is dropped', async () => {
  const { engagement: offer } = await offerTask(admin, member);
  await admin.post(`/tasks/${offer.task_id}/status`, { status: 'cancelled' });
  expect(await getUploadOutcome({ engagement_id: offer.id, recorded_at: offer.offered_at })).toBe(
    'not_engaged',
  );
});

test("a fix for another member's engagement is dropped", async () => {
  const { engagement: otherEngagement } = await createAcceptedTask(admin, admin);
  expect(await getUploadOutcome({ engagement_id: otherEngagement.id })).toBe('not_engaged');
});

test('a fix for an unknown engagement is dropped', async () => {
  expect(await getUploadOutcome({ engagement_id: randomUUID() })).toBe('not_engaged');
});

test('the database refuses a fix of an unknown member', async () => {
  const insertion = writeAsSystem(server.services, organization.id, ({ db, now }) =>
    db.execute(
      `INSERT INTO main.fixes (org_id, member_id, engagement_id, lat, lng, accuracy_m, recorded_at)
       VALUES (?, 'unknown', ?, 0, 0, 5, ?)`,
      organization.id,
      engagement.id,
      now,
    ),
  );
  await expect(insertion).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});
