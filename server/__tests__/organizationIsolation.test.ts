import { buildTaskInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
  createTeam,
  openOperation,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { waitUntil } from '@test/support/waitUntil';

const server = setUpServer();
let organization, admin, member, foreignOrganization, foreignAdmin, team, task, engagement;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  foreignOrganization = await server.createOrganization();
  foreignAdmin = foreignOrganization.admin;
  team = await createTeam(admin);
  const operation = await openOperation(admin);
  ({ engagement, task } = await createAcceptedTask(admin, member, { operation_id: operation.id }));
  await uploadFix(server, member, engagement);
});

test("acceptance check 11: a member of organization A gets none of organization B's fixes", async () => {
  const path = `/fixes?member_id=${member.id}`;
  const foreignMember = await foreignOrganization.addMember();
  expect(await admin.listItems(path)).toHaveLength(1);
  expect(await foreignAdmin.listItems(path)).toEqual([]);
  expect(await foreignMember.get(path)).toMatchObject(buildErrorReply(403, 'forbidden'));
});

test.each(['/engagements', '/members', '/operations', '/sync', '/tasks', '/teams', '/units'])(
  'GET %s has no row of another organization',
  async (path) => {
    expect(JSON.stringify(await admin.get(path))).toContain(organization.id);
    expect(JSON.stringify(await foreignAdmin.get(path))).not.toContain(organization.id);
  },
);

test.each([
  ['reading a task', () => foreignAdmin.get(`/tasks/${task.id}`)],
  [
    'cancelling a task',
    () => foreignAdmin.post(`/tasks/${task.id}/status`, { status: 'cancelled' }),
  ],
  ['closing an operation', () => foreignAdmin.post(`/operations/${task.operation_id}/close`)],
  ['ending an engagement', () => foreignAdmin.post(`/engagements/${engagement.id}/end`)],
  [
    'suspending a member',
    () => foreignAdmin.patch(`/members/${member.id}`, { status: 'suspended' }),
  ],
  ['deleting a team', () => foreignAdmin.delete(`/teams/${team.id}`)],
  ['joining a team', () => foreignAdmin.patch(`/members/${foreignAdmin.id}`, { team_id: team.id })],
  ['assigning a member', () => foreignAdmin.post('/tasks', buildTaskInput(member))],
])('%s of another organization answers 404', async (_description, sendRequest) => {
  expect(await sendRequest()).toMatchObject(buildErrorReply(404, 'not_found'));
});

test("the id of another organization's row is taken", async () => {
  expect(
    await foreignAdmin.post('/tasks', buildTaskInput(foreignAdmin, { id: task.id })),
  ).toMatchObject(buildErrorReply(409, 'id_taken', 'id'));
});

test('a socket receives no event of another organization', async () => {
  const socket = await server.connectSocket(admin);
  const foreignSocket = await server.connectSocket(foreignAdmin);
  const recordEvent = jest.fn();
  foreignSocket.onAny(recordEvent);
  await createAcceptedOperation(admin, [await organization.addMember()]);
  await uploadFix(server, member, engagement);
  await waitUntil(() => socket.listEvents('fix').length > 0);
  await foreignSocket.waitForRoundTrip();
  expect(recordEvent).not.toHaveBeenCalled();
});
