import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { tryLockFile } from '@server/fileLock';

/** Keeps a second demo from driving the same members. Returns the function that unlocks. */
export function lockDirectory(directory: string): () => void {
  mkdirSync(directory, { recursive: true });
  const releaseLock = tryLockFile(path.join(directory, 'demo.lock'));
  if (releaseLock === null) {
    throw new Error(
      `Another demo is using ${directory}. Stop it, or run: npm run dev -- --directory OTHER_DIRECTORY`,
    );
  }
  return releaseLock;
}
