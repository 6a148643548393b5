import { HOUR_MS, MINUTE_MS } from '@domain/time';
import {
  createAcceptedOperation,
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

const NO_POSITION = { lat: null, lng: null, recorded_at: null };

function uploadLatitude(lat, shiftMs = 0) {
  return uploadFix(server, member, engagement, {
    lat,
    recorded_at: server.clock.getTimestamp(shiftMs),
  });
}

function listUnits() {
  return admin.listItems('/units');
}

test('a unit has no position before its first fix', async () => {
  expect(await listUnits()).toMatchObject([
    { member_id: member.id, sharing_enabled: true, ...NO_POSITION },
  ]);
});

test('an older fix does not move the unit', async () => {
  await uploadLatitude(57.1);
  await uploadLatitude(57.2, -MINUTE_MS);
  expect(await listUnits()).toMatchObject([{ lat: 57.1 }]);
});

test('a fix dated ahead does not block the next one', async () => {
  await uploadLatitude(57.1, MINUTE_MS);
  await uploadLatitude(57.2);
  expect(await listUnits()).toMatchObject([{ lat: 57.2 }]);
});

test('with sharing off, the unit is listed without a position', async () => {
  await uploadLatitude(57.1);
  await member.patch('/me', { sharing_enabled: false });
  expect(await listUnits()).toMatchObject([
    { eta_seconds: null, sharing_enabled: false, ...NO_POSITION },
  ]);
});

test('the unit stays while another engagement is accepted', async () => {
  await uploadLatitude(57.1);
  const { operation } = await createAcceptedOperation(admin, [member]);
  await member.post(`/engagements/${engagement.id}/end`);
  expect(await listUnits()).toMatchObject([
    { lat: 57.1, operation_ids: [operation.id], task_id: null },
  ]);
});

test('a fix queued past the end does not restore the unit', async () => {
  await member.post(`/engagements/${engagement.id}/end`);
  expect(await uploadLatitude(57.1, -MINUTE_MS)).toMatchObject({ stored: 1 });
  expect(await listUnits()).toEqual([]);
});

test("an ended engagement's fixes do not position the next engagement's unit", async () => {
  await uploadLatitude(57.1, -2 * MINUTE_MS);
  await member.post(`/engagements/${engagement.id}/end`);
  await createAcceptedTask(admin, member);
  await uploadLatitude(57.2, -MINUTE_MS);
  expect(await listUnits()).toMatchObject([NO_POSITION]);
});
