import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Database as Connection } from 'better-sqlite3';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { DAY_MS, HOUR_MS, toTimestamp } from '@domain/time';
import type { Job } from '@server/core/jobs';

/** Holds the copy made before a migration, and the data that a restore replaced. */
export const AUTOMATIC_BACKUPS_DIRECTORY_NAME = 'backups';
export const AUTOMATIC_BACKUP_LIFETIME_MS = 7 * DAY_MS;
const BACKUP_NAME_PATTERN = /^(schema-\d+(\.partial)?|replaced-[\d.T-]+Z)$/;

const EXPIRING_IDS = '(SELECT id FROM engagements WHERE ended_at <= @cutoff)';
const ERASURE_SQL_BY_TABLE = {
  backup_requests: `UPDATE backup_requests
    SET (lat, lng) = (SELECT target_lat, target_lng FROM tasks WHERE tasks.id = task_id),
      position_source = 'target', position_engagement_id = NULL, position_recorded_at = NULL
    WHERE position_engagement_id IN ${EXPIRING_IDS}`,
  fixes: `DELETE FROM fixes WHERE engagement_id IN ${EXPIRING_IDS}`,
  hazard_entries: 'DELETE FROM hazard_entries WHERE ended_at <= @cutoff',
  idempotency_keys: `DELETE FROM idempotency_keys
    WHERE result_json ->> 'position_engagement_id' IN ${EXPIRING_IDS}`,
  reports: `UPDATE reports SET lat = NULL, lng = NULL, position_engagement_id = NULL
    WHERE position_engagement_id IN ${EXPIRING_IDS}`,
  sos: `UPDATE sos SET lat = NULL, lng = NULL, position_engagement_id = NULL, position_recorded_at = NULL
    WHERE position_engagement_id IN ${EXPIRING_IDS}`,
};

/** Deletes from a migration backup made at `nowMs` the positions whose retention ends before it expires. */
export function deleteExpiringPositions(copy: Connection, nowMs: number): void {
  const cutoff = toTimestamp(nowMs + AUTOMATIC_BACKUP_LIFETIME_MS - FIX_RETENTION_MS);
  const findTable = copy.prepare('SELECT 1 FROM sqlite_schema WHERE name = ?');
  copy.pragma('secure_delete = ON');
  for (const [table, sql] of Object.entries(ERASURE_SQL_BY_TABLE)) {
    // The copy has an older schema.
    if (findTable.get(table)) {
      copy.prepare(sql).run({ cutoff });
    }
  }
}

export const automaticBackupExpiryJob: Job = {
  name: 'delete-expired-automatic-backups',
  intervalMs: HOUR_MS,
  run: async ({ clock, config }) => {
    const parentDirectory = path.join(config.DATA_DIR, AUTOMATIC_BACKUPS_DIRECTORY_NAME);
    const names = existsSync(parentDirectory) ? await readdir(parentDirectory) : [];
    for (const name of names.filter((candidate) => BACKUP_NAME_PATTERN.test(candidate))) {
      const directory = path.join(parentDirectory, name);
      const { mtimeMs } = await stat(directory);
      if (clock.now() - mtimeMs >= AUTOMATIC_BACKUP_LIFETIME_MS) {
        await rm(directory, { force: true, recursive: true });
      }
    }
  },
};
