import { randomUUID } from 'node:crypto';

import { buildErrorReply } from '@test/support/apiErrors';
import { createTeam } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, team;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
  team = await createTeam(admin, { station_lat: 57.7, station_lng: 11.9 });
});

test('a patch changes only the fields that it names', async () => {
  expect(await admin.patch(`/teams/${team.id}`, { name: 'Ladder 2' })).toMatchObject({
    body: { color: team.color, name: 'Ladder 2', station_lat: 57.7 },
  });
});

test('a new team with half a station position is refused', async () => {
  const input = { color: '#112233', id: randomUUID(), name: 'Ladder 2', station_lat: 57.7 };
  expect(await admin.post('/teams', input)).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'station_lng'),
  );
  expect(await admin.listItems('/teams')).toEqual([team]);
});

test('a patch that leaves half a station position is refused', async () => {
  expect(await admin.patch(`/teams/${team.id}`, { station_lat: null })).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'station_lat'),
  );
  expect(await admin.listItems('/teams')).toEqual([team]);
});

test('a deleted team is not listed', async () => {
  await admin.delete(`/teams/${team.id}`);
  expect(await admin.listItems('/teams')).toEqual([]);
});

test('the members of a deleted team have no team', async () => {
  const teamMember = await organization.addMember({ team_id: team.id });
  await admin.delete(`/teams/${team.id}`);
  expect(await admin.get(`/members/${teamMember.id}`)).toMatchObject({ body: { team_id: null } });
});

test('nobody can join a deleted team', async () => {
  await admin.delete(`/teams/${team.id}`);
  expect(await admin.patch(`/members/${admin.id}`, { team_id: team.id })).toMatchObject(
    buildErrorReply(404, 'not_found', 'team_id'),
  );
});
