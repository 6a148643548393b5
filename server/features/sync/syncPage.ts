import { hash } from 'node:crypto';

import type { SyncedRow } from '@domain/fields';
import type { Channel } from '@domain/messages';
import { COLLECTION_NAMES, type CollectionName, type RowBatch, type SyncPage } from '@domain/sync';
import type { MemberReadContext } from '@server/core/context';
import { presentRows, selectAudienceRows } from '@server/core/visibleRows';

import { findPageEnd } from './pageEnd';

interface SyncState {
  epoch: string;
  last_seq: number;
}

/** Changes with everything that invalidates a device's cache: a restore, a role or a team. */
function getAccessKey({ caller }: MemberReadContext, epoch: string): string {
  return hash('sha256', [epoch, caller.id, caller.role, caller.team_id].join(), 'base64url').slice(
    0,
    12,
  );
}

/** Returns the cursor's sequence number, or null if the caller needs a snapshot instead. */
function parseCursor(
  cursor: string | undefined,
  accessKey: string,
  lastSeq: number,
): null | number {
  const [, seq, cursorKey] = /^(\d+)\.(.+)$/.exec(cursor ?? '') ?? [];
  return cursorKey === accessKey && Number(seq) <= lastSeq ? Number(seq) : null;
}

function listChangedRows(
  context: MemberReadContext,
  name: CollectionName,
  fromSeq: number,
  toSeq: number,
): SyncedRow[] {
  const filter = { condition: 'seq > ? AND seq <= ?', parameters: [fromSeq, toSeq] };
  return presentRows(context, name, selectAudienceRows(context, name, filter, 'ORDER BY seq'));
}

function deduplicateRows<Row extends SyncedRow>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** A device may be receiving a channel for the first time, so these rows go whatever their `seq`. */
function listChannelRows(
  context: MemberReadContext,
  name: CollectionName,
  channels: Channel[],
): SyncedRow[] {
  const { getRowCountPerChannel, sortColumn } = context.services.collections[name];
  if (getRowCountPerChannel === undefined) {
    return [];
  }
  return channels.flatMap((channel) =>
    selectAudienceRows(
      context,
      name,
      { condition: 'channel_id = ?', parameters: [channel.id] },
      // A literal, because SQLite recompiles a statement each time that its LIMIT is bound.
      `ORDER BY ${sortColumn} DESC LIMIT ${getRowCountPerChannel(channel)}`,
    ),
  );
}

function addChannelRows(context: MemberReadContext, rows: RowBatch): RowBatch {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      deduplicateRows([
        ...(rows[name] ?? []),
        ...listChannelRows(context, name, rows.channels ?? []),
      ]),
    ]),
  );
}

function listSnapshotRows(context: MemberReadContext, name: CollectionName): SyncedRow[] {
  const { condition, recentCount } = context.services.collections[name].snapshot;
  const rows = [
    ...selectAudienceRows(context, name, { condition }),
    ...selectAudienceRows(
      context,
      name,
      { condition: 'TRUE' },
      `ORDER BY seq DESC LIMIT ${recentCount}`,
    ),
  ];
  return presentRows(context, name, deduplicateRows(rows));
}

export function readSyncPage(context: MemberReadContext, cursor: string | undefined): SyncPage {
  const state = context.db.queryRow<SyncState>('SELECT epoch, last_seq FROM sync_states');
  if (state === undefined) {
    throw new Error(`sync_states has no row for org_id ${context.orgId}`);
  }
  const accessKey = getAccessKey(context, state.epoch);
  const fromSeq = parseCursor(cursor, accessKey, state.last_seq);
  const pageEnd = fromSeq === null ? null : findPageEnd(context, fromSeq, state.last_seq);
  const isSnapshot = fromSeq === null || pageEnd === null;
  const toSeq = pageEnd ?? state.last_seq;
  const rows: RowBatch = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      isSnapshot ? listSnapshotRows(context, name) : listChangedRows(context, name, fromSeq, toSeq),
    ]),
  );
  return {
    ...addChannelRows(context, rows),
    cursor: `${toSeq}.${accessKey}`,
    epoch: state.epoch,
    more: toSeq < state.last_seq,
    seq: toSeq,
    server_time: context.now,
    snapshot: isSnapshot,
  };
}
