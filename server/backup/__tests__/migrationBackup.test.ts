import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig } from '@server/config';
import { openDatabase } from '@server/dataDirectory';
import { MIGRATIONS_DIRECTORY } from '@server/db/database';
import { applyMigrations, getSchemaVersion } from '@server/db/migrate';

import { runWithConnection } from '../connection';
import { verifyManifest } from '../manifest';

let dataDirectory, directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  dataDirectory = path.join(directory, 'data');
  mkdirSync(dataDirectory);
});
afterEach(() => rmSync(directory, { recursive: true }));

const openAndCloseDatabase = () => openDatabase(parseConfig({ DATA_DIR: dataDirectory })).close();

/** Applies every migration but the last, and returns the schema version. */
function createOlderDatabase() {
  const migrationsDirectory = path.join(directory, 'migrations');
  cpSync(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  rmSync(path.join(migrationsDirectory, readdirSync(migrationsDirectory).sort().at(-1)));
  writeFileSync(path.join(dataDirectory, 'kerteriz.sqlite'), '');
  return runWithConnection(dataDirectory, (connection) => {
    connection.pragma('journal_mode = WAL');
    applyMigrations(connection, migrationsDirectory);
    return getSchemaVersion(connection);
  });
}

test('an older database is backed up before it is migrated', () => {
  const version = createOlderDatabase();
  openAndCloseDatabase();
  const backupDirectory = path.join(dataDirectory, 'backups', `schema-${version}`);
  expect(verifyManifest(backupDirectory)).toEqual(['kerteriz.sqlite']);
  expect(runWithConnection(backupDirectory, getSchemaVersion)).toBe(version);
  expect(runWithConnection(dataDirectory, getSchemaVersion)).toBeGreaterThan(version);
});

test('a failed backup prevents the migration', () => {
  const version = createOlderDatabase();
  writeFileSync(path.join(dataDirectory, 'backups'), '');
  expect(openAndCloseDatabase).toThrow('backups');
  expect(runWithConnection(dataDirectory, getSchemaVersion)).toBe(version);
});

test('a new or current database is not backed up', () => {
  openAndCloseDatabase();
  openAndCloseDatabase();
  expect(existsSync(path.join(dataDirectory, 'backups'))).toBe(false);
});
