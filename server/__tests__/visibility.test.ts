import { randomUUID } from 'node:crypto';

import { EVENT_BY_COLLECTION } from '@domain/sync';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  offerTask,
  openOperation,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, member;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
});

/** Runs `changeRows` and returns the rows of a collection as `viewer` receives them from `source`. */
async function observeRows(source, viewer, collectionName, changeRows) {
  const socket = await server.connectSocket(viewer);
  const {
    body: { cursor },
  } = await viewer.get('/sync');
  await changeRows();
  if (source === 'socket') {
    await socket.waitForRoundTrip();
    return socket.listEvents(EVENT_BY_COLLECTION[collectionName]);
  }
  if (source === 'list') {
    return viewer.listItems(`/${collectionName}`);
  }
  const { body } = await viewer.get(source === 'snapshot' ? '/sync' : `/sync?cursor=${cursor}`);
  return body[collectionName];
}

/** `kind` is a role, or `own` for the member whom the rows are about. */
function getViewer(kind) {
  return kind === 'own' ? member : organization.addMember({ role: kind });
}

describe.each(['list', 'snapshot', 'incremental sync', 'socket'])('%s', (source) => {
  describe.each(['tasks', 'engagements'])('%s', (collectionName) => {
    test.each([
      ['own', 1],
      ['field', 0],
      ['dispatcher', 1],
      ['admin', 1],
    ])('viewer %s receives %i of them', async (kind, rowCount) => {
      const rows = await observeRows(source, await getViewer(kind), collectionName, () =>
        offerTask(admin, member),
      );
      expect(rows).toHaveLength(rowCount);
    });
  });

  test.each([
    ['field', false],
    ['dispatcher', false],
    ['admin', true],
  ])('viewer %s receives applicants: %s', async (kind, isVisible) => {
    const rows = await observeRows(source, await getViewer(kind), 'members', () =>
      organization.addMember({ status: 'pending' }),
    );
    expect(rows.some(({ status }) => status === 'pending')).toBe(isVisible);
  });

  test.each([
    ['own', ['email', 'push_token', 'sharing_device_id']],
    ['field', []],
    ['dispatcher', []],
    ['admin', ['email']],
  ])('viewer %s receives the private columns %j', async (kind, columns) => {
    const rows = await observeRows(source, await getViewer(kind), 'members', () =>
      member.patch('/me', { push_token: randomUUID(), sharing_device_id: randomUUID() }),
    );
    const row = rows.find(({ id }) => id === member.id);
    expect(
      ['email', 'push_token', 'sharing_device_id'].filter((column) => row[column] !== null),
    ).toEqual(columns);
  });

  test("a field member receives another member's unit with its task title", async () => {
    const rows = await observeRows(source, await getViewer('field'), 'units', () =>
      createAcceptedTask(admin, member),
    );
    expect(rows.at(-1)).toMatchObject({
      member_id: member.id,
      task_status: 'accepted',
      task_title: 'Water supply',
    });
  });

  test('a field member receives an operation that was not offered to them', async () => {
    expect(
      await observeRows(source, member, 'operations', () => openOperation(admin)),
    ).toHaveLength(1);
  });
});

test.each([
  ['field', false],
  ['dispatcher', false],
  ['admin', true],
])('viewer %s receives the join code: %s', async (kind, isVisible) => {
  const viewer = await getViewer(kind);
  const expected = { join_code: isVisible ? organization.join_code : null };
  expect(await viewer.get('/me')).toMatchObject({ body: { organization: expected } });
  expect(await viewer.get('/sync')).toMatchObject({ body: { organizations: [expected] } });
});

test("another member's task answers 404 to a field member", async () => {
  const { task } = await offerTask(admin, admin);
  expect(await member.get(`/tasks/${task.id}`)).toMatchObject(buildErrorReply(404, 'not_found'));
});

test("another member's position history is forbidden to a field member", async () => {
  expect(await member.get(`/fixes?member_id=${admin.id}`)).toMatchObject(
    buildErrorReply(403, 'forbidden'),
  );
});
