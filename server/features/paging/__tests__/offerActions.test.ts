import { buildErrorReply } from '@test/support/apiErrors';
import { setUpPushFixture } from '@test/support/pushFixture';
import { createAcceptedOperation, offerTask, openOperation } from '@test/support/scenarios';

const fixture = setUpPushFixture();

test.each([
  ['browser', 'phone'],
  ['phone', 'browser'],
])('receipts from a %s and then a %s record the phone', async (...devices) => {
  const { engagement } = await offerTask(fixture.admin, fixture.member);
  for (const device of devices) {
    await fixture.member.post(`/engagements/${engagement.id}/receipt`, { device, state: 'seen' });
  }
  expect(await fixture.admin.listItems('/engagements')).toMatchObject([
    { delivered_device: 'phone', seen_device: 'phone' },
  ]);
});

test("a dispatcher cannot send a member's receipt", async () => {
  const { engagement } = await offerTask(fixture.admin, fixture.member);
  expect(
    await fixture.admin.post(`/engagements/${engagement.id}/receipt`, { state: 'seen' }),
  ).toMatchObject(buildErrorReply(403, 'forbidden'));
});

test('a withdrawal ends an unanswered offer', async () => {
  await openOperation(fixture.admin, { member_ids: [fixture.member.id] });
  const [{ id }] = await fixture.admin.listItems('/engagements');
  const { body } = await fixture.admin.post('/engagements/withdraw', { ids: [id] });
  expect(body.items).toMatchObject([{ end_reason: 'offer_withdrawn', state: 'ended' }]);
});

test('a withdrawal keeps an offer that was accepted in the meantime', async () => {
  const { engagements } = await createAcceptedOperation(fixture.admin, [fixture.member]);
  const { body } = await fixture.admin.post('/engagements/withdraw', { ids: [engagements[0].id] });
  expect(body.items).toMatchObject([{ state: 'accepted' }]);
});

test('a task that is not declined cannot be dismissed', async () => {
  const { task } = await offerTask(fixture.admin, fixture.member);
  expect(await fixture.admin.post(`/tasks/${task.id}/dismiss`)).toMatchObject(
    buildErrorReply(409, 'task_not_declined'),
  );
});
