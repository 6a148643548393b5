import type { SqlValue } from '@server/db/database';

import type { Services, WriteContext } from './context';
import { writeAsSystem } from './transactions';

/** Each row rewrites its own page of an index on a random key. */
const DELETION_BATCH_SIZE = 100;
/** Smaller, because `updateRow` also runs the change handlers and broadcasts the row. */
export const UPDATE_BATCH_SIZE = 50;

/** Repeats `writeBatch` until it returns a row count of 0. Requests are served between its transactions. */
export async function writeInBatches(
  services: Services,
  orgId: string,
  writeBatch: (context: WriteContext) => number,
): Promise<void> {
  let rowCount;
  do {
    rowCount = await writeAsSystem(services, orgId, writeBatch);
  } while (rowCount > 0);
}

/** Deletes the organization's rows in `table` that meet the SQL `condition`. */
export function deleteInBatches(
  services: Services,
  orgId: string,
  table: string,
  condition: string,
  ...parameters: SqlValue[]
): Promise<void> {
  const sql = `DELETE FROM main.${table} WHERE org_id = ? AND (${condition}) LIMIT ${DELETION_BATCH_SIZE}`;
  return writeInBatches(services, orgId, ({ db }) => db.execute(sql, orgId, ...parameters));
}
