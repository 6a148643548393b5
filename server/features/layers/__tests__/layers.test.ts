import { randomUUID } from 'node:crypto';

import { layerPreviewSchema } from '@domain/layers';
import { DAY_MS } from '@domain/time';
import { readAsSystem } from '@server/core/transactions';
import { expectExactMatch } from '@test/support/access/declaredReplies';
import { buildHydrantCsv, createLayer, HYDRANT_CSV, uploadLayer } from '@test/support/layers';
import { setUpServerPerTest } from '@test/support/serverFixture';

import { writeContent } from '../content';

const server = setUpServerPerTest();
let admin;
beforeEach(async () => {
  ({ admin } = await server.createOrganization());
});

function countChunks() {
  return readAsSystem(server.services, admin.org_id, ({ db }) =>
    db.queryValue('SELECT count(*) FROM layer_chunks'),
  );
}

test('a layer of several chunks reads back whole, with or without gzip', async () => {
  const { body: layer } = await uploadLayer(server, admin, buildHydrantCsv(20_000));

  expect(countChunks()).toBeGreaterThan(1);
  for (const encoding of ['gzip', 'identity']) {
    const { body } = await admin.sendRequest('GET', `/layers/${layer.id}`, undefined, {
      'Accept-Encoding': encoding,
    });
    expect(body.features).toHaveLength(20_000);
    expect(body.features.at(-1).properties).toEqual({ label: 'Hydrant 20000' });
  }
});

test('a preview reports the skipped rows and stores nothing', async () => {
  const { body } = await uploadLayer(server, admin, `${HYDRANT_CSV}Well,,\n`, { preview: '1' });

  expectExactMatch(layerPreviewSchema, body);
  expect(body).toMatchObject({ count: 2, skipped: [{ cause: 'missing_coordinates', row: 4 }] });
  expect(await admin.listItems('/layers')).toEqual([]);
  expect(countChunks()).toBe(0);
});

test('a repeated upload stores one copy', async () => {
  const id = randomUUID();
  const firstReply = await uploadLayer(server, admin, HYDRANT_CSV, { id });

  expect(await uploadLayer(server, admin, HYDRANT_CSV, { id })).toEqual({
    ...firstReply,
    status: 200,
  });
  expect(countChunks()).toBe(1);
});

test.each([
  ['layer_empty', 400, 'name,lat,lng\nWell,,'],
  ['layer_too_many_features', 413, buildHydrantCsv(50_001)],
])('an upload is refused with %s', async (code, status, text) => {
  expect(await uploadLayer(server, admin, text)).toMatchObject({
    body: { error: { code } },
    status,
  });
});

test('deleting a layer deletes its content', async () => {
  const { id } = await createLayer(server, admin);
  await admin.delete(`/layers/${id}`);

  expect(await admin.get(`/layers/${id}`)).toMatchObject({ status: 404 });
  expect(countChunks()).toBe(0);
});

test('housekeeping deletes only content that no layer refers to', async () => {
  await createLayer(server, admin);
  await writeContent(server.services, admin.org_id, Buffer.alloc(300_000));
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();

  expect(countChunks()).toBe(1);
});
