import type { SyncedRow } from '@domain/fields';
import { COLLECTION_NAMES, type RowBatch } from '@domain/sync';
import type { Unit } from '@domain/units';
import type { RowTables } from '@/types/rows';

type VersionedRow = Partial<Pick<Unit, 'contact_at' | 'recorded_at'>> & SyncedRow;

/** The higher `seq` wins. Fixes and contacts leave a unit's `seq` unchanged, so their times break a tie. */
function isNewerRow(row: VersionedRow, knownRow: undefined | VersionedRow): boolean {
  if (knownRow?.seq === row.seq) {
    const column = row.recorded_at === knownRow.recorded_at ? 'contact_at' : 'recorded_at';
    return (row[column] ?? '') > (knownRow[column] ?? '');
  }
  return knownRow === undefined || row.seq > knownRow.seq;
}

export function createEmptyTables(): RowTables {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])) as RowTables;
}

/** Tables that gain nothing keep their identity, so that their screens do not render again. */
export function mergeRows(tables: RowTables, batch: RowBatch): RowTables {
  let mergedTables = tables;
  for (const name of COLLECTION_NAMES) {
    const newerRows = (batch[name] ?? []).filter((row) => isNewerRow(row, tables[name][row.id]));
    if (newerRows.length > 0) {
      const table = {
        ...tables[name],
        ...Object.fromEntries(newerRows.map((row) => [row.id, row])),
      };
      mergedTables = { ...mergedTables, [name]: table };
    }
  }
  return mergedTables;
}

export function listRowsAfterSeq(tables: RowTables, seq: number): RowBatch {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      Object.values<SyncedRow>(tables[name]).filter((row) => row.seq > seq),
    ]),
  );
}

/** Removes the rows that are older than the snapshot at `snapshotSeq` and absent from `tables`. */
export function omitDroppedRows(batch: RowBatch, tables: RowTables, snapshotSeq: number): RowBatch {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      (batch[name] ?? []).filter((row) => row.seq > snapshotSeq || row.id in tables[name]),
    ]),
  );
}

export function getHighestSeq(tables: RowTables): number {
  return COLLECTION_NAMES.flatMap((name) => Object.values<SyncedRow>(tables[name])).reduce(
    (highestSeq, { seq }) => Math.max(highestSeq, seq),
    0,
  );
}

export function countRows(tables: RowTables): number {
  return COLLECTION_NAMES.reduce(
    (rowCount, name) => rowCount + Object.keys(tables[name]).length,
    0,
  );
}
