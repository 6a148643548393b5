import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

/**
 * Keeps a second demo from driving the same members. SQLite provides a file lock that the
 * operating system releases even after a crash. Returns the function that unlocks.
 */
export function lockDirectory(directory: string): () => void {
  mkdirSync(directory, { recursive: true });
  const lock = new Sqlite(path.join(directory, 'demo.lock'), { timeout: 0 });
  try {
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    throw new Error(
      `Another demo is using ${directory}. Stop it, or run: npm run dev -- --directory OTHER_DIRECTORY`,
      { cause: error },
    );
  }
  return () => {
    lock.close();
  };
}
