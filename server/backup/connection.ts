import path from 'node:path';
import Sqlite, { type Database as Connection } from 'better-sqlite3';

import { DATABASE_FILE_NAME } from './dataFiles';

/** Opens the database in `directory` as it is: with no migration and no organization guards. */
export function runWithConnection<Result>(
  directory: string,
  work: (connection: Connection) => Result,
): Result {
  const connection = new Sqlite(path.join(directory, DATABASE_FILE_NAME), { fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}
