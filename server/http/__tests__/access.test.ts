import '@test/support/lowCostScrypt';

import { Socket } from 'socket.io';

import { HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';
import { COLLECTION_NAMES } from '@domain/sync';
import { renderExport } from '@server/features/exports/renderExport';
import { convertLayerFile } from '@server/features/layers/parsing/convertLayerFile';
import {
  createAccessFixture,
  createPopulatedFixture,
  getRouteKey,
  sendRawRequest,
  startAccessServer,
} from '@test/support/access/accessFixture';
import { ACCESS_TABLE } from '@test/support/access/accessTable';
import { expectDeclaredReply, ROUTE_BY_KEY } from '@test/support/access/declaredReplies';

const LIFECYCLE_EVENTS = ['disconnect', 'disconnecting', 'error'];
const EVENTS_WITHOUT_ACK = ['fix:pause'];
const INACTIVE_ACTORS = ['pending', 'rejected', 'suspended'];
const WORKER_JOBS = { importLayer: convertLayerFile, renderExport };

// Reads share one fixture, and run first because its rows change when their ETA is refreshed.
const ACCESS_CASES = ACCESS_TABLE.map(([request, policy, body]) => ({
  body,
  isRead: request.startsWith('GET'),
  policy,
  request,
})).sort((a, b) => Number(b.isRead) - Number(a.isRead));

let server, organizationTables, populatedFixture;
beforeAll(async () => {
  server = await startAccessServer();
  // Access is decided before a job starts, and each worker would compile its sources again.
  jest
    .spyOn(server.services.workers, 'runJob')
    .mockImplementation(async (entryName, input) => WORKER_JOBS[entryName](input));
  organizationTables = server.db.queryColumn(
    `SELECT tables.name FROM main.sqlite_schema AS tables, pragma_table_info(tables.name, 'main') AS columns
     WHERE tables.type = 'table' AND columns.name = 'org_id'`,
  );
  populatedFixture = await createPopulatedFixture(server);
});
afterAll(() => server.stop());

function dumpRows(organizations) {
  return organizations.flatMap(({ id }) =>
    organizationTables.flatMap((table) =>
      server.db
        .queryRows(`SELECT * FROM main.${table} WHERE org_id = ?`, id)
        .map((row) => JSON.stringify(row)),
    ),
  );
}

/** Sends a socket event, and converts the handshake's error or the ack to an HTTP status. */
async function sendEvent(actor, { body, path: eventName }) {
  const reply = await server.connectSocket(actor).then(
    async (socket) => {
      const eventArguments = body === undefined ? [] : [JSON.parse(body)];
      const ack = await (EVENTS_WITHOUT_ACK.includes(eventName)
        ? socket.emit(eventName, ...eventArguments).waitForRoundTrip()
        : socket.emitWithAck(eventName, ...eventArguments));
      socket.close();
      return ack;
    },
    (error) => error.data,
  );
  return {
    status: reply?.error ? HTTP_STATUS_BY_ERROR_CODE[reply.error.code] : 200,
    text: JSON.stringify(reply ?? null),
  };
}

async function listHandledEvents() {
  const { admin } = await server.createOrganization();
  const listenerSpy = jest.spyOn(Socket.prototype, 'on');
  await server.connectSocket(admin);
  const eventNames = listenerSpy.mock.calls.map(([name]) => name);
  listenerSpy.mockRestore();
  return eventNames.filter((name) => !LIFECYCLE_EVENTS.includes(name));
}

test('every route and socket event has a row in test/support/access/accessTable.ts', async () => {
  const routeKeys = Object.keys(ROUTE_BY_KEY);
  const eventKeys = (await listHandledEvents()).map((name) => `EVENT ${name}`);

  const tableKeys = new Set(ACCESS_TABLE.map(([request]) => getRouteKey(request)));

  expect([...tableKeys].sort()).toEqual([...routeKeys, ...eventKeys].sort());
});

test('the snapshot that the table reads has a row of every collection', async () => {
  const { admin, owner } = populatedFixture.actors;

  const snapshots = await Promise.all([admin.get('/sync'), owner.get('/sync')]);

  expect(
    COLLECTION_NAMES.filter((name) => !snapshots.some(({ body }) => body[name]?.length)),
  ).toEqual([]);
});

test.each(ACCESS_CASES)(
  '$request follows its policy and its declared replies',
  async ({ body, isRead, policy, request }) => {
    const statuses = {};
    let fixture = isRead ? populatedFixture : undefined;
    for (const actorName of Object.keys(policy)) {
      fixture ??= await createAccessFixture(server);
      const { actors, foreignOrganization, organization } = fixture;
      const call = await fixture.buildRequest(request, body);
      const rowsBefore = dumpRows([organization, foreignOrganization]);

      const reply = await (call.method === 'EVENT'
        ? sendEvent(actors[actorName], call)
        : sendRawRequest(server, actors[actorName], call));

      const { status, text } = reply;
      statuses[actorName] = status;
      if (call.method !== 'EVENT') {
        expectDeclaredReply(ROUTE_BY_KEY[getRouteKey(request)], reply);
      }
      if (actorName === 'admin') {
        // An empty list would match any item schema.
        expect(text).not.toContain('"items":[]');
      }
      if (actorName === 'foreignAdmin' && policy.anonymous === 401) {
        expect(text).not.toContain(organization.id);
      }
      if (INACTIVE_ACTORS.includes(actorName) && status === 403) {
        expect(JSON.parse(text).error.code).toBe('member_inactive');
      }
      if (status >= 400) {
        expect(dumpRows([organization, foreignOrganization])).toEqual(rowsBefore);
      } else if (call.method !== 'GET') {
        // The write has changed the rows, so the next actor needs new ones.
        fixture = undefined;
      }
    }
    expect(statuses).toEqual(policy);
  },
  30_000,
);
