import { buildBackupPosition } from '@domain/backupRequests';
import { buildSosPosition } from '@domain/sos';
import type { RowByCollection } from '@domain/sync';
import { HOUR_MS } from '@domain/time';
import { UPDATE_BATCH_SIZE, writeInBatches } from '@server/core/batches';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ChangeHandler, ReadContext, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow, selectRows } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';

import { getRetentionCutoff } from './retention';

type CopyName = 'backup_requests' | 'reports' | 'sos';

interface CopyDefinition<Row> {
  /** Sets `position_engagement_id` to null, which marks a row without a copy. */
  buildErasurePatch: (context: ReadContext, row: Row) => Partial<Row>;
  memberColumn: keyof Row & string;
}

/** The collections whose rows can hold a copy of a fix. */
const COPY_DEFINITIONS: { [Name in CopyName]: CopyDefinition<RowByCollection[Name]> } = {
  backup_requests: {
    buildErasurePatch: (context, { task_id }) =>
      buildBackupPosition(getRow(context, 'tasks', task_id), null),
    memberColumn: 'requester_id',
  },
  reports: {
    buildErasurePatch: () => ({ lat: null, lng: null, position_engagement_id: null }),
    memberColumn: 'author_id',
  },
  sos: { buildErasurePatch: () => buildSosPosition(null), memberColumn: 'member_id' },
};

export function listCopiedPositions<Name extends CopyName>(
  context: ReadContext,
  name: Name,
  memberId: string,
): RowByCollection[Name][] {
  const { memberColumn } = COPY_DEFINITIONS[name];
  const condition = `WHERE position_engagement_id IS NOT NULL AND ${memberColumn} = ?`;
  return selectRows(context, name, condition, memberId);
}

/** Also rewrites the replies that are stored to answer a repeated write. */
export function eraseCopiedPositions<Name extends CopyName>(
  context: WriteContext,
  name: Name,
  rows: readonly RowByCollection[Name][],
): void {
  for (const row of rows) {
    const patch = COPY_DEFINITIONS[name].buildErasurePatch(context, row);
    const erasedJson = JSON.stringify(updateRow(context, name, row.id, patch));
    context.db.execute(
      `UPDATE main.idempotency_keys INDEXED BY idempotency_keys_by_position_row SET result_json = ?
       WHERE org_id = ? AND result_json ->> 'id' = ?
         AND result_json ->> 'position_engagement_id' IS NOT NULL`,
      erasedJson,
      context.orgId,
      row.id,
    );
  }
}

export function defineAccountErasure(name: CopyName): ChangeHandler {
  return defineChangeHandler('members', (context, { row }) => {
    if (row.deleted_at !== null) {
      eraseCopiedPositions(context, name, listCopiedPositions(context, name, row.id));
    }
  });
}

export function definePositionRetentionJob(name: CopyName): Job {
  return {
    name: `clear-expired-positions:${name}`,
    intervalMs: HOUR_MS,
    run: (services, orgId) =>
      writeInBatches(services, orgId, (context) => {
        const expiredRows = selectRows(
          context,
          name,
          `WHERE position_engagement_id IS NOT NULL
             AND (SELECT ended_at FROM engagements WHERE id = position_engagement_id) <= ?
           LIMIT ${UPDATE_BATCH_SIZE}`,
          getRetentionCutoff(context),
        );
        eraseCopiedPositions(context, name, expiredRows);
        return expiredRows.length;
      }),
  };
}
