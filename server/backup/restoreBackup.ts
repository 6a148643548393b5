import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Database as Connection } from 'better-sqlite3';

import { MIGRATIONS_DIRECTORY } from '@server/db/database';
import { applyMigrations } from '@server/db/migrate';

import { runWithConnection } from './connection';
import { copyFiles, DATABASE_FILE_NAME, flushPath, PHOTOS_DIRECTORY_NAME } from './dataFiles';
import { AUTOMATIC_BACKUPS_DIRECTORY_NAME } from './expiry';
import { verifyManifest } from './manifest';

/** Exists while the data directory may hold a mix of replaced and restored files. */
const MARKER_FILE_NAME = 'restore.unfinished';
const DATA_ENTRY_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  PHOTOS_DIRECTORY_NAME,
];

function listDataEntries(directory: string): string[] {
  return DATA_ENTRY_NAMES.filter((name) => existsSync(path.join(directory, name)));
}

function moveDataEntries(sourceDirectory: string, outputDirectory: string): void {
  mkdirSync(outputDirectory, { mode: 0o700, recursive: true });
  for (const name of listDataEntries(sourceDirectory)) {
    renameSync(path.join(sourceDirectory, name), path.join(outputDirectory, name));
  }
  flushPath(outputDirectory);
}

function prepareDatabase(connection: Connection): void {
  const integrity = connection.pragma('integrity_check(1)', { simple: true }) as string;
  if (integrity !== 'ok') {
    throw new Error(`The backup's database is damaged: ${integrity}`);
  }
  applyMigrations(connection, MIGRATIONS_DIRECTORY);
  // Sequence numbers will be reused, so every device must discard its cache and cursor.
  connection.prepare('UPDATE sync_states SET epoch = ?').run(randomUUID());
  // Consent in the backup may have been withdrawn since, so no device records until its member asks.
  connection.exec('UPDATE members SET sharing_device_id = NULL');
}

function swapDataEntries(stagingDirectory: string, dataDirectory: string): null | string {
  const markerPath = path.join(dataDirectory, MARKER_FILE_NAME);
  const timestamp = new Date().toISOString().replaceAll(':', '-');
  const replacedDirectory =
    listDataEntries(dataDirectory).length > 0
      ? path.join(dataDirectory, AUTOMATIC_BACKUPS_DIRECTORY_NAME, `replaced-${timestamp}`)
      : null;
  writeFileSync(markerPath, '');
  flushPath(dataDirectory);
  if (replacedDirectory !== null) {
    moveDataEntries(dataDirectory, replacedDirectory);
    flushPath(path.dirname(replacedDirectory));
  }
  moveDataEntries(stagingDirectory, dataDirectory);
  rmSync(markerPath);
  return replacedDirectory;
}

export function hasUnfinishedRestore(dataDirectory: string): boolean {
  return existsSync(path.join(dataDirectory, MARKER_FILE_NAME));
}

/**
 * Returns the directory that now holds the replaced data, or null if there was none. Nothing is
 * replaced until the backup is checked and copied. The caller holds the data directory's lock.
 */
export function restoreBackup(backupDirectory: string, dataDirectory: string): null | string {
  const relativePaths = verifyManifest(backupDirectory);
  const stagingDirectory = path.join(dataDirectory, 'restore.partial');
  rmSync(stagingDirectory, { force: true, recursive: true });
  try {
    copyFiles(backupDirectory, stagingDirectory, relativePaths);
    // The copy of a read-only backup is read-only too.
    chmodSync(path.join(stagingDirectory, DATABASE_FILE_NAME), 0o600);
    runWithConnection(stagingDirectory, prepareDatabase);
    return swapDataEntries(stagingDirectory, dataDirectory);
  } finally {
    rmSync(stagingDirectory, { force: true, recursive: true });
  }
}
