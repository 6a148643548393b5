import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
});

function patchMember({ id }, patch) {
  return admin.patch(`/members/${id}`, patch);
}

test('approval gives an existing session access', async () => {
  const applicant = await organization.addMember({ status: 'pending' });
  await patchMember(applicant, { status: 'active' });
  expect(await applicant.get('/sync')).toMatchObject({ status: 200 });
});

test('a rejected member reads the reason', async () => {
  const applicant = await organization.addMember({ status: 'pending' });
  await patchMember(applicant, { reason: 'Not on the roster', status: 'rejected' });
  expect(await applicant.get('/me')).toMatchObject({
    body: { member: { status: 'rejected', status_reason: 'Not on the roster' } },
  });
});

test('an active member cannot be rejected', async () => {
  expect(await patchMember(member, { status: 'rejected' })).toMatchObject(
    buildErrorReply(409, 'member_status_conflict', 'status'),
  );
});

test.each([
  [{ role: 'dispatcher', status: 'suspended' }, 'On leave'],
  [{ reason: 'Training' }, 'Training'],
  [{ status: 'active' }, null],
])('after the patch %j, the suspension reason is %j', async (patch, expectedReason) => {
  await patchMember(member, { reason: 'On leave', status: 'suspended' });
  expect(await patchMember(member, patch)).toMatchObject({
    body: { status_reason: expectedReason },
  });
});

describe.each([{ role: 'dispatcher' }, { status: 'suspended' }])('the patch %j', (patch) => {
  test('is refused for the last active admin', async () => {
    await organization.addMember({ role: 'admin', status: 'suspended' });
    expect(await patchMember(admin, patch)).toMatchObject(buildErrorReply(409, 'last_admin'));
  });

  test('applies to exactly one of two admins who send it for themselves at once', async () => {
    const admins = [admin, await organization.addMember({ role: 'admin' })];
    const replies = await Promise.all(
      admins.map((client) => client.patch(`/members/${client.id}`, patch)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

test('suspension ends engagements, cancels tasks and removes the unit', async () => {
  await createAcceptedTask(admin, member);
  await openOperation(admin, { member_ids: [member.id] });
  await patchMember(member, { status: 'suspended' });
  const ended = { end_reason: 'suspended', state: 'ended' };
  expect(await admin.listItems('/engagements')).toMatchObject([ended, ended]);
  expect(await admin.listItems('/tasks')).toMatchObject([{ status: 'cancelled' }]);
  expect(await admin.listItems('/units')).toEqual([]);
});

test('a member cannot change their own role through /me', async () => {
  expect(await member.patch('/me', { role: 'admin' })).toMatchObject({
    body: { member: { role: 'field' } },
  });
});

test("an admin cannot switch on another member's sharing", async () => {
  await member.patch('/me', { sharing_enabled: false });
  expect(await patchMember(member, { sharing_enabled: true })).toMatchObject({
    body: { sharing_enabled: false },
  });
});
