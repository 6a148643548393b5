import { createNextState, createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { SyncedRow } from '@domain/fields';
import type { Member } from '@domain/members';
import type { CollectionName, RowByCollection } from '@domain/sync';
import { getWriteDefinition } from '@/data/writes';
import type { RowTable, RowTables } from '@/types/rows';

import type { RootState } from '../createStore';

/** The server's rows with the Outbox's writes laid over them. Screens and the tracker read these. */
const selectRowTables = createSelector(
  [
    (state: RootState) => state.cache.replica.rows,
    (state: RootState) => state.outbox.items,
    (state: RootState) => state.session.memberId,
  ],
  (serverRows, items, memberId): RowTables => {
    const author = memberId === null ? undefined : serverRows.members[memberId];
    const overlaidItems = items.filter(({ state }) => state !== 'refused');
    if (author === undefined || overlaidItems.length === 0) {
      return serverRows;
    }
    return createNextState(serverRows, (draftRows) => {
      for (const { kind, payload, queued_at } of overlaidItems) {
        getWriteDefinition(kind).applyOverlay?.(draftRows, payload, {
          author,
          queuedAt: queued_at,
        });
      }
    });
  },
);

/** Includes tombstones. */
export function selectRowTable<Name extends CollectionName>(
  state: RootState,
  name: Name,
): RowTable<Name> {
  return selectRowTables(state)[name];
}

const listLiveRows = weakMapMemoize((table: Record<string, SyncedRow>) =>
  Object.values(table).filter((row) => !row.deleted_at),
);

/** A collection without its tombstones. The array keeps its identity until the collection changes. */
export function selectRows<Name extends CollectionName>(
  state: RootState,
  name: Name,
): readonly RowByCollection[Name][] {
  return listLiveRows(selectRowTable(state, name)) as RowByCollection[Name][];
}

export function selectRow<Name extends CollectionName>(
  state: RootState,
  name: Name,
  id: null | string | undefined,
): RowByCollection[Name] | undefined {
  const row = id ? selectRowTable(state, name)[id] : undefined;
  return (row as SyncedRow | undefined)?.deleted_at ? undefined : row;
}

export function selectCurrentMember(state: RootState): Member | undefined {
  return selectRow(state, 'members', state.session.memberId);
}
