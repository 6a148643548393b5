import { SECOND_MS } from '@domain/time';
import { createOrganizationWithMember, offerTask, openOperation } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
});

test('paging lists rows with equal sort values once each', async () => {
  const members = await Promise.all([1, 2, 3, 4, 5].map(() => organization.addMember()));
  const memberIds = members.map(({ id }) => id).sort();
  await openOperation(admin, { member_ids: memberIds });
  const offers = await admin.listItems('/engagements?limit=2');
  expect(offers.map(({ member_id }) => member_id).sort()).toEqual(memberIds);
});

test('a list starts with the newest row', async () => {
  const older = await openOperation(admin);
  server.clock.advanceTime(SECOND_MS);
  const newer = await openOperation(admin);
  expect(await admin.listItems('/operations?limit=1')).toEqual([newer, older]);
});

test('next is null on a full last page', async () => {
  const operation = await openOperation(admin);
  expect(await admin.get('/operations?limit=1')).toEqual({
    body: { items: [operation], next: null },
    status: 200,
  });
});

test('a hidden applicant takes no part in paging', async () => {
  server.clock.advanceTime(SECOND_MS);
  const applicant = await organization.addMember({ status: 'pending' });
  const { body } = await member.get('/members?limit=1');
  expect(body.items).toHaveLength(1);
  expect(body.next).not.toContain(applicant.id);
});

test('an id filter matches an upper-case UUID', async () => {
  const { task } = await offerTask(admin, member);
  expect(await admin.listItems(`/tasks?assignee_id=${member.id.toUpperCase()}`)).toEqual([task]);
});
