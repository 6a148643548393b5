import { randomUUID } from 'node:crypto';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { MINUTE_MS } from '@domain/time';
import { getSuccessBody, START } from '@test/support/apiClient';
import { setUpPushFixture } from '@test/support/pushFixture';
import {
  buildFix,
  createAcceptedOperation,
  createAcceptedTask,
  uploadFix,
} from '@test/support/scenarios';
import { PASSWORD } from '@test/support/testServer';

const NO_POSITION = { lat: null, lng: null, position_recorded_at: null };
const fixture = setUpPushFixture();

async function raiseSos(fields = {}) {
  return getSuccessBody(await fixture.member.post('/sos', { id: randomUUID(), ...fields }));
}

async function getSos({ id }) {
  return getSuccessBody(await fixture.admin.get(`/sos/${id}`));
}

async function listAlarms(member) {
  return (await fixture.receivePushes(member)).filter(({ topic }) => topic.startsWith('sos:'));
}

test.each([{ fix: { lat: 91 } }, { fix: 'text' }, { at: 'noon' }, { at: '2099-01-01T00:00:00Z' }])(
  'an SOS with %j is stored',
  async (fields) => {
    const sos = await raiseSos(fields);
    expect(Date.parse(sos.raised_at)).toBeLessThanOrEqual(fixture.server.clock.now());
  },
);

describe('a second SOS', () => {
  test('stays open when the first is cleared, whatever its timestamp', async () => {
    const first = await raiseSos();
    const second = await raiseSos({ at: '2001-01-01T00:00:00Z' });
    await fixture.admin.post(`/sos/${first.id}/clear`);
    expect((await getSos(second)).cleared_at).toBeNull();
  });

  test('clears the first when it is cleared', async () => {
    const first = await raiseSos();
    await fixture.admin.post(`/sos/${(await raiseSos()).id}/clear`);
    expect((await getSos(first)).cleared_by).toBe(fixture.admin.id);
  });
});

describe('recipients', () => {
  let colleague, operation;
  const joinOperation = () =>
    createAcceptedTask(fixture.admin, colleague, { operation_id: operation.id });
  beforeEach(async () => {
    colleague = await fixture.organization.addMember();
    ({ operation } = await createAcceptedOperation(fixture.admin, [fixture.member]));
  });

  test('a dispatcher gets a mandatory alarm', async () => {
    await raiseSos();
    expect(await listAlarms(fixture.admin)).toMatchObject([
      { is_mandatory: true, is_urgent: true },
    ]);
  });

  test('a member whose task in the operation is finished is alarmed', async () => {
    const { task } = await joinOperation();
    await colleague.post(`/tasks/${task.id}/status`, { status: 'completed' });
    await raiseSos();
    expect(await listAlarms(colleague)).toHaveLength(1);
  });

  test('a member who joins the operation later is alarmed', async () => {
    await raiseSos();
    await joinOperation();
    expect(await listAlarms(colleague)).toHaveLength(1);
  });

  test("a colleague's deleted account does not fail the SOS", async () => {
    await joinOperation();
    getSuccessBody(await colleague.delete('/me', { password: PASSWORD }));
    await raiseSos();
    expect(await listAlarms(fixture.admin)).toHaveLength(1);
  });

  test('a member outside the operation receives nothing', async () => {
    await raiseSos();
    expect([await colleague.listItems('/sos'), await listAlarms(colleague)]).toEqual([[], []]);
  });

  test('a withdrawn SOS does not alarm a dispatcher who was offline', async () => {
    await fixture.member.post(`/sos/${(await raiseSos()).id}/clear`);
    expect(await listAlarms(fixture.admin)).toEqual([]);
  });

  test.each(['acknowledge', 'clear', 'share'])('a field recipient cannot %s', async (action) => {
    await joinOperation();
    const body = { engagement_id: randomUUID(), task_id: randomUUID() };
    expect((await colleague.post(`/sos/${(await raiseSos()).id}/${action}`, body)).status).toBe(
      403,
    );
  });
});

describe('position', () => {
  let engagement, fix;
  beforeEach(async () => {
    ({ engagement } = await createAcceptedTask(fixture.admin, fixture.member));
    fix = buildFix(fixture.server, engagement);
  });

  test('is that of the attached fix', async () => {
    expect(await raiseSos({ fix })).toMatchObject({
      ...START,
      position_recorded_at: fix.recorded_at,
    });
  });

  test("is the unit's if the fix is omitted", async () => {
    await uploadFix(fixture.server, fixture.member, engagement);
    expect(await raiseSos()).toMatchObject(START);
  });

  test('is absent while sharing is off', async () => {
    await fixture.member.patch('/me', { sharing_enabled: false });
    expect(await raiseSos({ fix })).toMatchObject(NO_POSITION);
  });

  test('is erased with the account', async () => {
    const sos = await raiseSos({ fix });
    getSuccessBody(await fixture.member.delete('/me', { password: PASSWORD }));
    expect(await getSos(sos)).toMatchObject(NO_POSITION);
  });

  test.each([
    ['kept before', -MINUTE_MS, START],
    ['erased after', MINUTE_MS, NO_POSITION],
  ])('is %s the end of the retention period', async (_name, offsetMs, expected) => {
    const sos = await raiseSos({ fix });
    await fixture.member.post(`/engagements/${engagement.id}/end`);
    fixture.server.clock.advanceTime(FIX_RETENTION_MS + offsetMs);
    await fixture.server.runJobs();
    fixture.admin = await fixture.server.signInMember(fixture.admin);
    expect(await getSos(sos)).toMatchObject(expected);
  });
});
