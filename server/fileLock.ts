import Sqlite from 'better-sqlite3';

import { isSqliteFailure } from './db/sqliteErrors';

/**
 * Returns the function that unlocks, or null if the file is already locked. Node has no file locks;
 * SQLite's is released by the operating system even after a crash, so it never goes stale.
 */
export function tryLockFile(filePath: string): (() => void) | null {
  const lock = new Sqlite(filePath, { timeout: 0 });
  try {
    // Without a journal file, locking also works on a full disk.
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (isSqliteFailure(error) && error.code === 'SQLITE_BUSY') {
      return null;
    }
    throw error;
  }
  return () => {
    lock.close();
  };
}
