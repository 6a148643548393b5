import { randomUUID } from 'node:crypto';

import { MAX_SOCKETS_PER_SESSION } from '@server/realtime/socketLimits';
import { buildMessageInput } from '@test/support/messages';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, member;
beforeAll(async () => {
  organization = await server.createOrganization();
});
beforeEach(async () => {
  member = await organization.addMember();
});

function exhaustRequestBudget() {
  const limit = server.services.limits.memberRequests;
  return Promise.allSettled(
    Array.from({ length: limit.maxCount }, () => limit.consumePoint(member.id)),
  );
}

const emitMessage = (socket, fields = {}) =>
  socket.emitWithAck('message:send', buildMessageInput({ channel_id: organization.id, ...fields }));

describe("with a member's budget exhausted", () => {
  let socket;
  beforeEach(async () => {
    socket = await server.connectSocket(member);
    await exhaustRequestBudget();
  });

  test('a request gets a 429 with Retry-After', async () => {
    const { headers, status } = await fetch(`${server.url}/tasks`, {
      headers: { Authorization: `Bearer ${member.token}` },
    });
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('message:send is refused in its ack', async () => {
    expect(await emitMessage(socket)).toMatchObject({ error: { code: 'rate_limited' } });
  });

  test('fix:resume closes the connection rather than being lost', async () => {
    await expect(socket.emitWithAck('fix:resume')).rejects.toThrow('disconnected');
  });

  test('an SOS is stored', async () => {
    expect(await member.post('/sos', { id: randomUUID() })).toMatchObject({ status: 201 });
  });

  test('another member at the same address is served', async () => {
    expect(await organization.admin.get('/tasks')).toMatchObject({ status: 200 });
  });
});

test('a deeply nested event is refused', async () => {
  const socket = await server.connectSocket(member);
  const extra = JSON.parse('['.repeat(16) + ']'.repeat(16));

  expect(await emitMessage(socket, { extra })).toMatchObject({ error: { code: 'invalid_input' } });
});

test("concurrent handshakes do not exceed a session's socket limit", async () => {
  const results = await Promise.allSettled(
    Array.from({ length: MAX_SOCKETS_PER_SESSION + 1 }, () => server.connectSocket(member)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { data: { error: { code: 'rate_limited' } } } },
  ]);
}, 30_000);
