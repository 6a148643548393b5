import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME, PHOTOS_DIRECTORY_NAME } from './backup/dataFiles';
import { backUpBeforeMigration } from './backup/migrationBackup';
import { hasUnfinishedRestore } from './backup/restoreBackup';
import type { Config } from './config';
import { Database } from './db/database';
import { tryLockFile } from './fileLock';

/** Creates DATA_DIR, readable by its owner only, and checks that this user can write its contents. */
function prepareDataDirectory({ DATA_DIR }: Config): void {
  try {
    mkdirSync(DATA_DIR, { mode: 0o700, recursive: true });
    const entryPaths = [DATABASE_FILE_NAME, PHOTOS_DIRECTORY_NAME].map((name) =>
      path.join(DATA_DIR, name),
    );
    for (const entryPath of [DATA_DIR, ...entryPaths.filter(existsSync)]) {
      accessSync(entryPath, constants.R_OK | constants.W_OK);
    }
  } catch (error) {
    throw new Error(`DATA_DIR ${DATA_DIR} is not writable: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Excludes any other server or restore from DATA_DIR. Returns the function that unlocks. */
export function lockDataDirectory(config: Config): () => void {
  prepareDataDirectory(config);
  const releaseLock = tryLockFile(path.join(config.DATA_DIR, 'server.lock'));
  if (releaseLock === null) {
    throw new Error(
      `DATA_DIR ${config.DATA_DIR} is in use by a running server or restore. Stop it first.`,
    );
  }
  return releaseLock;
}

/** Opens the database in DATA_DIR. One from an older release is backed up, then migrated. */
export function openDatabase(config: Config): Database {
  const { DATA_DIR } = config;
  prepareDataDirectory(config);
  if (hasUnfinishedRestore(DATA_DIR)) {
    throw new Error(`A restore into DATA_DIR ${DATA_DIR} was interrupted. Run it again.`);
  }
  backUpBeforeMigration(DATA_DIR);
  return new Database(path.join(DATA_DIR, DATABASE_FILE_NAME));
}

export function getRoadGraphDirectory({ DATA_DIR }: Config): string {
  return path.join(DATA_DIR, 'roads');
}

export function getPhotoDirectory({ DATA_DIR }: Config, orgId: string): string {
  return path.join(DATA_DIR, PHOTOS_DIRECTORY_NAME, orgId);
}
