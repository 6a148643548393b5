import { MINUTE_MS } from '@domain/time';
import { getSuccessBody } from '@test/support/apiClient';
import { createAcceptedOperation, createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

// `tablet` is offline at `tappedAt`, and `phone` records. Both are sessions of one member.
const server = setUpServer();
let admin, phone, tablet, operation, engagement, tappedAt;
beforeEach(async () => {
  const organization = await server.createOrganization();
  admin = organization.admin;
  phone = await organization.addMember();
  tablet = await server.signInMember(phone);
  const accepted = await createAcceptedOperation(admin, [phone]);
  operation = accepted.operation;
  [engagement] = accepted.engagements;
  await recordFix(1);
  tappedAt = server.clock.getTimestamp();
  await recordFix(2);
});

async function recordFix(lat) {
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, phone, engagement, { lat });
  server.clock.advanceTime(MINUTE_MS);
}

/** Returns whether sharing is on afterwards. */
async function switchSharing(session, sharing_enabled, at?) {
  return getSuccessBody(await session.patch('/me', { at, sharing_enabled })).member.sharing_enabled;
}

const listLatitudes = async () => (await phone.listItems('/fixes')).map(({ lat }) => lat);
const postLateLeave = () => tablet.post(`/engagements/${engagement.id}/end`, { at: tappedAt });

describe.each([
  ['an Accept', () => createAcceptedTask(admin, phone)],
  ['a switch-on', () => switchSharing(phone, false).then(() => switchSharing(phone, true))],
])('a switch-off that was tapped before %s on another device', (_name, consentAgain) => {
  let isSharingEnabled;
  beforeEach(async () => {
    await consentAgain();
    await recordFix(3);
    isSharingEnabled = await switchSharing(tablet, false, tappedAt);
  });

  test('leaves sharing on', () => {
    expect(isSharingEnabled).toBe(true);
  });

  test('deletes only the fixes in between', async () => {
    expect(await listLatitudes()).toEqual([1, 3]);
  });

  test('refuses a queued fix from in between', async () => {
    const recorded_at = new Date(Date.parse(tappedAt) + 1).toISOString();
    const { dropped } = await uploadFix(server, phone, engagement, { recorded_at });
    expect(dropped).toEqual([{ index: 0, reason: 'sharing_off' }]);
  });
});

test("a switch-off overrides its own session's Accept, whatever its stamp", async () => {
  await createAcceptedTask(admin, tablet);
  expect(await switchSharing(tablet, false, tappedAt)).toBe(false);
});

test('an Accept made with sharing off overrides no switch-off', async () => {
  await switchSharing(phone, false, tappedAt);
  const [switchedOnAt, switchedOffAt] = [1, 2].map(server.clock.getTimestamp);
  server.clock.advanceTime(MINUTE_MS);
  await createAcceptedTask(admin, phone);
  await switchSharing(tablet, true, switchedOnAt);
  expect(await switchSharing(tablet, false, switchedOffAt)).toBe(false);
});

test('a late switch-off deletes fixes although sharing is off already', async () => {
  await switchSharing(phone, false);
  await switchSharing(tablet, false, tappedAt);
  expect(await listLatitudes()).toEqual([1]);
});

test('a repeated switch-off overrides a switch-on that was tapped before it', async () => {
  await switchSharing(phone, false);
  const switchedOnAt = server.clock.getTimestamp(MINUTE_MS);
  server.clock.advanceTime(2 * MINUTE_MS);
  await switchSharing(tablet, false);
  expect(await switchSharing(phone, true, switchedOnAt)).toBe(false);
});

test('a late Leave keeps the fixes from after the Accept of another task', async () => {
  await createAcceptedTask(admin, phone);
  await recordFix(3);
  await postLateLeave();
  expect(await listLatitudes()).toEqual([1, 3]);
});

test('a late Leave does not cancel a task of the operation that was accepted after it', async () => {
  const { task } = await createAcceptedTask(admin, phone, { operation_id: operation.id });
  await postLateLeave();
  expect((await phone.get(`/tasks/${task.id}`)).body.status).toBe('accepted');
});
