import { setUpPushFixture } from '@test/support/pushFixture';
import { acceptOffer, offerTask, openOperation } from '@test/support/scenarios';

const fixture = setUpPushFixture();

async function advanceSeconds(seconds) {
  fixture.server.clock.advanceTime(seconds * 1000);
  await fixture.server.runJobs();
}

const receiveNewPushes = (member) => fixture.receivePushes(member, { shouldAck: true });

/** An offer whose first push the member's session has acknowledged. */
async function createAckedOffer() {
  const { engagement } = await offerTask(fixture.admin, fixture.member);
  await receiveNewPushes(fixture.member);
  return engagement;
}

test.each([
  [20, 0],
  [30, 1],
])('after %i s an unanswered offer has rung %i more times', async (seconds, expectedCount) => {
  await createAckedOffer();
  await advanceSeconds(seconds);
  expect(await receiveNewPushes(fixture.member)).toHaveLength(expectedCount);
});

test('dispatchers are told after 60 s, although the server restarted in between', async () => {
  await createAckedOffer();
  await advanceSeconds(40);
  await fixture.server.restart();
  expect(await receiveNewPushes(fixture.admin)).toEqual([]);
  await advanceSeconds(20);
  expect(await receiveNewPushes(fixture.admin)).toMatchObject([
    { body: 'Elif Kaya · Water supply', title: 'Offer not delivered' },
  ]);
});

test('a delivered offer escalates as not answered', async () => {
  const { id } = await createAckedOffer();
  await fixture.member.post(`/engagements/${id}/receipt`, { state: 'delivered' });
  await advanceSeconds(60);
  expect(await receiveNewPushes(fixture.admin)).toMatchObject([{ title: 'Offer not answered' }]);
});

test('an answered offer does not escalate', async () => {
  await acceptOffer(fixture.member, await createAckedOffer());
  await advanceSeconds(60);
  expect(await fixture.admin.listItems('/engagements')).toMatchObject([{ escalated_at: null }]);
});

test("a late answer withdraws the dispatchers' push", async () => {
  const offer = await createAckedOffer();
  await advanceSeconds(60);
  await acceptOffer(fixture.member, offer);
  expect(await receiveNewPushes(fixture.admin)).toEqual([]);
});

test('an operation offered to many members escalates in one push', async () => {
  const members = await Promise.all(
    Array.from({ length: 20 }, () => fixture.organization.addMember()),
  );
  await openOperation(fixture.admin, { member_ids: members.map(({ id }) => id) });
  await advanceSeconds(60);
  expect(await receiveNewPushes(fixture.admin)).toMatchObject([
    { body: '20 people · Warehouse fire' },
  ]);
});

test('Page again rings at once', async () => {
  const { id } = await createAckedOffer();
  await fixture.admin.post('/engagements/page-again', { ids: [id] });
  expect(await receiveNewPushes(fixture.member)).toMatchObject([{ category: 'assignment' }]);
});

test('Page again restarts the deadlines', async () => {
  const { id } = await createAckedOffer();
  await advanceSeconds(60);
  await receiveNewPushes(fixture.admin);
  await fixture.admin.post('/engagements/page-again', { ids: [id] });
  await advanceSeconds(60);
  expect(await receiveNewPushes(fixture.admin)).toMatchObject([{ title: 'Offer not delivered' }]);
});
