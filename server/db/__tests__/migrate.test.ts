import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

import { Database } from '../database';
import { applyMigrations } from '../migrate';

const SYNCHRONOUS_FULL = 2;

let directory, connection;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  connection = new Sqlite(':memory:');
  writeMigration('001_create.sql', 'CREATE TABLE steps (version INTEGER)');
});
afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

function writeMigration(fileName, sql) {
  writeFileSync(path.join(directory, fileName), sql);
}

function listSteps() {
  return connection.prepare('SELECT version FROM steps').pluck().all();
}

test('each migration runs once, in order', () => {
  writeMigration('010_last.sql', 'INSERT INTO steps VALUES (10)');
  writeMigration('002_next.sql', 'INSERT INTO steps VALUES (2)');
  applyMigrations(connection, directory);
  applyMigrations(connection, directory);
  expect(listSteps()).toEqual([2, 10]);
});

test('a failing migration leaves the previous version', () => {
  writeMigration('002_broken.sql', 'INSERT INTO steps VALUES (2); INSERT INTO missing VALUES (2)');
  expect(() => applyMigrations(connection, directory)).toThrow('no such table');
  expect(listSteps()).toEqual([]);
  expect(connection.pragma('user_version', { simple: true })).toBe(1);
});

test('a database from a newer release is refused', () => {
  connection.pragma('user_version = 2');
  expect(() => applyMigrations(connection, directory)).toThrow('schema version is 2');
});

test('a reopened database uses WAL with synchronous=FULL', () => {
  const filePath = path.join(directory, 'test.sqlite');
  new Database(filePath).close();
  const db = new Database(filePath);
  const pragmas = [db.queryValue('PRAGMA journal_mode'), db.queryValue('PRAGMA synchronous')];
  db.close();
  expect(pragmas).toEqual(['wal', SYNCHRONOUS_FULL]);
});
