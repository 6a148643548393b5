import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const REPORT = {
  battery: { is_charging: false, percent: 12 },
  gps: 'unavailable',
  permission: 'background',
};

const fixture = setUpPushFixture();
let engagement;

beforeEach(async () => {
  ({ engagement } = await createAcceptedTask(fixture.admin, fixture.member));
});

const sendReport = () => fixture.member.put('/device-report', REPORT);
const sendFix = (overrides?) => uploadFix(fixture.server, fixture.member, engagement, overrides);
const switchSharingOff = () => fixture.member.patch('/me', { sharing_enabled: false });

async function getUnit() {
  const [unit] = await fixture.admin.listItems('/units');
  return unit;
}

async function isLostAfter(elapsedMs) {
  fixture.server.clock.advanceTime(elapsedMs);
  await fixture.server.runJobs();
  const { contact_lost_at } = await getUnit();
  return contact_lost_at !== null;
}

test('a report is a contact that leaves the position and seq unchanged', async () => {
  const { seq } = await getUnit();
  await sendReport();
  expect(await getUnit()).toMatchObject({
    contact_at: expect.any(String),
    device_report: REPORT,
    recorded_at: null,
    seq,
  });
});

test('reports reach viewers in a frame, not as row events', async () => {
  const socket = await fixture.server.connectSocket(fixture.admin);
  await Promise.all([sendReport(), sendReport()]);
  const frame = await waitUntil(() => socket.listEvents('contact')[0]);
  expect(frame).toEqual([[1, expect.any(Number), REPORT]]);
  expect(socket.listEvents('unit:change')).toEqual([]);
});

test('a report is not stored without consent', async () => {
  await switchSharingOff();
  expect(await sendReport()).toMatchObject({ body: { is_stored: false } });
  expect(await getUnit()).toMatchObject({ contact_at: null, device_report: null });
});

test('the end of consent deletes the last report', async () => {
  await sendReport();
  await switchSharingOff();
  expect(await getUnit()).toMatchObject({ contact_at: null, device_report: null });
});

test('5 minutes without contact are pushed to dispatchers', async () => {
  expect(await isLostAfter(4.5 * MINUTE_MS)).toBe(false);
  expect(await isLostAfter(0.5 * MINUTE_MS)).toBe(true);
  expect(await fixture.receivePushes(fixture.admin)).toMatchObject([
    { is_urgent: true, title: 'No contact with Elif Kaya' },
  ]);
});

test.each([
  ['a report', sendReport],
  ['a fix', () => sendFix()],
  ['an old fix', () => sendFix({ recorded_at: engagement.accepted_at })],
  ['an inaccurate fix', () => sendFix({ accuracy_m: 500 })],
  ['switching sharing off', switchSharingOff],
])('%s clears lost contact and its push', async (_name, makeContact) => {
  expect(await isLostAfter(6 * MINUTE_MS)).toBe(true);
  await makeContact();
  expect(await isLostAfter(4 * MINUTE_MS)).toBe(false);
  expect(await fixture.receivePushes(fixture.admin)).toEqual([]);
});

test('the deadline survives a restart', async () => {
  await sendReport();
  fixture.server.clock.advanceTime(3 * MINUTE_MS);
  await fixture.server.restart();
  expect(await isLostAfter(2 * MINUTE_MS)).toBe(true);
});

test('after downtime, devices get time to report before they count as lost', async () => {
  fixture.server.clock.advanceTime(HOUR_MS);
  await fixture.server.restart();
  expect(await isLostAfter(MINUTE_MS)).toBe(false);
  expect(await isLostAfter(MINUTE_MS)).toBe(true);
});
