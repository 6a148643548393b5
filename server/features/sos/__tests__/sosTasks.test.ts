import { randomUUID } from 'node:crypto';

import { getSuccessBody, TARGET } from '@test/support/apiClient';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createReport } from '@test/support/reports';
import { createAcceptedOperation } from '@test/support/scenarios';

const fixture = setUpPushFixture();

describe('an SOS task, which has no target,', () => {
  let operation, task;
  beforeEach(async () => {
    const { admin, member } = fixture;
    ({ operation } = await createAcceptedOperation(admin, [member]));
    const sos = getSuccessBody(await member.post('/sos', { id: randomUUID() }));
    const sharing = { engagement_id: randomUUID(), task_id: randomUUID() };
    task = getSuccessBody(await member.post(`/sos/${sos.id}/share`, sharing));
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
