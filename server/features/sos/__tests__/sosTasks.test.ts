import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { getSuccessBody, TARGET } from '@test/support/apiClient';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createReport } from '@test/support/reports';
import { createAcceptedOperation, uploadFix } from '@test/support/scenarios';

const fixture = setUpPushFixture();

async function raiseSharedSos(member) {
  const sos = getSuccessBody(await member.post('/sos', { id: randomUUID() }));
  const sharing = { engagement_id: randomUUID(), task_id: randomUUID() };
  const task = getSuccessBody(await member.post(`/sos/${sos.id}/share`, sharing));
  return { engagement: { id: sharing.engagement_id }, sos, task };
}

describe('a clearance dated before a fix', () => {
  let at, secondDevice, sos;
  beforeEach(async () => {
    const { member, server } = fixture;
    const shared = await raiseSharedSos(member);
    sos = shared.sos;
    secondDevice = await server.signInMember(member);
    at = server.clock.getTimestamp(MINUTE_MS);
    server.clock.advanceTime(2 * MINUTE_MS);
    await uploadFix(server, member, shared.engagement);
  });

  test("deletes the fix if it comes from the sender's second device", async () => {
    const cleared = getSuccessBody(await secondDevice.post(`/sos/${sos.id}/clear`, { at }));
    expect(cleared.cleared_at).toBe(at);
    expect(await fixture.member.listItems('/fixes')).toEqual([]);
  });

  test('keeps the fix if it comes from a dispatcher', async () => {
    getSuccessBody(await fixture.admin.post(`/sos/${sos.id}/clear`, { at }));
    expect(await fixture.member.listItems('/fixes')).toHaveLength(1);
  });
});

describe('an SOS task, which has no target,', () => {
  let operation, task;
  beforeEach(async () => {
    const { admin, member } = fixture;
    ({ operation } = await createAcceptedOperation(admin, [member]));
    ({ task } = await raiseSharedSos(member));
  });

  test('gives a report no position', async () => {
    const report = await createReport(fixture.member, { task_id: task.id });
    expect(report).toMatchObject({ lat: null, lng: null, position_source: null });
  });

  test('takes no backup request', async () => {
    const input = { count: 1, id: randomUUID(), task_id: task.id };
    expect(await fixture.member.post('/backup-requests', input)).toMatchObject({
      body: { error: { code: 'forbidden', field: 'task_id' } },
    });
  });

  test('cannot be edited', async () => {
    expect((await fixture.admin.patch(`/tasks/${task.id}`, TARGET)).status).toBe(403);
  });

  test("is not among the tasks that its sender's operation exports", async () => {
    expect(await fixture.admin.listItems(`/tasks?operation_id=${operation.id}`)).toEqual([]);
  });
});
