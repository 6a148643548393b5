import { HOUR_MS, SECOND_MS, toTimestamp } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  buildFix,
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let admin, member, engagement;
beforeEach(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
  ({ engagement } = await createAcceptedTask(admin, member));
  server.clock.advanceTime(HOUR_MS);
});

/** One fix per second, newest first. */
function buildFixes(fixCount) {
  return Array.from({ length: fixCount }, (_, index) =>
    buildFix(server, engagement, { recorded_at: server.clock.getTimestamp(-index * SECOND_MS) }),
  );
}

test('a bad fix is reported by index and does not fail its batch', async () => {
  const [fix] = buildFixes(1);
  expect(await member.post('/fixes', { fixes: [null, { ...fix, lat: 91 }, fix, fix] })).toEqual({
    body: {
      dropped: [
        { index: 0, reason: 'invalid' },
        { index: 1, reason: 'invalid' },
        { index: 3, reason: 'duplicate' },
      ],
      stored: 1,
    },
    status: 200,
  });
});

test.each([
  [100, []],
  [100.1, [{ reason: 'inaccurate' }]],
])('accuracy_m = %d drops %j', async (accuracy_m, dropped) => {
  expect(await uploadFix(server, member, engagement, { accuracy_m })).toMatchObject({ dropped });
});

test.each([
  [120, []],
  [150, [{ reason: 'future' }]],
])('a fix %i s ahead drops %j', async (seconds, dropped) => {
  const recorded_at = server.clock.getTimestamp(seconds * SECOND_MS);
  expect(await uploadFix(server, member, engagement, { recorded_at })).toMatchObject({ dropped });
});

test('the same instant with another offset is a duplicate', async () => {
  const recordedAtMs = server.clock.now();
  await uploadFix(server, member, engagement, { recorded_at: toTimestamp(recordedAtMs) });
  const recorded_at = toTimestamp(recordedAtMs + 3 * HOUR_MS).replace('Z', '+03:00');
  expect(await uploadFix(server, member, engagement, { recorded_at })).toMatchObject({
    dropped: [{ reason: 'duplicate' }],
  });
});

test('a negative heading or speed is stored as unknown', async () => {
  await uploadFix(server, member, engagement, { heading: -1, speed_mps: -1 });
  expect(await member.listItems('/fixes')).toMatchObject([{ heading: null, speed_mps: null }]);
});

test('a batch of 1,000 is stored and listed oldest first', async () => {
  const fixes = buildFixes(1000);
  await member.post('/fixes', { fixes });
  expect(await admin.listItems(`/fixes?member_id=${member.id}`)).toMatchObject(fixes.toReversed());
});

test('a batch of 1,001 is refused whole', async () => {
  expect(await member.post('/fixes', { fixes: buildFixes(1001) })).toMatchObject(
    buildErrorReply(413, 'payload_too_large', 'fixes'),
  );
  expect(await member.listItems('/fixes')).toEqual([]);
});
