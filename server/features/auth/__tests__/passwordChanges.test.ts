import { buildErrorReply } from '@test/support/apiErrors';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const CHANGE = { current_password: PASSWORD, new_password: '8 chars!' };

const server = setUpServer();
let organization, member;
beforeAll(async () => {
  organization = await server.createOrganization();
});
beforeEach(async () => {
  member = await organization.addMember();
});

test('the new password signs in', async () => {
  await member.post('/me/password', CHANGE);
  expect(
    await server.anonymous.post('/auth/login', {
      email: member.email,
      password: CHANGE.new_password,
    }),
  ).toMatchObject({ status: 200 });
});

test('only the session that changed the password remains', async () => {
  const otherSession = await server.signInMember(member);
  await member.post('/me/password', CHANGE);
  expect([await member.get('/me'), await otherSession.get('/me')]).toMatchObject([
    { status: 200 },
    { status: 401 },
  ]);
});

test('a wrong current_password is a 400, which does not sign the app out', async () => {
  expect(await member.post('/me/password', { ...CHANGE, current_password: 'wrong' })).toMatchObject(
    buildErrorReply(400, 'wrong_password', 'current_password'),
  );
});

test('a new_password of 7 characters is refused', async () => {
  expect(await member.post('/me/password', { ...CHANGE, new_password: '7 chars' })).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'new_password'),
  );
});
