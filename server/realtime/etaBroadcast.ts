import { isDeepStrictEqual } from 'node:util';

import { NO_ETA } from '@domain/eta';
import { toEtaUpdate, type EtaUpdate } from '@domain/etaFrames';
import { SECOND_MS, type Clock } from '@domain/time';
import { rooms } from '@server/core/audience';
import { isChangeOf, type RowChange } from '@server/core/events';

import { FrameBuffer } from './frameBuffer';
import type { SocketServer } from './types';

const MAX_ETA_ROWS_PER_SECOND = 10;

function isEtaOnlyChange({ name, previous, row }: RowChange): boolean {
  return (
    (name === 'tasks' || name === 'units') &&
    isDeepStrictEqual({ ...previous, ...NO_ETA, seq: row.seq }, { ...row, ...NO_ETA })
  );
}

/**
 * A new ETA changes a task and a unit. With hundreds of units under way, sending both rows to every
 * viewer would saturate the server, so beyond a few per second an organization's ETAs share one
 * `eta` frame.
 */
export class EtaBroadcast {
  private readonly frames: FrameBuffer<EtaUpdate>;
  private readonly rowCountByOrgId = new Map<string, number>();
  private second = 0;

  constructor(
    private readonly io: SocketServer,
    private readonly clock: Clock,
  ) {
    this.frames = new FrameBuffer(SECOND_MS, (orgId, updates) => {
      io.to(rooms.forOrganization(orgId)).emit('eta', updates);
    });
  }

  /** Returns false if `change` must be broadcast as a row. */
  tryDeferChange(change: RowChange): boolean {
    if (!isEtaOnlyChange(change) || this.countRow(change.row.org_id) <= MAX_ETA_ROWS_PER_SECOND) {
      return false;
    }
    if (isChangeOf(change, 'tasks')) {
      this.io.to(rooms.forActiveMember(change.row.assignee_id)).emit('task:update', change.row);
    } else if (isChangeOf(change, 'units')) {
      this.frames.setItem(change.row.org_id, change.row.id, toEtaUpdate(change.row));
    }
    return true;
  }

  private countRow(orgId: string): number {
    const second = Math.floor(this.clock.now() / SECOND_MS);
    if (second !== this.second) {
      this.second = second;
      this.rowCountByOrgId.clear();
    }
    const rowCount = (this.rowCountByOrgId.get(orgId) ?? 0) + 1;
    this.rowCountByOrgId.set(orgId, rowCount);
    return rowCount;
  }
}
