import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import { setUpPushFixture } from '@test/support/pushFixture';
import { orderEvacuation, startRollCall } from '@test/support/rollCalls';
import { createAcceptedOperation, createAcceptedTask } from '@test/support/scenarios';

const fixture = setUpPushFixture();
let admin, member, colleague, operation, engagements;
beforeEach(async () => {
  ({ admin, member } = fixture);
  colleague = await fixture.organization.addMember({ locale: 'tr' });
  ({ engagements, operation } = await createAcceptedOperation(admin, [member, colleague]));
});

function postAnswer(caller, rollCall, input) {
  return caller.post(`/roll-calls/${rollCall.id}/answer`, input);
}

function listAskedIds({ answers }) {
  return answers.map(({ member_id }) => member_id);
}

describe('starting', () => {
  test('asks a member whose only task is completed', async () => {
    const assignee = await fixture.organization.addMember();
    const { task } = await createAcceptedTask(admin, assignee, { operation_id: operation.id });
    await assignee.post(`/tasks/${task.id}/status`, { status: 'completed' });
    expect(listAskedIds(await startRollCall(admin, operation))).toContain(assignee.id);
  });

  test('a repeated id returns the stored roll call', async () => {
    const rollCall = await startRollCall(admin, operation);
    const reply = await admin.post('/roll-calls', { id: rollCall.id, operation_id: operation.id });
    expect(reply).toEqual({ body: rollCall, status: 200 });
  });

  test('a mandatory push waits across a server restart', async () => {
    await startRollCall(admin, operation);
    await fixture.server.restart();
    expect(await fixture.receivePushes()).toMatchObject([
      { is_mandatory: true, title: 'Roll call: are you OK?' },
    ]);
  });

  test('a newer roll call supersedes the older', async () => {
    await startRollCall(admin, operation);
    const { id } = await startRollCall(admin, operation);
    expect(await member.get('/sync')).toMatchObject({
      body: { roll_call_answers: [{ ok: null, roll_call_id: id }], roll_calls: [{ id }] },
    });
  });

  test('closing the operation ends it', async () => {
    await startRollCall(admin, operation);
    const { body } = await admin.post(`/operations/${operation.id}/close`);
    expect(await admin.listItems('/roll-calls')).toMatchObject([{ ended_at: body.closed_at }]);
  });

  test('a closed operation refuses it', async () => {
    await admin.post(`/operations/${operation.id}/close`);
    const reply = await admin.post('/roll-calls', { id: randomUUID(), operation_id: operation.id });
    expect(reply).toMatchObject(buildErrorReply(409, 'operation_closed', 'operation_id'));
  });
});

describe('answering', () => {
  let rollCall;
  beforeEach(async () => {
    rollCall = await startRollCall(admin, operation);
  });

  test('sends no event to other members', async () => {
    const socket = await fixture.server.connectSocket(colleague);
    await postAnswer(member, rollCall, { ok: true });
    await socket.waitForRoundTrip();
    expect([
      ...socket.listEvents('roll_call:answer'),
      ...socket.listEvents('roll_call:change'),
    ]).toEqual([]);
  });

  test("withdraws only that member's push", async () => {
    await postAnswer(member, rollCall, { ok: true });
    expect(await fixture.receivePushes(member)).toEqual([]);
    expect(await fixture.receivePushes(colleague)).toHaveLength(1);
  });

  test('a repeated call for help raises one SOS', async () => {
    await postAnswer(member, rollCall, { ok: false });
    await postAnswer(member, rollCall, { ok: false });
    expect(await admin.listItems('/sos')).toMatchObject([{ member_id: member.id }]);
  });

  test('a call for help that arrives after the closing raises an SOS', async () => {
    await admin.post(`/operations/${operation.id}/close`);
    await postAnswer(member, rollCall, { ok: false });
    expect(await admin.listItems('/sos')).toMatchObject([{ member_id: member.id }]);
  });

  test("a call for help heard by radio raises the member's SOS", async () => {
    await postAnswer(admin, rollCall, { member_id: member.id, ok: false });
    expect(await admin.listItems('/sos')).toMatchObject([{ member_id: member.id }]);
  });

  test('an answer queued offline does not replace a later radio answer', async () => {
    const at = fixture.server.clock.getTimestamp();
    fixture.server.clock.advanceTime(MINUTE_MS);
    await postAnswer(admin, rollCall, { member_id: member.id, ok: false });
    expect(await postAnswer(member, rollCall, { at, ok: true })).toMatchObject({
      body: { answers: [{ ok: false, recorded_by: admin.id }] },
    });
  });

  test('a field member cannot answer for another', async () => {
    const reply = await postAnswer(member, rollCall, { member_id: colleague.id, ok: true });
    expect(reply).toMatchObject(buildErrorReply(403, 'forbidden'));
  });
});

describe('an evacuation', () => {
  test('addresses the same members as its roll call', async () => {
    await colleague.post(`/engagements/${engagements[1].id}/end`);
    const { id } = await orderEvacuation(admin, operation);
    const expectedRows = [{ member_id: member.id }];
    expect(await admin.listItems(`/alerts/${id}/receipts`)).toMatchObject(expectedRows);
    expect(await admin.listItems('/roll-calls')).toMatchObject([
      { alert_id: id, answers: expectedRows },
    ]);
  });

  test("is a mandatory push in the reader's language", async () => {
    await orderEvacuation(admin, operation);
    const [firstPush] = await fixture.receivePushes(colleague);
    expect(firstPush).toMatchObject({ is_mandatory: true, title: 'Bölgeyi hemen terk edin' });
  });

  test('starts one roll call if its id is repeated', async () => {
    const { id } = await orderEvacuation(admin, operation);
    await orderEvacuation(admin, operation, id);
    expect(await admin.listItems('/roll-calls')).toMatchObject([{ ended_at: null }]);
  });
});
