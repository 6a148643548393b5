import { MAX_WITHDRAWN_FIX_AGE_MS } from '@domain/fixes';
import { MINUTE_MS } from '@domain/time';
import { getSuccessBody } from '@test/support/apiClient';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let admin, member, recordingSession, engagement, task, tappedAt;
beforeEach(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
  recordingSession = await server.signInMember(member);
  ({ engagement, task } = await createAcceptedTask(admin, member));
  server.clock.advanceTime(MINUTE_MS);
  tappedAt = server.clock.getTimestamp();
  await uploadFix(server, recordingSession, engagement, { recorded_at: tappedAt });
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, recordingSession, engagement);
});

const postLeave = (caller) => caller.post(`/engagements/${engagement.id}/end`, { at: tappedAt });
const postStatus = (caller, status) =>
  caller.post(`/tasks/${task.id}/status`, { status, updated_at: tappedAt });

describe.each([
  ['Leave', postLeave],
  ['Completed', (caller) => postStatus(caller, 'completed')],
  ['switch-off', (caller) => caller.patch('/me', { at: tappedAt, sharing_enabled: false })],
])('a backdated %s', (_name, withdrawConsent) => {
  test('deletes the fixes that another session recorded after its tap', async () => {
    getSuccessBody(await withdrawConsent(member));
    expect(await member.listItems('/fixes')).toMatchObject([{ recorded_at: tappedAt }]);
  });

  test('still deletes them after its own session uploaded an older fix', async () => {
    await uploadFix(server, member, engagement, { recorded_at: engagement.accepted_at });
    getSuccessBody(await withdrawConsent(member));
    expect(await member.listItems('/fixes')).toMatchObject([
      { recorded_at: engagement.accepted_at },
      { recorded_at: tappedAt },
    ]);
  });

  test('from the recording session deletes no fix', async () => {
    getSuccessBody(await withdrawConsent(recordingSession));
    expect(await member.listItems('/fixes')).toHaveLength(2);
  });

  test('deletes no fix older than its session', async () => {
    getSuccessBody(await withdrawConsent(await server.signInMember(member)));
    expect(await member.listItems('/fixes')).toHaveLength(2);
  });

  test('deletes no fix older than MAX_WITHDRAWN_FIX_AGE_MS', async () => {
    server.clock.advanceTime(MAX_WITHDRAWN_FIX_AGE_MS);
    getSuccessBody(await withdrawConsent(member));
    expect(await member.listItems('/fixes')).toHaveLength(2);
  });
});

test('a backdated Leave keeps the fixes of another engagement', async () => {
  const other = await createAcceptedTask(admin, member);
  server.clock.advanceTime(MINUTE_MS);
  await uploadFix(server, recordingSession, other.engagement);
  getSuccessBody(await postLeave(member));
  expect(await member.listItems('/fixes')).toMatchObject([
    { engagement_id: engagement.id },
    { engagement_id: other.engagement.id },
  ]);
});

test("a dispatcher's backdated cancellation deletes no fix", async () => {
  getSuccessBody(await postStatus(admin, 'cancelled'));
  expect(await member.listItems('/fixes')).toHaveLength(2);
});

test('a status recorded by radio does not postpone a backdated Leave', async () => {
  getSuccessBody(await admin.post(`/tasks/${task.id}/status`, { status: 'on_scene' }));
  expect(getSuccessBody(await postLeave(member)).ended_at).toBe(tappedAt);
});
