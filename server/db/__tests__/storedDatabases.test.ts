import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

import { MIGRATIONS_DIRECTORY } from '../database';
import { applyMigrations } from '../migrate';

function openStoredDatabase(version) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  for (const name of readdirSync(MIGRATIONS_DIRECTORY)) {
    if (Number.parseInt(name, 10) <= version) {
      copyFileSync(path.join(MIGRATIONS_DIRECTORY, name), path.join(directory, name));
    }
  }
  const connection = new Sqlite(':memory:');
  applyMigrations(connection, directory);
  rmSync(directory, { recursive: true });
  const rowsSql = readFileSync(path.join(__dirname, `schema${version}.sql`), 'utf8');
  connection.exec(`BEGIN; PRAGMA defer_foreign_keys = ON; ${rowsSql} COMMIT`);
  return connection;
}

function readTables(connection) {
  const names = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    names.map((name) => [name, connection.prepare(`SELECT * FROM ${name}`).all()]),
  );
}

test('a database of schema version 14 keeps every value through the later migrations', () => {
  const connection = openStoredDatabase(14);
  const storedTables = readTables(connection);

  applyMigrations(connection, MIGRATIONS_DIRECTORY);

  expect(storedTables.messages).toHaveLength(2);
  expect(readTables(connection)).toMatchObject(storedTables);
  connection.close();
});
