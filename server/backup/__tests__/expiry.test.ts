import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { MINUTE_MS } from '@domain/time';
import { Database } from '@server/db/database';
import { getSuccessBody } from '@test/support/apiClient';
import { buildFix, createAcceptedTask } from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';

import { createBackup } from '../createBackup';
import { AUTOMATIC_BACKUP_LIFETIME_MS, deleteExpiringPositions } from '../expiry';

let backupDirectory, dataDirectory, organization, server;
beforeEach(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  backupDirectory = path.join(dataDirectory, 'backups', 'schema-1');
  server = await startTestServer({
    db: new Database(path.join(dataDirectory, 'kerteriz.sqlite')),
    environment: { DATA_DIR: dataDirectory },
  });
  organization = await server.createOrganization();
});
afterEach(async () => {
  await server.stop();
  rmSync(dataDirectory, { recursive: true });
});

test.each([
  ['schema-1', -MINUTE_MS, true],
  ['schema-1', MINUTE_MS, false],
  ['schema-1.partial', MINUTE_MS, false],
  ['replaced-2027-01-08T21-30-00.000Z', -MINUTE_MS, true],
  ['replaced-2027-01-08T21-30-00.000Z', MINUTE_MS, false],
  ['manual', MINUTE_MS, true],
])('backups/%s, %d ms after the lifetime, exists: %s', async (name, overdueMs, isKept) => {
  const directory = path.join(dataDirectory, 'backups', name);
  mkdirSync(path.join(directory, 'photos'), { recursive: true });
  server.clock.advanceTime(AUTOMATIC_BACKUP_LIFETIME_MS + overdueMs);
  await server.runJobs();
  expect(existsSync(directory)).toBe(isKept);
});

test.each([
  [-MINUTE_MS, false],
  [MINUTE_MS, true],
])('a position that expires %d ms after a backup is in its file: %s', async (marginMs, isKept) => {
  const member = await organization.addMember();
  const { engagement, task } = await createAcceptedTask(organization.admin, member);
  const fix = buildFix(server, engagement, { lat: 57.123456 });
  for (const route of ['/backup-requests', '/reports', '/sos']) {
    const input = { body: 'Smoke', count: 1, fix, id: randomUUID(), task_id: task.id };
    getSuccessBody(await member.post(route, input, { 'Idempotency-Key': input.id }));
  }
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });

  const nowMs = server.clock.now() + FIX_RETENTION_MS - AUTOMATIC_BACKUP_LIFETIME_MS - marginMs;
  createBackup(dataDirectory, backupDirectory, (copy) => deleteExpiringPositions(copy, nowMs));

  const bytes = readFileSync(path.join(backupDirectory, 'kerteriz.sqlite'));
  const storedLatitude = Buffer.alloc(8);
  storedLatitude.writeDoubleBE(fix.lat);
  expect([bytes.includes(storedLatitude), bytes.includes(String(fix.lat))]).toEqual([
    isKept,
    isKept,
  ]);
});
