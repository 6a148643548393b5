import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { EtaUpdate } from '@domain/etaFrames';
import type { Timestamp } from '@domain/fields';
import type { Member } from '@domain/members';
import { COLLECTION_NAMES, type RowBatch, type SyncPage } from '@domain/sync';
import type { RowTables } from '@/types/rows';

import { fillMissingKeys } from '../fillMissingKeys';
import { mergeEtas } from '../mergeEtas';
import {
  countRows,
  createEmptyTables,
  getHighestSeq,
  listRowsAfterSeq,
  mergeRows,
  omitDroppedRows,
} from '../mergeRows';
import { sessionActions } from './session';

interface Replica {
  cursor: null | string;
  epoch: null | string;
  /** The last moment at which the rows are known to have been current. */
  lastSyncAt: null | Timestamp;
  rows: RowTables;
  snapshotAt: null | Timestamp;
  snapshotRowCount: number;
  snapshotSeq: number;
}

interface SyncReply {
  page: SyncPage;
  rowsAtRequest: RowTables;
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
  snapshotSeq: 0,
};

export const cacheActions = {
  etasReceived: createAction<EtaUpdate[]>('cache/etasReceived'),
  /** The socket was alive at this time, so every earlier event has been applied. */
  heartbeatRecorded: createAction<Timestamp>('cache/heartbeatRecorded'),
  /** For a reply that may be older than the snapshot, which keeps no tombstones to outrank it. */
  replyRowsReceived: createAction<RowBatch>('cache/replyRowsReceived'),
  /** Drops all organization data and keeps only the member's own row. */
  resetToMember: createAction<Member>('cache/resetToMember'),
  rowsReceived: createAction<RowBatch>('cache/rowsReceived'),
  syncPageReceived: createAction<SyncReply>('cache/syncPageReceived'),
};

function applySyncPage(replica: Replica, { page, rowsAtRequest }: SyncReply): Replica {
  const progress = {
    cursor: page.cursor,
    epoch: page.epoch,
    lastSyncAt: page.more ? replica.lastSyncAt : page.server_time,
  };
  if (!page.snapshot) {
    return { ...replica, ...progress, rows: mergeRows(replica.rows, page) };
  }
  // Socket events can overtake a snapshot. A higher seq from before the request predates a restore.
  const overtakingRows = listRowsAfterSeq(
    replica.rows,
    Math.max(page.seq, getHighestSeq(rowsAtRequest)),
  );
  const rows = mergeRows(mergeRows(createEmptyTables(), page), overtakingRows);
  return {
    ...progress,
    rows,
    snapshotAt: page.server_time,
    snapshotRowCount: countRows(rows),
    snapshotSeq: page.seq,
  };
}

function applyRows(replica: Replica, batch: RowBatch): Replica {
  const rows = mergeRows(replica.rows, batch);
  return rows === replica.rows ? replica : { ...replica, rows };
}

function reduceReplica(replica: Replica, action: UnknownAction): Replica {
  if (cacheActions.rowsReceived.match(action)) {
    return applyRows(replica, action.payload);
  }
  if (cacheActions.replyRowsReceived.match(action)) {
    return applyRows(replica, omitDroppedRows(action.payload, replica.rows, replica.snapshotSeq));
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
