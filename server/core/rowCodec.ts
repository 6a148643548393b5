import type { CollectionName, RowByCollection } from '@domain/sync';
import type { SqlValue } from '@server/db/database';

import type { Collection } from './collection';

export type SqlRow = Record<string, SqlValue>;

/** SQLite has no boolean or array type: they are stored as 0 or 1, and as JSON. */
export function encodeColumns(values: object): SqlRow {
  const sqlRow: SqlRow = {};
  for (const [column, value] of Object.entries(values) as [string, unknown][]) {
    if (typeof value === 'boolean') {
      sqlRow[column] = Number(value);
    } else if (typeof value === 'object' && value !== null) {
      sqlRow[column] = JSON.stringify(value);
    } else if (value !== undefined) {
      sqlRow[column] = value as SqlValue;
    }
  }
  return sqlRow;
}

export function decodeRow<Name extends CollectionName>(
  { booleanColumns = [], jsonColumns = [] }: Collection<Name>,
  sqlRow: SqlRow,
): RowByCollection[Name] {
  const row: Record<string, unknown> = sqlRow;
  for (const column of booleanColumns) {
    row[column] = sqlRow[column] === null ? null : sqlRow[column] === 1;
  }
  for (const column of jsonColumns) {
    row[column] = JSON.parse(String(sqlRow[column]));
  }
  return row as unknown as RowByCollection[Name];
}
