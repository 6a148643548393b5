import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, toTimestamp } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import { createOrganizationWithMember, offerTask } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let admin, member, engagement;
beforeEach(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
  ({ engagement } = await offerTask(admin, member));
  server.clock.advanceTime(HOUR_MS);
});

function respondToOffer(response, client = member) {
  return client.post(`/engagements/${engagement.id}/respond`, response);
}

test.each([
  [true, 'accepted'],
  [false, 'declined'],
])('accept = %s makes the engagement and its task %s', async (accept, state) => {
  expect(await respondToOffer({ accept })).toMatchObject({ body: { state }, status: 200 });
  expect(await member.listItems('/tasks')).toMatchObject([{ status: state }]);
});

test('a decline stores its reason', async () => {
  expect(await respondToOffer({ accept: false, reason: 'Pump failure' })).toMatchObject({
    body: { decline_reason: 'Pump failure' },
  });
});

test('an admin cannot accept for a member', async () => {
  expect(await respondToOffer({ accept: true }, admin)).toMatchObject(
    buildErrorReply(403, 'forbidden'),
  );
});

test('the same answer again changes nothing', async () => {
  const { body } = await respondToOffer({ accept: true });
  expect(await respondToOffer({ accept: true })).toEqual({ body, status: 200 });
});

test.each([true, false])('accept = %s cannot be reversed', async (accept) => {
  await respondToOffer({ accept });
  expect(await respondToOffer({ accept: !accept })).toMatchObject(
    buildErrorReply(409, 'engagement_closed'),
  );
});

test('a cancelled offer cannot be accepted', async () => {
  await admin.post(`/tasks/${engagement.task_id}/status`, { status: 'cancelled' });
  expect(await respondToOffer({ accept: true })).toMatchObject(
    buildErrorReply(409, 'engagement_closed'),
  );
});

test('the time of the tap is recorded in UTC', async () => {
  const tappedAtMs = server.clock.now() - MINUTE_MS;
  const at = toTimestamp(tappedAtMs + 3 * HOUR_MS).replace('Z', '+03:00');
  expect(await respondToOffer({ accept: true, at })).toMatchObject({
    body: { accepted_at: toTimestamp(tappedAtMs) },
  });
});

test('a tap dated before the offer counts from the offer', async () => {
  expect(await respondToOffer({ accept: true, at: '2001-01-01T00:00:00Z' })).toMatchObject({
    body: { accepted_at: engagement.offered_at },
  });
});

test('a tap dated in the future counts from its arrival', async () => {
  const { body } = await respondToOffer({ accept: true, at: server.clock.getTimestamp(HOUR_MS) });
  expect(Date.parse(body.accepted_at)).toBeLessThanOrEqual(server.clock.now());
});

test('the accepting device becomes the sharing device', async () => {
  const deviceId = randomUUID();
  await respondToOffer({ accept: true, device_id: deviceId });
  expect(await member.get('/me')).toMatchObject({
    body: { member: { sharing_device_id: deviceId } },
  });
});
