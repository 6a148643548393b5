import type { Page, PageQuery, SyncedRow } from '@domain/fields';
import type { CollectionName, RowByCollection } from '@domain/sync';
import type { SqlValue } from '@server/db/database';

import { ApiError } from './apiError';
import { getAudienceCondition } from './audience';
import type { MemberReadContext } from './context';
import { createPage } from './pages';
import { createNotFoundError, selectRows } from './rowReads';

const CURSOR_SEPARATOR = '_';

export interface RowFilter {
  condition: string;
  parameters?: SqlValue[];
}

/** Selects rows in the caller's audience. `suffix` holds ORDER BY and LIMIT. Pass them to `presentRows`. */
export function selectAudienceRows<Name extends CollectionName>(
  context: MemberReadContext,
  name: Name,
  { condition, parameters = [] }: RowFilter,
  suffix = '',
): RowByCollection[Name][] {
  const audienceCondition = getAudienceCondition(
    context.services.collections[name],
    context.caller.role,
  );
  return selectRows(
    context,
    name,
    `WHERE ${audienceCondition} AND (${condition}) ${suffix}`,
    ...parameters,
  );
}

/** Removes the columns and rows that the collection hides from the caller. */
export function presentRows<Name extends CollectionName>(
  { caller, services }: MemberReadContext,
  name: Name,
  rows: RowByCollection[Name][],
): RowByCollection[Name][] {
  const { presentRow } = services.collections[name];
  return presentRow
    ? rows.map((row) => presentRow(row, caller)).filter((row) => row !== null)
    : rows;
}

/** Throws `not_found` alike for a missing row, a tombstone and a row that is not the caller's to see. */
export function getVisibleRow<Name extends CollectionName>(
  context: MemberReadContext,
  name: Name,
  id: string,
  field?: string,
): RowByCollection[Name] {
  const rows = selectAudienceRows(context, name, { condition: 'id = ?', parameters: [id] });
  const [row] = presentRows(context, name, rows);
  if (row === undefined || (row as SyncedRow).deleted_at) {
    throw createNotFoundError(name, id, field);
  }
  return row;
}

/** Turns optional query parameters into `column = ?` filters. The keys must be column names. */
export function createEqualityFilters(values: Record<string, SqlValue | undefined>): RowFilter[] {
  // An operation has few rows and a status has all history. A unary plus disables a column's index.
  const toOperand = (column: string): string =>
    values.operation_id === undefined || column.endsWith('_id') ? column : `+${column}`;
  return Object.entries(values).flatMap(([column, value]) =>
    value === undefined ? [] : [{ condition: `${toOperand(column)} = ?`, parameters: [value] }],
  );
}

/** One page of a list, by the collection's sort column, highest first. */
export function listVisibleRows<Name extends CollectionName>(
  context: MemberReadContext,
  name: Name,
  { after, limit }: PageQuery,
  filters: RowFilter[] = [],
): Page<RowByCollection[Name]> {
  const { sortColumn } = context.services.collections[name];
  const allFilters =
    after === undefined ? filters : [...filters, createCursorFilter(sortColumn, after)];
  const rows = selectAudienceRows(
    context,
    name,
    {
      condition: ['TRUE', ...allFilters.map(({ condition }) => `(${condition})`)].join(' AND '),
      parameters: [...allFilters.flatMap(({ parameters = [] }) => parameters), limit + 1],
    },
    `ORDER BY ${sortColumn} DESC, id DESC LIMIT ?`,
  );
  const { items, next } = createPage(rows, limit, (row) =>
    [row[sortColumn], row.id].join(CURSOR_SEPARATOR),
  );
  return { items: presentRows(context, name, items), next };
}

function createCursorFilter(sortColumn: string, cursor: string): RowFilter {
  const parameters = cursor.split(CURSOR_SEPARATOR);
  if (parameters.length !== 2) {
    throw new ApiError('invalid_input', 'after: expected the value of a previous next', 'after');
  }
  return { condition: `(${sortColumn}, id) < (?, ?)`, parameters };
}
