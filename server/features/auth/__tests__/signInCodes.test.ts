import { pino } from 'pino';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { parseConfig } from '@server/config';
import { createSmtpMailer } from '@server/mail/smtpMailer';
import { createApiClient } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import { startSmtpServer } from '@test/support/smtpServer';
import { PASSWORD, startTestServer } from '@test/support/testServer';
import { waitUntil } from '@test/support/waitUntil';

const NEW_PASSWORD = 'yeni şifre 2027';
const WRONG_CODE_REPLY = buildErrorReply(401, 'wrong_sign_in_code');

let smtp, server, organization, member;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mailer: createSmtpMailer(parseConfig(smtp.environment)) });
  organization = await server.createOrganization();
});
beforeEach(async () => {
  member = await organization.addMember({ locale: 'tr' });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all([server.stop(), smtp.stop()]));

async function requestCode() {
  const index = smtp.listMails(member.email).length;
  await server.anonymous.post('/auth/code', { email: member.email });
  return smtp.waitForCode(member.email, index);
}

function submitCode(code, email = member.email) {
  return server.anonymous.post('/auth/code/login', { code, email, new_password: NEW_PASSWORD });
}

test("the mail comes from MAIL_FROM in the member's language", async () => {
  await requestCode();
  expect(smtp.listMails(member.email)).toMatchObject([
    { from: { address: 'kerteriz@example.org' }, subject: 'Kerteriz giriş kodunuz' },
  ]);
});

test('a code typed with spaces starts a session', async () => {
  const code = await requestCode();
  const { body } = await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}\n`);
  expect(await createApiClient(server.url, body.token).get('/me')).toMatchObject({ status: 200 });
});

test.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('using a code replaces the password (%#)', async (password, status) => {
  await submitCode(await requestCode());
  expect(
    await server.anonymous.post('/auth/login', { email: member.email, password }),
  ).toMatchObject({ status });
});

test('using a code ends the other sessions', async () => {
  await submitCode(await requestCode());
  expect(await member.get('/me')).toMatchObject({ status: 401 });
});

test('a code works for only one of two simultaneous requests', async () => {
  const code = await requestCode();
  const replies = await Promise.all([submitCode(code), submitCode(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([
  [10 * MINUTE_MS - 20 * SECOND_MS, 200],
  [10 * MINUTE_MS, 401],
])('a code aged %d ms answers %d', async (ageMs, status) => {
  const code = await requestCode();
  server.clock.advanceTime(ageMs);
  expect(await submitCode(code)).toMatchObject({ status });
});

test.each([
  [4, 200],
  [5, 401],
])('after %d simultaneous wrong guesses the code answers %d', async (length, status) => {
  const code = await requestCode();
  await Promise.all(Array.from({ length }, () => submitCode('xxxxxxxx')));
  expect(await submitCode(code)).toMatchObject({ status });
});

test('a new code revokes the previous one', async () => {
  const previousCode = await requestCode();
  await requestCode();
  expect(await submitCode(previousCode)).toMatchObject(WRONG_CODE_REPLY);
});

describe('after five codes', () => {
  let lastCode;
  beforeEach(async () => {
    for (let count = 0; count < 5; count += 1) {
      lastCode = await requestCode();
    }
  });

  test('a sixth request does not replace the code', async () => {
    const submitJob = jest.spyOn(server.services.writeQueue, 'submitJob');
    await server.anonymous.post('/auth/code', { email: member.email });
    await waitUntil(() => submitJob.mock.calls.length > 0);
    expect(await submitCode(lastCode)).toMatchObject({ status: 200 });
  });

  test('another is sent an hour later', async () => {
    server.clock.advanceTime(HOUR_MS);
    expect(await submitCode(await requestCode())).toMatchObject({ status: 200 });
  });
});

test('a code is stored as a scrypt hash', async () => {
  await requestCode();
  expect(
    server.db.queryValue('SELECT code_hash FROM main.sign_in_codes WHERE member_id = ?', member.id),
  ).toMatch(/^scrypt\$/);
});

test('an unknown address gets the same reply to a request', async () => {
  const registeredReply = await server.anonymous.post('/auth/code', { email: member.email });
  expect(await server.anonymous.post('/auth/code', { email: 'nobody@example.org' })).toEqual(
    registeredReply,
  );
});

test('an unknown address gets the same reply to a guess', async () => {
  await requestCode();
  expect(await submitCode('xxxxxxxx', 'nobody@example.org')).toEqual(await submitCode('xxxxxxxx'));
});

test('the reply does not wait for the delivery', async () => {
  const sendMail = jest
    .spyOn(server.services.mailer, 'sendMail')
    .mockReturnValue(new Promise(jest.fn()));
  const reply = await server.anonymous.post('/auth/code', { email: member.email });
  await waitUntil(() => sendMail.mock.calls.length > 0);
  expect(reply.status).toBe(200);
});

test.each(['unconfigured', 'stopped'])(
  'with the mail server %s, every address gets mail_unavailable',
  async (state) => {
    const stoppedSmtp = await startSmtpServer();
    const mailer = createSmtpMailer(
      parseConfig(state === 'stopped' ? stoppedSmtp.environment : {}),
    );
    const ownServer = await startTestServer({ logger: pino({ enabled: false }), mailer });
    const { admin } = await ownServer.createOrganization();
    await stoppedSmtp.stop();
    const replies = await Promise.all(
      [admin.email, 'nobody@example.org'].map((email) =>
        ownServer.anonymous.post('/auth/code', { email }),
      ),
    );
    await ownServer.stop();
    expect(replies).toMatchObject([buildErrorReply(503, 'mail_unavailable'), replies[0]]);
  },
);
