import { Socket } from 'socket.io';

import { HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';
import { FEATURES } from '@server/features';
import {
  createAccessFixture,
  getRouteKey,
  sendRawRequest,
  startAccessServer,
} from '@test/support/access/accessFixture';
import { ACCESS_TABLE } from '@test/support/access/accessTable';

const LIFECYCLE_EVENTS = ['disconnect', 'disconnecting', 'error'];
const EVENTS_WITHOUT_ACK = ['fix:pause'];
const INACTIVE_ACTORS = ['pending', 'rejected', 'suspended'];

let server, organizationTables;
beforeAll(async () => {
  server = await startAccessServer();
  organizationTables = server.db.queryColumn(
    `SELECT tables.name FROM main.sqlite_schema AS tables, pragma_table_info(tables.name, 'main') AS columns
     WHERE tables.type = 'table' AND columns.name = 'org_id'`,
  );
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
  const routeKeys = FEATURES.flatMap(({ routes }) => routes).map(
    ({ method, path }) => `${method.toUpperCase()} ${path}`,
  );
  const eventKeys = (await listHandledEvents()).map((name) => `EVENT ${name}`);

  const tableKeys = new Set(ACCESS_TABLE.map(([request]) => getRouteKey(request)));

  expect([...tableKeys].sort()).toEqual([...routeKeys, ...eventKeys].sort());
});

test.each(ACCESS_TABLE.map(([request, policy, body]) => ({ body, policy, request })))(
  '$request follows its policy',
  async ({ body, policy, request }) => {
    const statuses = {};
    let fixture;
    for (const actorName of Object.keys(policy)) {
      fixture ??= await createAccessFixture(server);
      const { actors, foreignOrganization, organization } = fixture;
      const call = await fixture.buildRequest(request, body);
      const rowsBefore = dumpRows([organization, foreignOrganization]);

      const { status, text } = await (call.method === 'EVENT'
        ? sendEvent(actors[actorName], call)
        : sendRawRequest(server, actors[actorName], call));

      statuses[actorName] = status;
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
