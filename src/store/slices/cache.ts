import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { EtaUpdate } from '@domain/etaFrames';
import type { Timestamp } from '@domain/fields';
import type { Member } from '@domain/members';
import { COLLECTION_NAMES, type RowBatch, type SyncPage } from '@domain/sync';
import type { RowTables } from '@/types/rows';

import { fillMissingKeys } from '../fillMissingKeys';
import { mergeEtas } from '../mergeEtas';
import { countRows, createEmptyTables, listRowsAfterSeq, mergeRows } from '../mergeRows';
import { sessionActions } from './session';

interface Replica {
  cursor: null | string;
  epoch: null | string;
  /** The last moment at which the rows are known to have been current. */
  lastSyncAt: null | Timestamp;
  rows: RowTables;
  snapshotAt: null | Timestamp;
  snapshotRowCount: number;
}

/** One key, so that redux-persist always stores the cursor together with the rows that it covers. */
interface CacheState {
  replica: Replica;
}

const EMPTY_REPLICA: Replica = {
  cursor: null,
  epoch: null,
  lastSyncAt: null,
  rows: createEmptyTables(),
  snapshotAt: null,
  snapshotRowCount: 0,
};

export const cacheActions = {
  etasReceived: createAction<EtaUpdate[]>('cache/etasReceived'),
  /** The socket was alive at this time, so every earlier event has been applied. */
  heartbeatRecorded: createAction<Timestamp>('cache/heartbeatRecorded'),
  /** Drops all organization data and keeps only the member's own row. */
  resetToMember: createAction<Member>('cache/resetToMember'),
  rowsReceived: createAction<RowBatch>('cache/rowsReceived'),
  syncPageReceived: createAction<SyncPage>('cache/syncPageReceived'),
};

function applySyncPage(replica: Replica, page: SyncPage): Replica {
  const progress = {
    cursor: page.cursor,
    epoch: page.epoch,
    lastSyncAt: page.more ? replica.lastSyncAt : page.server_time,
  };
  if (!page.snapshot) {
    return { ...replica, ...progress, rows: mergeRows(replica.rows, page) };
  }
  // Socket events can overtake a snapshot. After a restore, though, a higher seq means nothing.
  const overtakingRows =
    replica.epoch === null || replica.epoch === page.epoch
      ? listRowsAfterSeq(replica.rows, page.seq)
      : {};
  const rows = mergeRows(mergeRows(createEmptyTables(), page), overtakingRows);
  return { ...progress, rows, snapshotAt: page.server_time, snapshotRowCount: countRows(rows) };
}

function reduceReplica(replica: Replica, action: UnknownAction): Replica {
  if (cacheActions.rowsReceived.match(action)) {
    const rows = mergeRows(replica.rows, action.payload);
    return rows === replica.rows ? replica : { ...replica, rows };
  }
  if (cacheActions.etasReceived.match(action)) {
    return { ...replica, rows: mergeEtas(replica.rows, action.payload) };
  }
  if (cacheActions.syncPageReceived.match(action)) {
    return applySyncPage(replica, action.payload);
  }
  if (cacheActions.heartbeatRecorded.match(action)) {
    const isAfterSync = replica.lastSyncAt !== null && action.payload > replica.lastSyncAt;
    return isAfterSync ? { ...replica, lastSyncAt: action.payload } : replica;
  }
  if (cacheActions.resetToMember.match(action)) {
    return { ...EMPTY_REPLICA, rows: mergeRows(EMPTY_REPLICA.rows, { members: [action.payload] }) };
  }
  return sessionActions.ended.match(action) ? EMPTY_REPLICA : replica;
}

/** A cursor stored without some collection has passed that collection's rows, so it is dropped. */
export function restoreCache(stored: CacheState): CacheState {
  const replica = fillMissingKeys(stored.replica, EMPTY_REPLICA);
  const hasEveryCollection = COLLECTION_NAMES.every((name) => name in stored.replica.rows);
  return { replica: hasEveryCollection ? replica : { ...replica, cursor: null } };
}

// A plain reducer: Immer would walk and freeze thousands of rows on every event.
export function cacheReducer(
  state: CacheState = { replica: EMPTY_REPLICA },
  action: UnknownAction,
): CacheState {
  const replica = reduceReplica(state.replica, action);
  return replica === state.replica ? state : { replica };
}
