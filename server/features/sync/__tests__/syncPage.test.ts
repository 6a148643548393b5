import { insertRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';
import { buildOperationInput } from '@test/support/apiClient';
import { fillChannel } from '@test/support/messages';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  createTeam,
  offerTask,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member, firstPage;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  firstPage = await readPage();
});

async function readPage(cursor?) {
  const { body } = await member.get(cursor === undefined ? '/sync' : `/sync?cursor=${cursor}`);
  return body;
}

function insertOperations(rowCount, status) {
  return writeAsSystem(
    server.services,
    organization.id,
    (context) =>
      Array.from({ length: rowCount }, () =>
        insertRow(
          context,
          'operations',
          buildOperationInput({ opened_at: context.now, opened_by: admin.id, status }),
        ),
      ),
    { isBulk: true },
  );
}

test('without a cursor, the reply is a snapshot', () => {
  expect(firstPage).toMatchObject({
    more: false,
    organizations: [{ id: organization.id }],
    snapshot: true,
  });
});

test('without changes, the cursor stays and no row is sent', async () => {
  expect(await readPage(firstPage.cursor)).toMatchObject({
    cursor: firstPage.cursor,
    members: [],
    more: false,
    snapshot: false,
  });
});

test('a row that changed twice is sent once, in its latest state', async () => {
  await createAcceptedTask(admin, member);
  expect(await readPage(firstPage.cursor)).toMatchObject({ tasks: [{ status: 'accepted' }] });
});

test('deletions are sent as tombstones', async () => {
  const team = await createTeam(admin);
  const { engagement } = await createAcceptedTask(admin, member);
  const { cursor } = await readPage();
  await admin.delete(`/teams/${team.id}`);
  await member.post(`/engagements/${engagement.id}/end`);
  const tombstone = { deleted_at: expect.any(String) };
  expect(await readPage(cursor)).toMatchObject({ teams: [tombstone], units: [tombstone] });
});

test('paging sends every changed row once', async () => {
  const operations = await insertOperations(700, 'open');
  const secondPage = await readPage(firstPage.cursor);
  const thirdPage = await readPage(secondPage.cursor);
  expect([secondPage.more, thirdPage.more]).toEqual([true, false]);
  expect([...secondPage.operations, ...thirdPage.operations]).toEqual(operations);
});

test('a row that changes between two pages is sent again', async () => {
  const [{ id }] = await insertOperations(501, 'open');
  const { cursor } = await readPage(firstPage.cursor);
  const { body } = await admin.post(`/operations/${id}/close`);
  const { operations } = await readPage(cursor);
  expect(operations).toContainEqual(body);
});

test('rows that the caller may not read do not end a page', async () => {
  const otherTeam = await createTeam(admin);
  await fillChannel(server, admin, otherTeam.id, 501);
  expect(await readPage(firstPage.cursor)).toMatchObject({
    messages: [],
    more: false,
    snapshot: false,
  });
});

test('a backlog of more than 4 pages forces a snapshot', async () => {
  await insertOperations(2001, 'closed');
  expect(await readPage(firstPage.cursor)).toMatchObject({ more: false, snapshot: true });
});

test('a cursor more than 50,000 changes behind forces a snapshot', async () => {
  await writeAsSystem(server.services, organization.id, ({ db, orgId }) =>
    db.execute('UPDATE main.sync_states SET last_seq = last_seq + 50001 WHERE org_id = ?', orgId),
  );
  expect(await readPage(firstPage.cursor)).toMatchObject({ snapshot: true });
});

test('a snapshot holds every open row and a bounded history', async () => {
  const operation = await openOperation(admin);
  await insertOperations(150, 'closed');
  const { operations } = await readPage();
  expect(operations).toContainEqual(operation);
  expect(operations).toHaveLength(101);
});

test('a change of role forces a snapshot', async () => {
  const { task } = await offerTask(admin, admin);
  const { cursor } = await readPage();
  await admin.patch(`/members/${member.id}`, { role: 'dispatcher' });
  expect(await readPage(cursor)).toMatchObject({ snapshot: true, tasks: [task] });
});

test('a change of team forces a snapshot', async () => {
  const team = await createTeam(admin);
  await admin.patch(`/members/${member.id}`, { team_id: team.id });
  expect(await readPage(firstPage.cursor)).toMatchObject({ snapshot: true });
});

test('a new epoch forces a snapshot', async () => {
  await writeAsSystem(server.services, organization.id, ({ db, orgId }) =>
    db.execute("UPDATE main.sync_states SET epoch = 'restored' WHERE org_id = ?", orgId),
  );
  expect(await readPage(firstPage.cursor)).toMatchObject({ epoch: 'restored', snapshot: true });
});

test.each([
  ['a malformed cursor', () => 'malformed'],
  ['a cursor ahead of the database', () => `999${firstPage.cursor}`],
])('%s forces a snapshot', async (_description, getCursor) => {
  expect(await readPage(getCursor())).toMatchObject({ snapshot: true });
});
