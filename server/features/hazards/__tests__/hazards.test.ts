import fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { START } from '@test/support/apiClient';
import { buildHazardZoneInput, getPositionOutsideZone, INSIDE_ZONE } from '@test/support/hazards';
import { buildMarkerInput, createFeature } from '@test/support/mapFeatures';
import { setUpPushFixture } from '@test/support/pushFixture';
import { buildFix, createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { PASSWORD } from '@test/support/testServer';

const fixture = setUpPushFixture();
let engagement;
let zone;

beforeEach(async () => {
  zone = await createFeature(fixture.admin, buildHazardZoneInput());
  ({ engagement } = await createAcceptedTask(fixture.admin, fixture.member));
});

const listEntries = (viewer = fixture.admin) => viewer.listItems('/hazard-entries');

function moveMember(position) {
  fixture.server.clock.advanceTime(SECOND_MS);
  return uploadFix(fixture.server, fixture.member, engagement, position);
}

/** Uploads a new member's track one fix at a time, and returns their stays as pairs of fix indexes. */
async function uploadTrack(distances, uploadOrder) {
  const { admin, organization, server } = fixture;
  const member = await organization.addMember();
  const accepted = await createAcceptedTask(admin, member);
  const fixes = distances.map((distanceMeters) => {
    server.clock.advanceTime(SECOND_MS);
    return buildFix(server, accepted.engagement, getPositionOutsideZone(distanceMeters));
  });
  for (const index of uploadOrder) {
    await member.post('/fixes', { fixes: [fixes[index]] });
  }
  const findFixIndex = (time) => fixes.findIndex(({ recorded_at }) => recorded_at === time);
  const entries = await listEntries(member);
  return entries.map((entry) => [findFixIndex(entry.entered_at), findFixIndex(entry.ended_at)]);
}

test('an entry is pushed to dispatchers', async () => {
  await moveMember(INSIDE_ZONE);
  expect(await fixture.receivePushes(fixture.admin)).toMatchObject([
    {
      body: expect.stringMatching(/^Collapse risk · entered at \d\d:\d\d/),
      is_urgent: true,
      title: 'Elif Kaya entered a hazard zone',
    },
  ]);
});

test('jitter at the edge is one stay, and a return after leaving is another', async () => {
  expect(await uploadTrack([-5, 10, -5, 60, -5], [0, 1, 2, 3, 4])).toEqual([
    [4, -1],
    [0, 3],
  ]);
});

test('stays do not depend on the order in which fixes arrive', async () => {
  const indexes = [0, 1, 2, 3, 4, 5];
  const length = { maxLength: indexes.length, minLength: indexes.length };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(-50, 10, 500), length),
      fc.shuffledSubarray(indexes, length),
      async (distances, uploadOrder) => {
        expect(await uploadTrack(distances, uploadOrder)).toEqual(
          await uploadTrack(distances, indexes),
        );
      },
    ),
    { numRuns: 25, seed: 1 },
  );
});

test('a perimeter that is not a hazard has no entries', async () => {
  await fixture.admin.patch(`/features/${zone.id}`, { is_hazard: false });
  await moveMember(INSIDE_ZONE);
  expect(await listEntries()).toEqual([]);
});

test('marking a perimeter around a unit starts a stay', async () => {
  await fixture.admin.patch(`/features/${zone.id}`, { is_hazard: false });
  await moveMember(INSIDE_ZONE);
  await fixture.admin.patch(`/features/${zone.id}`, { is_hazard: true });
  expect(await listEntries()).toMatchObject([{ ended_at: null, member_id: fixture.member.id }]);
});

test.each([
  ['switching sharing off', () => fixture.member.patch('/me', { sharing_enabled: false })],
  ['ending the engagement', () => fixture.member.post(`/engagements/${engagement.id}/end`, {})],
  ['deleting the zone', () => fixture.admin.delete(`/features/${zone.id}`)],
])('%s ends a stay', async (_name, endStay) => {
  await moveMember(INSIDE_ZONE);
  await endStay();
  expect(await listEntries()).toMatchObject([{ ended_at: expect.any(String) }]);
});

test('a fix without consent starts no stay', async () => {
  await fixture.member.patch('/me', { sharing_enabled: false });
  await moveMember(INSIDE_ZONE);
  expect(await listEntries()).toEqual([]);
});

test('a fix that arrives after the engagement ended gives an ended stay', async () => {
  const fix = buildFix(fixture.server, engagement, INSIDE_ZONE);
  fixture.server.clock.advanceTime(MINUTE_MS);
  await fixture.member.post(`/engagements/${engagement.id}/end`, {});
  await fixture.member.post('/fixes', { fixes: [fix] });
  expect(await listEntries()).toMatchObject([
    { ended_at: expect.any(String), entered_at: fix.recorded_at },
  ]);
});

test('acknowledging withdraws the push', async () => {
  await moveMember(INSIDE_ZONE);
  const [entry] = await listEntries();
  await fixture.admin.post(`/hazard-entries/${entry.id}/acknowledge`);
  expect(await fixture.receivePushes(fixture.admin)).toEqual([]);
});

test("a field member cannot list another's entries", async () => {
  await moveMember(INSIDE_ZONE);
  expect(await listEntries(await fixture.organization.addMember())).toEqual([]);
});

test('entries are deleted with the account', async () => {
  await moveMember(INSIDE_ZONE);
  await fixture.member.delete('/me', { password: PASSWORD });
  expect(await listEntries()).toEqual([]);
});

test('entries are deleted 30 days after they end', async () => {
  await moveMember(INSIDE_ZONE);
  await moveMember(START);
  fixture.server.clock.advanceTime(30 * DAY_MS);
  await fixture.server.runJobs();
  expect(await listEntries(await fixture.server.signInMember(fixture.admin))).toEqual([]);
});

test('a marker cannot be a hazard zone', async () => {
  const reply = await fixture.admin.post('/features', buildMarkerInput({ is_hazard: true }));
  expect(reply).toMatchObject({ body: { error: { field: 'is_hazard' } }, status: 400 });
});
