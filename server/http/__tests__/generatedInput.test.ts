import '@test/support/lowCostScrypt';

import fc from 'fast-check';
import { pino } from 'pino';
import { z } from 'zod';

import { FEATURES } from '@server/features';
import {
  createAccessFixture,
  getRouteKey,
  sendRawRequest,
  startAccessServer,
} from '@test/support/access/accessFixture';
import { ACCESS_TABLE } from '@test/support/access/accessTable';
import {
  badEventArguments,
  badHeaders,
  badUrlComponent,
  listBodyMutations,
} from '@test/support/access/badValues';

/** Per field, query parameter, id and header set. Raise it for a longer search. */
const SAMPLE_COUNT = Number(process.env.BAD_INPUT_SAMPLES ?? 4);
jest.setTimeout(SAMPLE_COUNT * 10_000);

const ROUTES = FEATURES.flatMap(({ routes }) => routes);
const CASES = ACCESS_TABLE.map(([request, policy, body], index) => ({
  actorName: policy.owner < 300 ? 'owner' : 'admin',
  body,
  request,
  seed: index * 100,
}));
const EVENT_CASES = CASES.filter(({ request }) => request.startsWith('EVENT'));
const ROUTE_CASES = CASES.filter((testCase) => !EVENT_CASES.includes(testCase));

let server, fixture, loggedErrors;
beforeAll(async () => {
  const logger = pino({ level: 'error' }, { write: (line) => loggedErrors.push(line) });
  server = await startAccessServer({ logger });
});
beforeEach(async () => {
  loggedErrors = [];
  fixture = await createAccessFixture(server);
});
afterAll(() => server.stop());

function sampleValues(arbitraries, seed) {
  return arbitraries.flatMap((arbitrary, index) =>
    fc.sample(arbitrary, { numRuns: SAMPLE_COUNT, seed: seed + index }),
  );
}

function listFieldNames(schema) {
  const jsonSchema = schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return Object.keys(jsonSchema?.properties ?? {});
}

/** Arbitraries of overrides for the path, query, headers and raw bytes of `validCall`. */
function listCallMutations(route, { body, path }) {
  const [pathname] = path.split('?');
  const mutations = listFieldNames(route.query).map((name) =>
    badUrlComponent.map((value) => ({ path: `${pathname}?${name}=${value}` })),
  );
  mutations.push(fc.record({ headers: badHeaders }));
  if (route.path.includes(':id')) {
    mutations.push(badUrlComponent.map((id) => ({ path: route.path.replace(':id', id) })));
  }
  if (body !== undefined) {
    const truncatedBody = fc
      .nat(body.length)
      .map((length) => Buffer.from(body).subarray(0, length));
    mutations.push(fc.record({ body: fc.oneof(truncatedBody, fc.uint8Array()) }));
  }
  return mutations;
}

test.each(ROUTE_CASES)(
  '$request never fails on bad input',
  async ({ actorName, body, request, seed }) => {
    const route = ROUTES.find(
      ({ method, path }) => `${method.toUpperCase()} ${path}` === getRouteKey(request),
    );
    const validCall = await fixture.buildRequest(request, body);
    const calls = sampleValues(listCallMutations(route, validCall), seed).map((overrides) => ({
      ...validCall,
      ...overrides,
    }));
    const bodyMutations = route.body ? listBodyMutations(body, listFieldNames(route.body)) : [];
    for (const badBody of sampleValues(bodyMutations, seed)) {
      calls.push(await fixture.buildRequest(request, badBody));
    }

    const failedCalls = [];
    for (const call of calls) {
      const { status } = await sendRawRequest(server, fixture.actors[actorName], call);
      if (status >= 500) {
        failedCalls.push(call);
      }
    }

    expect({ failedCalls, loggedErrors }).toEqual({ failedCalls: [], loggedErrors: [] });
  },
);

test.each([
  ...EVENT_CASES,
  { actorName: 'owner', body: undefined, request: 'EVENT error', seed: 1 },
])(
  '$request never fails on bad arguments, with or without an ack',
  async ({ actorName, body, request, seed }) => {
    const socket = await server.connectSocket(fixture.actors[actorName]);
    const { body: validJson, path: eventName } = await fixture.buildRequest(request, body);
    const validPayload = validJson && JSON.parse(validJson);
    const argumentMutations = [
      badEventArguments,
      badEventArguments.map((extraArguments) => [validPayload, ...extraArguments]),
      ...listBodyMutations(validPayload).map((payload) => fc.tuple(payload)),
    ];

    for (const eventArguments of sampleValues(argumentMutations, seed)) {
      socket.emit(eventName, ...eventArguments);
      socket.emit(eventName, ...eventArguments, jest.fn());
    }
    await socket.waitForRoundTrip();

    // Queued after the events' own writes, so its reply means that they have finished.
    expect(await fixture.actors.admin.patch('/me', { locale: 'tr' })).toMatchObject({
      status: 200,
    });
    expect(loggedErrors).toEqual([]);
  },
);
