import { DAY_MS } from '@domain/time';
import { writeAsSystem } from '@server/core/transactions';
import { listDeletionBatchSizes } from '@test/support/deletionBatches';
import { setUpServerPerTest } from '@test/support/serverFixture';

const server = setUpServerPerTest();

test.each([
  ['idempotency_keys', 'request_key, created_at, member_id, result_json', "member_id, 'null'"],
  ['push_acks', 'topic, expires_at, session_id, push_seq', 'sessions.id, 1'],
  ['pushes', 'topic, expires_at, room', "'room'"],
])('expired %s are deleted in batches of 100', async (table, columns, values) => {
  const organization = await server.createOrganization();
  const keys = Array.from({ length: 150 }, (_, index) => `key ${index}`);
  await writeAsSystem(server.services, organization.id, ({ db, now }) =>
    db.execute(
      `INSERT INTO main.${table} (org_id, ${columns}) SELECT org_id, value, ?, ${values} FROM sessions, json_each(?)`,
      now,
      JSON.stringify(keys),
    ),
  );
  server.clock.advanceTime(15 * DAY_MS);
  expect(await listDeletionBatchSizes(server, table, server.runJobs)).toEqual([100, 50]);
});
