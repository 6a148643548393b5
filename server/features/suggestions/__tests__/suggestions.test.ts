import { getSuccessBody } from '@test/support/apiClient';
import { createAcceptedTask, createTeam, offerTask, uploadFix } from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';

import { SHORTLIST_SIZE } from '../ranking';

const PATH = '/suggestions?lat=57.7&lng=11.97';
const POSITION = { lat: 57.701, lng: 11.97 };

let findRoute, organization, server;

const buildEstimate = (durationSeconds) => ({
  distanceMeters: 1000,
  durationSeconds,
  isApproximate: false,
  path: [],
});
const listSuggestions = () => organization.admin.listItems(PATH);
const listRankedIds = async () => (await listSuggestions()).map(({ member_id }) => member_id);
const findSuggestion = async ({ id }) =>
  (await listSuggestions()).find(({ member_id }) => member_id === id);

async function addStationMember(latitude) {
  const team = await createTeam(organization.admin, {
    name: `Station ${latitude}`,
    station_lat: latitude,
    station_lng: 11.97,
  });
  return { ...(await organization.addMember({ team_id: team.id })), teamId: team.id };
}

async function addSharingMember() {
  const member = await addStationMember(57.71);
  const { engagement, task } = await createAcceptedTask(organization.admin, member);
  await uploadFix(server, member, engagement, POSITION);
  return { member, task };
}

beforeAll(async () => {
  findRoute = jest.fn();
  server = await startTestServer({ router: { findRoute } });
});
beforeEach(async () => {
  findRoute.mockReset().mockResolvedValue(buildEstimate(175));
  organization = await server.createOrganization();
});
afterAll(() => server.stop());

test('ranks by road ETA rather than by distance', async () => {
  const nearMember = await addStationMember(57.71);
  const farMember = await addStationMember(57.72);
  findRoute.mockImplementation(async ({ lat }) => buildEstimate(lat === 57.71 ? 900 : 300));

  expect(await listRankedIds()).toEqual([farMember.id, nearMember.id, organization.admin.id]);
});

test.each([
  ['an accepted task', createAcceptedTask],
  ['an unanswered task offer', offerTask],
])('ranks a free member before a nearer one with %s', async (_description, assignTask) => {
  const busyMember = await addStationMember(57.71);
  const freeMember = await addStationMember(57.9);
  await assignTask(organization.admin, busyMember);

  expect(await listRankedIds()).toEqual([freeMember.id, busyMember.id, organization.admin.id]);
});

test('routes a sharing member from their position', async () => {
  const { member } = await addSharingMember();
  findRoute.mockImplementation(async ({ lat }) => buildEstimate(lat === POSITION.lat ? 20 : 300));

  expect(await findSuggestion(member)).toMatchObject({
    eta_seconds: 20,
    from: 'position',
    recorded_at: expect.any(String),
  });
});

test('uses the station once the engagement has ended', async () => {
  const { member, task } = await addSharingMember();
  getSuccessBody(await member.post(`/tasks/${task.id}/status`, { status: 'completed' }));

  expect(await findSuggestion(member)).toMatchObject({ busy: false, from: 'station' });
});

test('does not reuse the position of an ended engagement in the next one', async () => {
  const { member, task } = await addSharingMember();
  getSuccessBody(await member.post(`/tasks/${task.id}/status`, { status: 'completed' }));
  await createAcceptedTask(organization.admin, member);

  expect(await findSuggestion(member)).toMatchObject({ from: 'station', recorded_at: null });
});

test('uses the station while sharing is off', async () => {
  const { member } = await addSharingMember();
  getSuccessBody(await member.patch('/me', { sharing_enabled: false }));

  expect(await findSuggestion(member)).toMatchObject({ from: 'station', recorded_at: null });
});

test('omits off-duty members', async () => {
  const member = await addStationMember(57.71);
  getSuccessBody(await member.patch('/me', { on_duty: false }));

  expect(await listRankedIds()).toEqual([organization.admin.id]);
});

test('returns nulls for a member with no position or station', async () => {
  expect(await listSuggestions()).toMatchObject([
    { eta_approx: null, eta_seconds: null, from: null },
  ]);
});

test('routes a station once for all of its members', async () => {
  const { teamId } = await addStationMember(57.71);
  await offerTask(organization.admin, await organization.addMember({ team_id: teamId }));
  await listSuggestions();

  expect(findRoute).toHaveBeenCalledTimes(1);
});

test('ranks origins beyond the shortlist after it, as approximate', async () => {
  for (let index = 0; index <= SHORTLIST_SIZE; index += 1) {
    await addStationMember(57.71 + index / 1000);
  }
  findRoute.mockResolvedValue(buildEstimate(9000));

  const suggestions = await listSuggestions();

  expect(suggestions.findIndex(({ eta_approx }) => eta_approx)).toBe(SHORTLIST_SIZE);
});

test('falls back to an approximate ETA when routing fails', async () => {
  const member = await addStationMember(57.71);
  findRoute.mockRejectedValue(new Error('Router unavailable'));

  expect(await findSuggestion(member)).toMatchObject({ eta_approx: true, eta_seconds: 100 });
});

test.each(['lng=11', 'lat=&lng=11', 'lat=north&lng=11', 'lat=91&lng=11'])(
  'rejects the query %s',
  async (query) => {
    expect(await organization.admin.get(`/suggestions?${query}`)).toMatchObject({
      body: { error: { field: 'lat' } },
      status: 400,
    });
  },
);
