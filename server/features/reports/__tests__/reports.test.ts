import { FIX_RETENTION_MS } from '@domain/fixes';
import { getTarget } from '@domain/geo';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { getSuccessBody, START, TARGET } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import { buildReportInput, createJpeg, createReport, uploadPhoto } from '@test/support/reports';
import {
  buildFix,
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const PIN = { lat: 57.71, lng: 11.98 };

const server = setUpServer();
let organization, member;
beforeEach(async () => {
  ({ member, organization } = await createOrganizationWithMember(server));
});

/** Also signs the member in again, because their session may have expired. */
async function runJobsAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  member = await server.signInMember(member);
}

function postReport(overrides) {
  return member.post('/reports', buildReportInput(overrides));
}

async function uploadPhotos(uploader, photoCount) {
  const bytes = await createJpeg();
  const replies = await Promise.all(
    Array.from({ length: photoCount }, () => uploadPhoto(server, uploader, bytes)),
  );
  return replies.map(({ body }) => body.id);
}

/** Returns the `fix` and `operation_id` of a report by a member who is sharing. */
async function engageMember() {
  const { engagements, operation } = await createAcceptedOperation(organization.admin, [member]);
  return { fix: buildFix(server, engagements[0]), operation_id: operation.id };
}

test('a new report reaches another member live', async () => {
  const socket = await server.connectSocket(await organization.addMember());
  const report = await createReport(member);
  await socket.waitForRoundTrip();
  expect(socket.listEvents('report:change')).toEqual([report]);
});

test('a repeat answers 200 with the unchanged report', async () => {
  const report = await createReport(member);
  expect(await postReport({ body: 'Other text', id: report.id })).toEqual({
    body: report,
    status: 200,
  });
});

test('another organization sees no report', async () => {
  await createReport(member);
  const { admin } = await server.createOrganization();
  expect(await admin.listItems('/reports')).toEqual([]);
});

test.each([
  [0, 400],
  [1, 201],
  [4000, 201],
  [4001, 400],
])('a body of %i emoji answers %i', async (length, status) => {
  expect(await postReport({ body: '🔥'.repeat(length) })).toMatchObject({ status });
});

test.each([
  [5, 201],
  [6, 400],
])('a report with %i photos answers %i', async (photoCount, status) => {
  expect(await postReport({ photo_ids: await uploadPhotos(member, photoCount) })).toMatchObject({
    status,
  });
});

test("another member's photo cannot be attached", async () => {
  expect(await postReport({ photo_ids: await uploadPhotos(organization.admin, 1) })).toMatchObject(
    buildErrorReply(404, 'not_found', 'photo_ids'),
  );
});

test('a report that arrives after its operation closed keeps its position', async () => {
  const fields = await engageMember();
  await organization.admin.post(`/operations/${fields.operation_id}/close`);
  expect(await createReport(member, fields)).toMatchObject({ ...START, position_source: 'member' });
});

test('a report keeps the time at which it was submitted', async () => {
  const at = server.clock.getTimestamp(-HOUR_MS);
  expect(await createReport(member, { at })).toMatchObject({ created_at: at });
});

test('a future submission time is capped at the present', async () => {
  const report = await createReport(member, { at: server.clock.getTimestamp(HOUR_MS) });
  expect(Date.parse(report.created_at)).toBeLessThanOrEqual(server.clock.now());
});

describe('position', () => {
  test('a fix that is already stored is used', async () => {
    const fields = await engageMember();
    await member.post('/fixes', { fixes: [fields.fix] });
    expect(await createReport(member, fields)).toMatchObject({
      ...START,
      position_source: 'member',
    });
  });

  test("with sharing off, the operation's target replaces the fix", async () => {
    const fields = await engageMember();
    await member.patch('/me', { sharing_enabled: false });
    expect(await createReport(member, fields)).toMatchObject({
      ...getTarget(TARGET),
      position_source: 'target',
    });
  });

  test("without an operation, the task's target is used", async () => {
    const { task } = await createAcceptedTask(organization.admin, member);
    expect(await createReport(member, { task_id: task.id })).toMatchObject({
      ...getTarget(task),
      position_source: 'target',
    });
  });

  test('a pin takes precedence over a fix', async () => {
    expect(await createReport(member, { ...(await engageMember()), ...PIN })).toMatchObject({
      ...PIN,
      position_source: 'pin',
    });
  });

  test('lat without lng is refused', async () => {
    expect(await postReport({ lat: PIN.lat })).toMatchObject(
      buildErrorReply(400, 'invalid_input', 'lat'),
    );
  });

  test('the author can move the pin', async () => {
    const report = await createReport(member, await engageMember());
    expect(await member.patch(`/reports/${report.id}`, PIN)).toMatchObject({
      body: { ...PIN, position_engagement_id: null, position_source: 'pin' },
    });
  });

  test("an admin cannot move another member's pin", async () => {
    const report = await createReport(member);
    expect(await organization.admin.patch(`/reports/${report.id}`, PIN)).toMatchObject(
      buildErrorReply(403, 'forbidden'),
    );
  });

  test.each([
    ['kept until', -MINUTE_MS, START],
    ['deleted', MINUTE_MS, { lat: null, lng: null }],
  ])(
    'a copied fix is %s 30 days after its engagement ends',
    async (_description, offsetMs, expected) => {
      const report = await createReport(member, await engageMember());
      await organization.admin.post(`/operations/${report.operation_id}/close`);
      await runJobsAfter(FIX_RETENTION_MS + offsetMs);
      expect(await member.get(`/reports/${report.id}`)).toMatchObject({ body: expected });
    },
  );

  test("a copied fix is deleted with its author's account", async () => {
    const report = await createReport(member, await engageMember());
    getSuccessBody(await member.delete('/me', { password: PASSWORD }));
    expect(await organization.admin.get(`/reports/${report.id}`)).toMatchObject({
      body: { body: report.body, lat: null, lng: null },
    });
  });
});
