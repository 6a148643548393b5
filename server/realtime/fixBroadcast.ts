import { setTimeout as sleep } from 'node:timers/promises';

import { encodeFixFrame, type UnitPosition } from '@domain/fixFrames';
import type { Services } from '@server/core/context';
import { isChangeOf } from '@server/core/events';

import type { SocketServer } from './types';

const FRAME_INTERVAL_MS = 100;

/** The room of an organization's active sockets whose map is on screen. */
export function getFixRoom(orgId: string): string {
  return `fixes:${orgId}`;
}

/** Collects moved units and sends each organization one frame per interval, encoded once. */
export function startFixBroadcast(io: SocketServer, { clock, events }: Services): void {
  const pendingByOrgId = new Map<string, Map<string, UnitPosition>>();

  const sendFrame = (orgId: string): void => {
    const positions = [...(pendingByOrgId.get(orgId)?.values() ?? [])];
    pendingByOrgId.delete(orgId);
    if (positions.length > 0) {
      io.to(getFixRoom(orgId)).emit('fix', encodeFixFrame(positions, clock.now()));
    }
  };

  events.on('unitMoved', (orgId, memberId, position) => {
    let pendingPositions = pendingByOrgId.get(orgId);
    if (pendingPositions === undefined) {
      pendingPositions = new Map();
      pendingByOrgId.set(orgId, pendingPositions);
      void sleep(FRAME_INTERVAL_MS, orgId, { ref: false }).then(sendFrame);
    }
    pendingPositions.set(memberId, position);
  });

  // A position that is still waiting for its frame must not go out after consent has ended.
  events.on('rowChanged', (change) => {
    if (isChangeOf(change, 'units') && change.row.recorded_at === null) {
      pendingByOrgId.get(change.row.org_id)?.delete(change.row.id);
    }
  });
}
