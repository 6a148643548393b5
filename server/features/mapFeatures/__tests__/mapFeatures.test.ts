import { buildErrorReply } from '@test/support/apiErrors';
import {
  buildCorners,
  buildMarkerInput,
  buildPerimeterInput,
  createFeature,
} from '@test/support/mapFeatures';
import { createOrganizationWithMember, openOperation } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, dispatcher, member;
beforeEach(async () => {
  ({ member, organization } = await createOrganizationWithMember(server));
  dispatcher = await organization.addMember({ role: 'dispatcher' });
});

describe('POST /features', () => {
  test.each([
    ['a marker with 1 point', buildMarkerInput()],
    ['a perimeter with 3 points', buildPerimeterInput({ coords: buildCorners(3) })],
    ['a perimeter with 50 points', buildPerimeterInput({ coords: buildCorners(50) })],
    ['latitude 90 and longitude 180', buildMarkerInput({ coords: [[90, 180]] })],
    ['a label of 1 character', buildMarkerInput({ label: 'İ' })],
    ['a label of 80 emoji', buildMarkerInput({ label: '🔥'.repeat(80) })],
    ['an address of 200 characters', buildMarkerInput({ address: 'a'.repeat(200) })],
    ['an icon name of 40 characters', buildMarkerInput({ icon: 'a'.repeat(40) })],
  ])('stores %s', async (_description, input) => {
    expect(await dispatcher.post('/features', input)).toMatchObject({ body: input, status: 201 });
  });

  test.each([
    ['a marker with 0 points', 'coords', buildMarkerInput({ coords: [] })],
    ['a marker with 2 points', 'coords', buildMarkerInput({ coords: buildCorners(2) })],
    ['a perimeter with 2 points', 'coords', buildPerimeterInput({ coords: buildCorners(2) })],
    ['a perimeter with 51 points', 'coords', buildPerimeterInput({ coords: buildCorners(51) })],
    ['latitude 90.1', 'coords', buildMarkerInput({ coords: [[90.1, 0]] })],
    ['longitude 180.1', 'coords', buildMarkerInput({ coords: [[0, 180.1]] })],
    ['a blank label', 'label', buildMarkerInput({ label: ' ' })],
    ['a label of 81 characters', 'label', buildMarkerInput({ label: 'a'.repeat(81) })],
    ['an address of 201 characters', 'address', buildMarkerInput({ address: 'a'.repeat(201) })],
    ['an icon name of 41 characters', 'icon', buildMarkerInput({ icon: 'a'.repeat(41) })],
  ])('refuses %s', async (_description, field, input) => {
    expect(await dispatcher.post('/features', input)).toMatchObject(
      buildErrorReply(400, 'invalid_input', field),
    );
  });

  test('is forbidden to a field member', async () => {
    expect(await member.post('/features', buildMarkerInput())).toMatchObject(
      buildErrorReply(403, 'forbidden'),
    );
  });

  test('answers a repeated id with the stored row', async () => {
    const marker = await createFeature(dispatcher, buildMarkerInput());
    const reply = await dispatcher.post('/features', { ...marker, label: 'South gate' });
    expect(reply).toMatchObject({ body: marker, status: 200 });
  });

  test('emits feature:change to a field member', async () => {
    const socket = await server.connectSocket(member);
    const marker = await createFeature(dispatcher, buildMarkerInput());
    await socket.waitForRoundTrip();
    expect(socket.listEvents('feature:change')).toEqual([marker]);
  });

  test('accepts an operation that has closed', async () => {
    const operation = await openOperation(dispatcher);
    await dispatcher.post(`/operations/${operation.id}/close`);
    const input = buildMarkerInput({ operation_id: operation.id });
    expect(await dispatcher.post('/features', input)).toMatchObject({ status: 201 });
  });

  test("refuses another organization's operation", async () => {
    const operation = await openOperation((await server.createOrganization()).admin);
    const input = buildMarkerInput({ operation_id: operation.id });
    expect(await dispatcher.post('/features', input)).toMatchObject(
      buildErrorReply(404, 'not_found', 'operation_id'),
    );
  });
});

describe('a stored perimeter', () => {
  let perimeter, path;
  beforeEach(async () => {
    perimeter = await createFeature(dispatcher, buildPerimeterInput({ address: 'Storgatan 31' }));
    path = `/features/${perimeter.id}`;
  });

  test('keeps the fields that a patch omits', async () => {
    expect(await dispatcher.patch(path, { label: 'Warm zone' })).toMatchObject({
      body: { address: 'Storgatan 31', coords: perimeter.coords, label: 'Warm zone' },
    });
  });

  test.each([
    [2, 400],
    [3, 200],
    [50, 200],
    [51, 400],
  ])('answers a patch of %i points with %i', async (pointCount, status) => {
    const reply = await dispatcher.patch(path, { coords: buildCorners(pointCount) });
    expect(reply.status).toBe(status);
  });

  test.each(['patch', 'delete'])('refuses a %s by a field member', async (method) => {
    expect(await member[method](path, {})).toMatchObject(buildErrorReply(403, 'forbidden'));
  });

  test.each(['patch', 'delete'])('refuses a %s from another organization', async (method) => {
    const { admin } = await server.createOrganization();
    expect(await admin[method](path, {})).toMatchObject(buildErrorReply(404, 'not_found'));
  });

  test('can be deleted by another dispatcher', async () => {
    await organization.admin.delete(path);
    expect(await member.listItems('/features')).toEqual([]);
  });

  test('can be deleted by its creator after a demotion', async () => {
    await organization.admin.patch(`/members/${dispatcher.id}`, { role: 'field' });
    expect(await dispatcher.delete(path)).toMatchObject({ status: 200 });
  });

  test('is synced as a tombstone once deleted', async () => {
    const { cursor } = (await member.get('/sync')).body;
    await dispatcher.delete(path);
    expect((await member.get(`/sync?cursor=${cursor}`)).body.features).toMatchObject([
      { deleted_at: expect.any(String), id: perimeter.id, label: 'Hot zone' },
    ]);
  });

  test('is unchanged by a second delete', async () => {
    const { body: tombstone } = await dispatcher.delete(path);
    expect(await organization.admin.delete(path)).toMatchObject({ body: tombstone, status: 200 });
  });

  test('cannot be patched once deleted', async () => {
    await dispatcher.delete(path);
    expect(await dispatcher.patch(path, { label: 'Warm zone' })).toMatchObject(
      buildErrorReply(404, 'not_found'),
    );
  });
});
