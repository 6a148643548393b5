import type { SyncedRow } from '@domain/fields';
import type { CollectionName, RowByCollection } from '@domain/sync';
import type { SqlParameters } from '@server/db/database';

import { ApiError } from './apiError';
import type { ReadContext } from './context';
import { decodeRow, type SqlRow } from './rowCodec';

// These reads cover the whole organization. Rows that go to a caller come from visibleRows.ts.

/** `clauses` is the SQL after `SELECT * FROM <name>`. */
export function selectRows<Name extends CollectionName>(
  { db, services }: ReadContext,
  name: Name,
  clauses: string,
  ...parameters: SqlParameters[]
): RowByCollection[Name][] {
  return db
    .queryRows<SqlRow>(`SELECT * FROM ${name} ${clauses}`, ...parameters)
    .map((sqlRow) => decodeRow(services.collections[name], sqlRow));
}

export function findRow<Name extends CollectionName>(
  context: ReadContext,
  name: Name,
  id: string,
): RowByCollection[Name] | undefined {
  return selectRows(context, name, 'WHERE id = ?', id)[0];
}

/** Throws `not_found`, naming `field`, if the row is missing or is a tombstone. */
export function getRow<Name extends CollectionName>(
  context: ReadContext,
  name: Name,
  id: string,
  field?: string,
): RowByCollection[Name] {
  const row = findRow(context, name, id);
  if (row === undefined || (row as SyncedRow).deleted_at) {
    throw createNotFoundError(name, id, field);
  }
  return row;
}

export function createNotFoundError(table: string, id: string, field?: string): ApiError {
  return new ApiError('not_found', `No row with id ${id} in ${table}`, field);
}
