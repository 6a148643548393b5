import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database as Connection } from 'better-sqlite3';

function listMigrationFiles(migrationsDirectory: string): string[] {
  return readdirSync(migrationsDirectory)
    .filter((fileName) => /^\d+_.*\.sql$/.test(fileName))
    .sort();
}

/** Throws if the database comes from a newer release. */
export function listPendingMigrations(
  connection: Connection,
  migrationsDirectory: string,
): string[] {
  const fileNames = listMigrationFiles(migrationsDirectory);
  const latestVersion = Number.parseInt(fileNames.at(-1) ?? '0', 10);
  const version = getSchemaVersion(connection);
  if (version > latestVersion) {
    throw new Error(
      `Database schema version is ${version}, but this release supports up to ${latestVersion}. Install a newer release.`,
    );
  }
  return fileNames.filter((fileName) => Number.parseInt(fileName, 10) > version);
}

/** Applies each `NNN_name.sql` file above the database's `user_version`, one transaction each. */
export function applyMigrations(connection: Connection, migrationsDirectory: string): void {
  const applyMigration = connection.transaction((fileName: string) => {
    const version = Number.parseInt(fileName, 10);
    // Read inside the transaction: the admin command and the server can start at the same time.
    if (version > getSchemaVersion(connection)) {
      connection.exec(readFileSync(path.join(migrationsDirectory, fileName), 'utf8'));
      connection.pragma(`user_version = ${version}`);
    }
  });
  for (const fileName of listPendingMigrations(connection, migrationsDirectory)) {
    applyMigration.immediate(fileName);
  }
}

export function getSchemaVersion(connection: Connection): number {
  return connection.pragma('user_version', { simple: true }) as number;
}
