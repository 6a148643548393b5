import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { setUpPushFixture } from '@test/support/pushFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpPushFixture();

const requestTestPage = (delay_seconds = 0) =>
  fixture.member.post('/me/test-page', { delay_seconds });

test('a test page has the category and urgency of an offer', async () => {
  await requestTestPage();
  expect(await fixture.receivePushes()).toMatchObject([
    { category: 'assignment', is_urgent: true, target: null, title: 'Test page' },
  ]);
});

test('no other session receives a test page', async () => {
  const otherSession = await fixture.server.signInMember(fixture.member);
  await requestTestPage();
  expect(await fixture.receivePushes(otherSession)).toEqual([]);
  expect(await fixture.receivePushes(fixture.admin)).toEqual([]);
});

test('a delayed test page is sent after delay_seconds', async () => {
  const socket = await fixture.server.connectSocket(fixture.member);
  const requestedAtMs = fixture.server.clock.now();
  await requestTestPage(1);
  await waitUntil(() => socket.listEvents('push').length > 0);
  const [push] = socket.listEvents('push');
  expect(Math.round((Date.parse(push.sent_at) - requestedAtMs) / SECOND_MS)).toBeGreaterThanOrEqual(
    1,
  );
});

test('an undelivered test page expires after a minute', async () => {
  await requestTestPage();
  fixture.server.clock.advanceTime(MINUTE_MS + 1);
  expect(await fixture.receivePushes()).toEqual([]);
});

test.each([-1, 1.5, 61])('delay_seconds %d is refused', async (delaySeconds) => {
  expect(await requestTestPage(delaySeconds)).toMatchObject({ status: 400 });
});
