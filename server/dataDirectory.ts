import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Config } from './config';
import { Database } from './db/database';

/** Opens the database in DATA_DIR, creating the directory, readable by its owner only, if needed. */
export function openDatabase({ DATA_DIR }: Config): Database {
  mkdirSync(DATA_DIR, { mode: 0o700, recursive: true });
  return new Database(path.join(DATA_DIR, 'kerteriz.sqlite'));
}

export function getRoadGraphDirectory({ DATA_DIR }: Config): string {
  return path.join(DATA_DIR, 'roads');
}

export function getPhotoDirectory({ DATA_DIR }: Config, orgId: string): string {
  return path.join(DATA_DIR, 'photos', orgId);
}
