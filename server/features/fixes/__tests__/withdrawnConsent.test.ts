import { MINUTE_MS } from '@domain/time';
import { getSuccessBody } from '@test/support/apiClient';
import { createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';

let server, admin, member, engagement, task, tappedAt;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const organization = await server.createOrganization();
  admin = organization.admin;
  member = await organization.addMember();
  ({ engagement, task } = await createAcceptedTask(admin, member));
  server.clock.advanceTime(MINUTE_MS);
  tappedAt = server.clock.getTimestamp();
  await uploadFix(server, member, engagement, { recorded_at: tappedAt });
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, member, engagement);
});
afterAll(() => server.stop());

const postLeave = () => member.post(`/engagements/${engagement.id}/end`, { at: tappedAt });
const postStatus = (caller, status) =>
  caller.post(`/tasks/${task.id}/status`, { status, updated_at: tappedAt });

test.each([
  ['Leave', postLeave],
  ['Completed', () => postStatus(member, 'completed')],
  ['switch-off', () => member.patch('/me', { at: tappedAt, sharing_enabled: false })],
])('a backdated %s deletes the fixes recorded after its tap', async (_name, withdrawConsent) => {
  getSuccessBody(await withdrawConsent());
  expect(await member.listItems('/fixes')).toMatchObject([{ recorded_at: tappedAt }]);
});

test('a backdated Leave keeps the fixes of another engagement', async () => {
  const other = await createAcceptedTask(admin, member);
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, member, other.engagement);
  getSuccessBody(await postLeave());
  expect(await member.listItems('/fixes')).toMatchObject([
    { engagement_id: engagement.id },
    { engagement_id: other.engagement.id },
  ]);
});

test("a dispatcher's backdated cancellation deletes no fix", async () => {
  getSuccessBody(await postStatus(admin, 'cancelled'));
  expect(await member.listItems('/fixes')).toHaveLength(2);
});
