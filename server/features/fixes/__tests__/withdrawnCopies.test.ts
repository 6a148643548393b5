import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { getSuccessBody, START } from '@test/support/apiClient';
import { buildHazardZoneInput, INSIDE_ZONE } from '@test/support/hazards';
import { buildReportInput, createReport } from '@test/support/reports';
import { buildFix, createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { waitUntil } from '@test/support/waitUntil';

// `tablet` is offline at `tappedAt`, and `phone` records. Both are sessions of one member.
const server = setUpServer();
let admin, phone, tablet, engagement, task, tappedAt, earlierReport;
beforeEach(async () => {
  const organization = await server.createOrganization();
  admin = organization.admin;
  phone = await organization.addMember();
  tablet = await server.signInMember(phone);
  ({ engagement, task } = await createAcceptedTask(admin, phone));
  earlierReport = await createReport(phone, { fix: buildFix(server, engagement) });
  tappedAt = server.clock.getTimestamp(MINUTE_MS);
  server.clock.advanceTime(2 * MINUTE_MS);
});

const getRow = async (path) => getSuccessBody(await admin.get(path));
const postWithFix = async (path, fields?) =>
  getSuccessBody(
    await phone.post(path, { ...fields, fix: buildFix(server, engagement), id: randomUUID() }),
  );

async function enterHazardZone() {
  await admin.post('/features', buildHazardZoneInput());
  await uploadFix(server, phone, engagement, INSIDE_ZONE);
}

describe.each([
  ['Leave', () => tablet.post(`/engagements/${engagement.id}/end`, { at: tappedAt })],
  ['switch-off', () => tablet.patch('/me', { at: tappedAt, sharing_enabled: false })],
])('a late %s', (_name, withdrawConsent) => {
  test("erases a later report's position, and keeps an earlier one's", async () => {
    const { id } = await postWithFix('/reports', { body: 'Smoke' });
    await withdrawConsent();
    expect(await admin.listItems('/reports')).toMatchObject([
      { id, lat: null, lng: null },
      { id: earlierReport.id, ...START },
    ]);
  });

  test('erases the position from the reply to a repeated write', async () => {
    const input = buildReportInput({ fix: buildFix(server, engagement) });
    const postReport = () => phone.post('/reports', input, { 'Idempotency-Key': input.id });
    await postReport();
    await withdrawConsent();
    expect((await postReport()).body).toMatchObject({ lat: null, lng: null });
  });

  test("moves a backup request to its task's target", async () => {
    const { id } = await postWithFix('/backup-requests', { count: 1, task_id: task.id });
    await withdrawConsent();
    expect(await getRow(`/backup-requests/${id}`)).toMatchObject({
      lat: task.target_lat,
      position_source: 'target',
    });
  });

  test("erases a cleared SOS's position", async () => {
    const { id } = await postWithFix('/sos');
    await admin.post(`/sos/${id}/clear`);
    await withdrawConsent();
    expect(await getRow(`/sos/${id}`)).toMatchObject({ lat: null, lng: null });
  });

  test('leaves an open SOS its position until it is cleared', async () => {
    const { id } = await postWithFix('/sos');
    await withdrawConsent();
    expect(await getRow(`/sos/${id}`)).toMatchObject(START);
    expect((await admin.post(`/sos/${id}/clear`)).body).toMatchObject({ lat: null, lng: null });
  });

  test('deletes a later hazard zone entry, also from cached copies', async () => {
    await enterHazardZone();
    const { cursor, hazard_entries } = await getRow('/sync');
    await withdrawConsent();
    expect(hazard_entries).toHaveLength(1);
    expect(await admin.listItems('/hazard-entries')).toEqual([]);
    expect(await getRow(`/sync?cursor=${cursor}`)).toMatchObject({ snapshot: true });
  });

  test('keeps an earlier hazard zone entry', async () => {
    await enterHazardZone();
    tappedAt = server.clock.getTimestamp();
    server.clock.advanceTime(MINUTE_MS);
    await uploadFix(server, phone, engagement);
    await withdrawConsent();
    expect(await admin.listItems('/hazard-entries')).toHaveLength(1);
  });

  test('takes the position and the ETA from a unit that has accepted again since', async () => {
    await uploadFix(server, phone, engagement);
    server.clock.advanceTime(MINUTE_MS);
    const taskPath = `/tasks/${(await createAcceptedTask(admin, phone)).task.id}`;
    await waitUntil(async () => (await getRow(taskPath)).eta_seconds);
    await withdrawConsent();
    expect(await admin.listItems('/units')).toMatchObject([{ lat: null, sharing_enabled: true }]);
    expect((await getRow(taskPath)).eta_seconds).toBeNull();
  });
});
