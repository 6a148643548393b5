import { randomUUID } from 'node:crypto';

import { buildOperationInput, buildTaskInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import { createOrganizationWithMember } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
});

const KEY_HEADER = { 'Idempotency-Key': randomUUID() };

describe.each([
  ['/operations', () => buildOperationInput()],
  ['/tasks', () => buildTaskInput(member)],
  ['/teams', () => ({ color: '#112233', id: randomUUID(), name: 'Ladder 2' })],
])('POST %s', (path, buildInput) => {
  test('answers 201, then 200 with the unchanged row', async () => {
    const input = buildInput();
    const firstReply = await admin.post(path, input);
    expect(firstReply.status).toBe(201);
    expect(await admin.post(path, { ...input, name: 'Changed', title: 'Changed' })).toEqual({
      body: firstReply.body,
      status: 200,
    });
  });

  test("refuses the id of another member's row", async () => {
    const input = buildInput();
    const secondAdmin = await organization.addMember({ role: 'admin' });
    await admin.post(path, input);
    expect(await secondAdmin.post(path, input)).toMatchObject(
      buildErrorReply(409, 'id_taken', 'id'),
    );
  });
});

test('concurrent repeats create one task and one offer', async () => {
  const input = buildTaskInput(member);
  const replies = await Promise.all([1, 2, 3].map(() => admin.post('/tasks', input, KEY_HEADER)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await member.listItems('/engagements')).toHaveLength(1);
});

test('a repeated Idempotency-Key succeeds without undoing a later write', async () => {
  await member.patch('/me', { sharing_enabled: true }, KEY_HEADER);
  await member.patch('/me', { sharing_enabled: false });
  expect(await member.patch('/me', { sharing_enabled: true }, KEY_HEADER)).toMatchObject({
    status: 200,
  });
  expect(await member.get('/me')).toMatchObject({ body: { member: { sharing_enabled: false } } });
});

test('an Idempotency-Key is scoped to its member', async () => {
  await admin.patch('/me', { locale: 'tr' }, KEY_HEADER);
  expect(await member.patch('/me', { locale: 'tr' }, KEY_HEADER)).toMatchObject({
    body: { member: { id: member.id, locale: 'tr' } },
  });
});

test('a refused write does not consume its Idempotency-Key', async () => {
  await admin.post('/tasks', buildTaskInput({ id: randomUUID() }), KEY_HEADER);
  expect(await admin.post('/tasks', buildTaskInput(member), KEY_HEADER)).toMatchObject({
    status: 201,
  });
});
