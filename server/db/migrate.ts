import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database as Connection } from 'better-sqlite3';

/** Applies each `NNN_name.sql` file above the database's `user_version`, one transaction each. */
export function applyMigrations(connection: Connection, migrationsDirectory: string): void {
  const fileNames = readdirSync(migrationsDirectory)
    .filter((fileName) => /^\d+_.*\.sql$/.test(fileName))
    .sort();
  const latestVersion = Number.parseInt(fileNames.at(-1) ?? '0', 10);
  if (getSchemaVersion(connection) > latestVersion) {
    throw new Error(
      `Database schema version is ${getSchemaVersion(connection)}, but this release supports up to ${latestVersion}`,
    );
  }
  const applyMigration = connection.transaction((fileName: string) => {
    const version = Number.parseInt(fileName, 10);
    // Read inside the transaction: the admin command and the server can start at the same time.
    if (version > getSchemaVersion(connection)) {
      connection.exec(readFileSync(path.join(migrationsDirectory, fileName), 'utf8'));
      connection.pragma(`user_version = ${version}`);
    }
  });
  for (const fileName of fileNames) {
    applyMigration.immediate(fileName);
  }
}

function getSchemaVersion(connection: Connection): number {
  return connection.pragma('user_version', { simple: true }) as number;
}
