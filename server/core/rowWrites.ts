import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { CollectionName, RowByCollection } from '@domain/sync';

import { ApiError } from './apiError';
import type { MemberWriteContext, WriteContext } from './context';
import type { RowChange } from './events';
import { decodeRow, encodeColumns, type SqlRow } from './rowCodec';
import { createNotFoundError, findRow } from './rowReads';

// Every change to a replicated row goes through this file, so none can miss its sequence number
// or its socket event. Column names come from code, never from a request.

const EVENT_BATCH_SIZE = 1000;

/** Marks a result as newly inserted, which answers 201 instead of 200. */
export class Created<Row> {
  constructor(readonly row: Row) {}
}

/** Reserves `count` sequence numbers and returns the highest. */
function takeNextSeq({ db, orgId }: WriteContext, count = 1): number {
  const seq = db.queryValue<number>(
    'UPDATE main.sync_states SET last_seq = last_seq + ? WHERE org_id = ? RETURNING last_seq',
    count,
    orgId,
  );
  if (seq === undefined) {
    throw new Error(`sync_states has no row for org_id ${orgId}`);
  }
  return seq;
}

function storeRow<Name extends CollectionName>(
  context: WriteContext,
  name: Name,
  sql: string,
  sqlRow: SqlRow,
  previous: RowChange<Name>['previous'],
): RowByCollection[Name] {
  const { changeHandlers, collections, events } = context.services;
  const storedRow = context.db.queryRow<SqlRow>(`${sql} RETURNING *`, sqlRow) ?? {};
  const row = decodeRow(collections[name], storedRow);
  const change = { name, previous, row };
  context.runAfterCommit(() => events.emit('rowChanged', change));
  for (const handleChange of changeHandlers) {
    handleChange(context, change);
  }
  // A change handler may have updated this same row. Reading `seq` alone is much cheaper.
  const currentSeq = context.db.queryValue<number>(`SELECT seq FROM ${name} WHERE id = ?`, row.id);
  return currentSeq === row.seq ? row : (findRow(context, name, row.id) ?? row);
}

/** Columns left out of `values` take their SQL default. */
export function insertRow<Name extends CollectionName>(
  context: WriteContext,
  name: Name,
  values: { id: string } & Partial<RowByCollection[Name]>,
): RowByCollection[Name] {
  const sqlRow = encodeColumns({ ...values, org_id: context.orgId, seq: takeNextSeq(context) });
  const columns = Object.keys(sqlRow);
  const placeholders = columns.map((column) => `@${column}`);
  const sql = `INSERT INTO main.${name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`;
  return storeRow(context, name, sql, sqlRow, null);
}

async function emitInBatches(
  { services }: WriteContext,
  changes: readonly RowChange[],
): Promise<void> {
  for (const [index, change] of changes.entries()) {
    if (index > 0 && index % EVENT_BATCH_SIZE === 0) {
      await setImmediate();
    }
    services.events.emit('rowChanged', change);
  }
}

/** Inserts one row per recipient in a single statement. Unlike `insertRow`, it runs no change handlers. */
export function insertRows<Name extends CollectionName>(
  context: WriteContext,
  name: Name,
  valuesList: readonly Omit<RowByCollection[Name], 'org_id' | 'seq'>[],
): void {
  const firstSeq = takeNextSeq(context, valuesList.length) - valuesList.length + 1;
  const rows = valuesList.map(
    (values, index) =>
      ({ org_id: context.orgId, seq: firstSeq + index, ...values }) as RowByCollection[Name],
  );
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const extractions = columns.map((column) => `value ->> '${column}'`);
  context.db.execute(
    `INSERT INTO main.${name} (${columns.join(', ')}) SELECT ${extractions.join(', ')} FROM json_each(?)`,
    JSON.stringify(rows),
  );
  const changes = rows.map((row) => ({ name, previous: null, row }));
  context.runAfterCommit(() => {
    emitInBatches(context, changes).catch((error: unknown) => {
      context.services.logger.error({ err: error }, `Broadcasting new ${name} failed`);
    });
  });
}

/** Ignores undefined values, and does nothing if `patch` changes no column. */
export function updateRow<Name extends CollectionName>(
  context: WriteContext,
  name: Name,
  id: string,
  patch: Partial<RowByCollection[Name]>,
): RowByCollection[Name] {
  const previous = findRow(context, name, id);
  if (previous === undefined) {
    throw createNotFoundError(name, id);
  }
  const changedEntries = (Object.entries(patch) as [keyof typeof previous, unknown][]).filter(
    ([column, value]) => value !== undefined && !isDeepStrictEqual(value, previous[column]),
  );
  if (changedEntries.length === 0) {
    return previous;
  }
  const sqlRow = encodeColumns({
    ...Object.fromEntries(changedEntries),
    seq: takeNextSeq(context),
  });
  const assignments = Object.keys(sqlRow).map((column) => `${column} = @${column}`);
  const sql = `UPDATE main.${name} SET ${assignments.join(', ')} WHERE id = @id`;
  return storeRow(context, name, sql, { ...sqlRow, id }, previous);
}

/**
 * Deduplicates by the client's id: `createRow` runs the first time, and a repeat by the member in
 * `authorColumn` gets the stored row unchanged.
 */
export function createRowOnce<Name extends CollectionName>(
  context: MemberWriteContext,
  name: Name,
  {
    authorColumn,
    authorId = context.caller.id,
    id,
  }: { authorColumn: keyof RowByCollection[Name]; authorId?: string; id: string },
  createRow: () => RowByCollection[Name],
): Created<RowByCollection[Name]> | RowByCollection[Name] {
  const existingRow = findRow(context, name, id);
  if (existingRow === undefined) {
    return new Created(createRow());
  }
  if (existingRow[authorColumn] !== authorId) {
    throw new ApiError('id_taken', `id ${id} is already used in ${name}`, 'id');
  }
  return existingRow;
}
