import { randomUUID } from 'node:crypto';

import { buildErrorReply } from '@test/support/apiErrors';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const server = setUpServer();
let organization, admin;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
});

function registerMember(overrides = {}) {
  return server.anonymous.post('/auth/register', {
    email: `${randomUUID()}@example.org`,
    full_name: 'Işıl Çelik',
    organization_code: organization.join_code,
    password: PASSWORD,
    ...overrides,
  });
}

function submitCredentials(email, password = PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

test('registration creates a pending field member, whatever role the body names', async () => {
  expect(await registerMember({ role: 'admin', status: 'active' })).toMatchObject({
    body: { member: { role: 'field', status: 'pending' }, token: expect.any(String) },
    status: 201,
  });
});

test('the admin sees a new registration', async () => {
  const { body } = await registerMember();
  expect(await admin.listItems('/members?status=pending')).toMatchObject([{ id: body.member.id }]);
});

test('a join code is accepted in lower case with spaces and a hyphen', async () => {
  const code = organization.join_code.toLowerCase();
  const reply = await registerMember({
    organization_code: ` ${code.slice(0, 4)}-${code.slice(4)} `,
  });
  expect(reply.status).toBe(201);
});

test('an unknown join code is refused', async () => {
  expect(await registerMember({ organization_code: '00000000' })).toMatchObject(
    buildErrorReply(400, 'unknown_organization_code', 'organization_code'),
  );
});

test('an e-mail address is taken whatever its case', async () => {
  expect(await registerMember({ email: admin.email.toUpperCase() })).toMatchObject(
    buildErrorReply(409, 'email_taken', 'email'),
  );
});

test('of two concurrent registrations with one address, one succeeds', async () => {
  const replies = await Promise.all(
    [1, 2].map(() => registerMember({ email: 'twice@example.org' })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('sign-in trims the address and folds İ and ı', async () => {
  await registerMember({ email: 'isil@example.org' });
  expect(await submitCredentials(' İsıl@Example.org ')).toMatchObject({ status: 200 });
});

test('a password matches in either Unicode normalization form', async () => {
  const password = 'şifre-İçin-uzun';
  const { body } = await registerMember({ password });
  expect(await submitCredentials(body.member.email, password.normalize('NFD'))).toMatchObject({
    status: 200,
  });
});

test('a wrong password and an unknown address get the same refusal', async () => {
  const reply = await submitCredentials(admin.email, 'incorrect');
  expect(reply).toMatchObject(buildErrorReply(401, 'wrong_credentials'));
  expect(await submitCredentials('unknown@example.org')).toEqual(reply);
});

describe.each(['pending', 'rejected', 'suspended'])('a %s member', (status) => {
  let inactiveMember;
  beforeEach(async () => {
    inactiveMember = await organization.addMember({ role: 'admin', status });
  });

  test('can sign in', async () => {
    expect(await submitCredentials(inactiveMember.email)).toMatchObject({
      body: { member: { status } },
    });
  });

  test("reads only the organization's id and name", async () => {
    const { body } = await inactiveMember.get('/me');
    expect(body.organization).toEqual({ id: organization.id, name: organization.name });
  });
});
