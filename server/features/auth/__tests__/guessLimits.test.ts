import { randomUUID } from 'node:crypto';

import { PASSWORD, startTestServer } from '@test/support/testServer';

import { hashPassword } from '../passwords';

const ATTACKER_ADDRESS = '203.0.113.7';
const STATION_ADDRESS = '198.51.100.1';
const MAX_FAILURES = 10;

jest.setTimeout(60_000);

let server, organization, dispatcher;
beforeEach(async () => {
  server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
  organization = await server.createOrganization();
  dispatcher = await organization.addMember({ role: 'dispatcher' });
});
afterEach(() => server.stop());

const postFrom = (address, path, body) =>
  server.anonymous.post(path, body, { 'X-Forwarded-For': address });
const signInFrom = (address, password) =>
  postFrom(address, '/auth/login', { email: dispatcher.email, password });
const registerFrom = (address, organization_code) =>
  postFrom(address, '/auth/register', {
    email: `${randomUUID()}@example.org`,
    full_name: 'Elif Kaya',
    organization_code,
    password: PASSWORD,
  });

/** Sends `requestCount` requests concurrently, and returns the number of replies by status. */
async function countStatuses(requestCount, sendRequest) {
  const replies = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of replies) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe('with a full-cost hash, during which requests overlap', () => {
  beforeEach(async () => {
    dispatcher = await organization.addMember({
      passwordHash: await hashPassword(PASSWORD),
      role: 'dispatcher',
    });
  });

  test('concurrent password guesses do not exceed the limit', async () => {
    expect(await countStatuses(40, () => signInFrom(ATTACKER_ADDRESS, 'wrong'))).toEqual({
      401: MAX_FAILURES,
      429: 30,
    });
  });

  test('correct passwords are not counted', async () => {
    expect(await countStatuses(12, () => signInFrom(STATION_ADDRESS, PASSWORD))).toEqual({
      200: 12,
    });
  });
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  expect(await countStatuses(11, (index) => signInFrom(`2001:db8::${index}`, 'wrong'))).toEqual({
    401: MAX_FAILURES,
    429: 1,
  });
});

describe('after an attacker has reached the limit', () => {
  beforeEach(() => countStatuses(MAX_FAILURES, () => signInFrom(ATTACKER_ADDRESS, 'wrong')));

  test("the correct password is refused at the attacker's address", async () => {
    expect(await signInFrom(ATTACKER_ADDRESS, PASSWORD)).toMatchObject({ status: 429 });
  });

  test('the dispatcher signs in from their own address', async () => {
    expect(await signInFrom(STATION_ADDRESS, PASSWORD)).toMatchObject({ status: 200 });
  });

  test("the dispatcher's session works even at the attacker's address", async () => {
    const headers = { 'X-Forwarded-For': ATTACKER_ADDRESS };
    expect(await dispatcher.patch('/me', { locale: 'tr' }, headers)).toMatchObject({ status: 200 });
  });
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async () => {
  await server.stop();
  server = await startTestServer();

  expect(await countStatuses(11, (index) => signInFrom(`203.0.113.${index}`, 'wrong'))).toEqual({
    401: MAX_FAILURES,
    429: 1,
  });
});

test('sign-in code guesses are limited', async () => {
  const body = { code: '00000000', email: dispatcher.email, new_password: PASSWORD };
  expect(
    await countStatuses(11, () => postFrom(ATTACKER_ADDRESS, '/auth/code/login', body)),
  ).toEqual({ 401: MAX_FAILURES, 429: 1 });
});

test('guesses of current_password are limited', async () => {
  const body = { current_password: 'wrong', new_password: PASSWORD };
  expect(await countStatuses(11, () => dispatcher.post('/me/password', body))).toEqual({
    400: MAX_FAILURES,
    429: 1,
  });
});

test('join code guesses are limited per address, whatever the e-mail', async () => {
  for (let index = 0; index < server.services.limits.failuresPerAddress.maxCount; index += 1) {
    await registerFrom(ATTACKER_ADDRESS, 'WRONG');
  }

  expect(await registerFrom(ATTACKER_ADDRESS, organization.join_code)).toMatchObject({
    status: 429,
  });
});
