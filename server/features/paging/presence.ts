import type { Presence } from '@domain/paging';
import { rooms } from '@server/core/audience';
import type { ReadContext, Services } from '@server/core/context';
import type { SocketServer } from '@server/realtime/types';

// Presence is kept in memory and read on request, so a reconnect causes no write and no broadcast.

export function trackOccupiedRooms({ occupiedRooms }: Services, io: SocketServer): undefined {
  io.sockets.adapter
    .on('create-room', (room: string) => occupiedRooms.add(room))
    .on('delete-room', (room: string) => occupiedRooms.delete(room));
}

export function getPresence({ db, services }: ReadContext): Presence {
  return {
    connected_member_ids: db
      .queryColumn<string>("SELECT id FROM members WHERE status = 'active'")
      .filter((id) => services.occupiedRooms.has(rooms.forMember(id))),
  };
}
