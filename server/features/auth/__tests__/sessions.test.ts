import { DAY_MS } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import { createOrganizationWithMember } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { waitUntil } from '@test/support/waitUntil';

const server = setUpServer();
let member;
beforeEach(async () => {
  ({ member } = await createOrganizationWithMember(server));
});

test('a token is not stored in clear text', () => {
  const session = server.db.queryRow('SELECT * FROM main.sessions WHERE member_id = ?', member.id);
  expect(Object.values(session)).not.toContain(member.token);
});

test('logout ends only the calling session', async () => {
  const secondDevice = await server.signInMember(member);
  await member.post('/auth/logout');
  expect(await member.get('/me')).toMatchObject(buildErrorReply(401, 'unauthenticated'));
  expect(await secondDevice.get('/me')).toMatchObject({ status: 200 });
});

test("logout disconnects only that session's sockets", async () => {
  const socket = await server.connectSocket(member);
  const secondSocket = await server.connectSocket(await server.signInMember(member));
  await member.post('/auth/logout');
  await waitUntil(() => socket.disconnected);
  await secondSocket.waitForRoundTrip();
  expect(secondSocket.connected).toBe(true);
});

test('a socket with an unknown token is refused', async () => {
  await expect(server.connectSocket({ token: 'unknown' })).rejects.toThrow('unauthenticated');
});

test('a session expires after 90 days without use', async () => {
  server.clock.advanceTime(91 * DAY_MS);
  expect(await member.get('/me')).toMatchObject(buildErrorReply(401, 'unauthenticated'));
});

test.each([
  ['a request', () => member.get('/me')],
  ['a socket handshake', () => server.connectSocket(member)],
])('%s renews the session', async (_description, sendRequest) => {
  server.clock.advanceTime(89 * DAY_MS);
  await sendRequest();
  server.services.writeQueue.flushJobs();
  server.clock.advanceTime(89 * DAY_MS);
  expect(await member.get('/me')).toMatchObject({ status: 200 });
});

test("housekeeping disconnects an expired session's socket", async () => {
  const socket = await server.connectSocket(member);
  server.clock.advanceTime(91 * DAY_MS);
  await server.runJobs();
  expect(await waitUntil(() => socket.disconnected)).toBe(true);
});
