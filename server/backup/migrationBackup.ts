import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS_DIRECTORY } from '@server/db/database';
import { getSchemaVersion, listPendingMigrations } from '@server/db/migrate';

import { runWithConnection } from './connection';
import { createBackup } from './createBackup';
import { DATABASE_FILE_NAME, flushPath } from './dataFiles';
import { AUTOMATIC_BACKUPS_DIRECTORY_NAME, deleteExpiringPositions } from './expiry';

/**
 * If the database needs migrations, backs it up to `backups/schema-<version>`. There is one backup
 * per version, so that a migration that fails at every restart does not fill the disk.
 */
export function backUpBeforeMigration(dataDirectory: string): void {
  if (!existsSync(path.join(dataDirectory, DATABASE_FILE_NAME))) {
    return;
  }
  runWithConnection(dataDirectory, (connection) => {
    // The write lock keeps another process from migrating until the connection closes.
    connection.exec('BEGIN IMMEDIATE');
    const version = getSchemaVersion(connection);
    if (version === 0 || listPendingMigrations(connection, MIGRATIONS_DIRECTORY).length === 0) {
      return;
    }
    const outputDirectory = path.join(
      dataDirectory,
      AUTOMATIC_BACKUPS_DIRECTORY_NAME,
      `schema-${version}`,
    );
    const stagingDirectory = `${outputDirectory}.partial`;
    rmSync(stagingDirectory, { force: true, recursive: true });
    createBackup(dataDirectory, stagingDirectory, (copy) => {
      deleteExpiringPositions(copy, Date.now());
    });
    rmSync(outputDirectory, { force: true, recursive: true });
    renameSync(stagingDirectory, outputDirectory);
    flushPath(path.dirname(outputDirectory));
  });
}
