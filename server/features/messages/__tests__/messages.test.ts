import { buildErrorReply } from '@test/support/apiErrors';
import { buildMessageInput, fillChannel, sendMessage } from '@test/support/messages';
import {
  createAcceptedOperation,
  createOrganizationWithMember,
  createTeam,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { waitUntil } from '@test/support/waitUntil';

const server = setUpServer();
let organization, admin, member, channelId, path;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  channelId = organization.id;
  path = `/channels/${channelId}/messages`;
});
afterEach(() => jest.restoreAllMocks());

describe('POST /channels/:id/messages', () => {
  test.each([
    ['2,000 letters', 201, 'a'.repeat(2000)],
    ['2,000 emoji', 201, '🚒'.repeat(2000)],
    ['2,001 letters', 400, 'a'.repeat(2001)],
    ['only whitespace', 400, ' \n '],
  ])('a body of %s answers %i', async (_description, status, body) => {
    expect(await member.post(path, buildMessageInput({ body }))).toMatchObject({ status });
  });

  test('Turkish letters, line breaks and markup are stored as typed', async () => {
    const body = 'İkmal ışığı\n<b>"hazır"</b> 🚒';
    expect(await sendMessage(member, channelId, { body })).toMatchObject({ body });
  });

  test('a repeat answers 200 with the stored row', async () => {
    const message = await sendMessage(member, channelId);
    const repeat = buildMessageInput({ body: 'Changed', id: message.id });
    expect(await member.post(path, repeat)).toEqual({ body: message, status: 200 });
  });

  test("another sender's id is taken", async () => {
    const { id } = await sendMessage(admin, channelId);
    expect(await member.post(path, buildMessageInput({ id }))).toMatchObject(
      buildErrorReply(409, 'id_taken'),
    );
  });
});

describe('message:send', () => {
  let socket;
  beforeEach(async () => {
    socket = await server.connectSocket(member);
  });
  const emitMessage = (overrides = {}) =>
    socket.emitWithAck('message:send', buildMessageInput({ channel_id: channelId, ...overrides }));

  test('the ack is the stored row', async () => {
    expect([await emitMessage()]).toEqual(await admin.listItems(path));
  });

  test('the ack of invalid input names the field', async () => {
    expect(await emitMessage({ body: '' })).toMatchObject({
      error: { code: 'invalid_input', field: 'body' },
    });
  });

  test("another team's channel is refused", async () => {
    const team = await createTeam(admin);
    expect(await emitMessage({ channel_id: team.id })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  test('a member suspended after connecting is refused', async () => {
    await admin.patch(`/members/${member.id}`, { status: 'suspended' });
    expect(await emitMessage()).toMatchObject({ error: { code: 'member_inactive' } });
  });

  test('a message without an ack callback is stored', async () => {
    socket.emit('message:send', buildMessageInput({ channel_id: channelId }));
    await waitUntil(() => socket.listEvents('message:new').length > 0);
    expect(await admin.listItems(path)).toHaveLength(1);
  });

  test('messages of one millisecond are paged in reverse order of arrival', async () => {
    jest.spyOn(server.clock, 'now').mockReturnValue(Date.now());
    const bodies = Array.from({ length: 25 }, (_, index) => `Update ${index}`);
    await Promise.all(bodies.map((body) => emitMessage({ body })));
    const messages = await admin.listItems(`${path}?limit=4`);
    expect(messages.map(({ body }) => body)).toEqual(bodies.toReversed());
  });
});

describe('history', () => {
  test('before_ordinal starts the list below that message', async () => {
    await fillChannel(server, admin, channelId, 5);
    expect(await member.listItems(`${path}?before_ordinal=3`)).toMatchObject([
      { ordinal: 2 },
      { ordinal: 1 },
    ]);
  });

  test('a snapshot has the latest 20 messages of an open channel', async () => {
    const messages = await fillChannel(server, admin, channelId, 21);
    expect((await member.get('/sync')).body.messages).toEqual(messages.slice(1).toReversed());
  });

  test("a snapshot has only the last message of a closed operation's channel", async () => {
    const { operation } = await createAcceptedOperation(admin, [member]);
    await fillChannel(server, admin, operation.id, 3);
    await admin.post(`/operations/${operation.id}/close`);
    expect((await member.get('/sync')).body.messages).toMatchObject([{ ordinal: 3 }]);
  });

  test("no query reads all of an organization's messages, or sorts a channel's", async () => {
    await fillChannel(server, admin, channelId, 3);
    const spy = jest.spyOn(server.db, 'queryRows');
    const { cursor } = (await member.get('/sync')).body;
    await sendMessage(member, channelId);
    await member.listItems(`${path}?limit=2`);
    await member.get(`/sync?cursor=${cursor}`);
    const steps = spy.mock.calls
      // The snapshot's two generic queries, on FALSE and with LIMIT 0, read nothing.
      .filter(([sql]) => sql.includes('FROM messages') && !/AND \((FALSE|TRUE)\) /.test(sql))
      .flatMap(([sql, ...values]) => server.db.queryRows(`EXPLAIN QUERY PLAN ${sql}`, ...values))
      .map(({ detail }) => detail);
    expect(steps).toContainEqual(expect.stringContaining('channel_id=? AND ordinal<?'));
    expect(steps.filter((step) => /^SCAN main|TEMP B-TREE|\(org_id=\?\)/.test(step))).toEqual([]);
  });
});

describe('POST /read-markers', () => {
  const markRead = (reader, message) => reader.post('/read-markers', { message_id: message.id });

  test('a marker never moves backward', async () => {
    const [first, second] = await fillChannel(server, admin, channelId, 2);
    await markRead(member, second);
    expect(await markRead(member, first)).toMatchObject({ body: { ordinal: 2 } });
  });

  test("a snapshot has the caller's own marker only, for an admin too", async () => {
    const [first, second] = await fillChannel(server, admin, channelId, 2);
    await markRead(member, second);
    await markRead(admin, first);
    expect((await admin.get('/sync')).body.read_markers).toMatchObject([
      { member_id: admin.id, ordinal: 1 },
    ]);
  });

  test("an admin's socket does not receive another member's marker", async () => {
    const socket = await server.connectSocket(admin);
    await markRead(member, await sendMessage(admin, channelId));
    await socket.waitForRoundTrip();
    expect(socket.listEvents('read_marker:change')).toEqual([]);
  });

  test("a message of another team's channel answers 404", async () => {
    const team = await createTeam(admin);
    expect(await markRead(member, await sendMessage(admin, team.id))).toMatchObject(
      buildErrorReply(404, 'not_found', 'message_id'),
    );
  });
});
