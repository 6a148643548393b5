import type { Server } from 'socket.io';

import { ROLES } from '@domain/members';
import { EVENT_BY_COLLECTION, type CollectionName, type RowByCollection } from '@domain/sync';
import { listAudienceRooms, rooms } from '@server/core/audience';
import type { CollectionRegistry } from '@server/core/collection';
import { isChangeOf, type RowChange } from '@server/core/events';

import type { SocketServer } from './types';

/** Sends a changed row to everyone who may read it, in the form that they may read. */
export function broadcastRow<Name extends CollectionName>(
  io: SocketServer,
  collections: CollectionRegistry,
  change: RowChange<Name>,
): void {
  const { name, row } = change;
  const { audience, presentRow } = collections[name];
  const emitRow = (
    presentedRow: null | RowByCollection[Name],
    targetRooms: string[],
    excludedRooms: string[] = [],
  ): void => {
    if (presentedRow !== null) {
      // Socket.IO's event map cannot correlate a generic name with its row type.
      (io as Server)
        .to(targetRooms)
        .except(excludedRooms)
        .emit(EVENT_BY_COLLECTION[name] as string, presentedRow);
    }
  };

  if (presentRow === undefined) {
    emitRow(row, listAudienceRooms(audience, row));
    return;
  }
  const ownerRooms: string[] = [];
  const anyChange: RowChange = change;
  if (isChangeOf(anyChange, 'members')) {
    ownerRooms.push(rooms.forMember(row.id));
    emitRow(presentRow(row, anyChange.row), ownerRooms);
  }
  for (const role of ROLES) {
    emitRow(presentRow(row, { id: null, role }), [rooms.forRole(row.org_id, role)], ownerRooms);
  }
}
