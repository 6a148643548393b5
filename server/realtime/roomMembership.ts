import { ApiError } from '@server/core/apiError';
import { listCallerRooms, rooms } from '@server/core/audience';
import type { Services } from '@server/core/context';
import { authorizeCaller } from '@server/core/sessions';
import { readAsMember } from '@server/core/transactions';

import { getFixRoom } from './fixBroadcast';
import type { MemberSocket, SocketServer } from './types';

function listExpectedRooms(services: Services, socket: MemberSocket): Set<string> {
  const caller = authorizeCaller(services, socket.data.tokenHash, 'signed_in');
  const expectedRooms = new Set([socket.id, ...readAsMember(services, caller, listCallerRooms)]);
  if (caller.status === 'active' && socket.data.isReceivingFixes) {
    expectedRooms.add(getFixRoom(caller.org_id));
  }
  return expectedRooms;
}

/** Moves a socket to the rooms that its member may be in now, or disconnects it if that is unknown. */
export function refreshSocketRooms(services: Services, socket: MemberSocket): void {
  try {
    const expectedRooms = listExpectedRooms(services, socket);
    for (const room of socket.rooms) {
      if (!expectedRooms.has(room)) {
        void socket.leave(room);
      }
    }
    void socket.join([...expectedRooms]);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      services.logger.error({ err: error }, 'Socket room refresh failed');
    }
    socket.disconnect(true);
  }
}

export function refreshMemberRooms(services: Services, io: SocketServer, memberId: string): void {
  const { adapter, sockets } = io.sockets;
  for (const socketId of adapter.rooms.get(rooms.forMember(memberId)) ?? []) {
    const socket = sockets.get(socketId);
    if (socket) {
      refreshSocketRooms(services, socket);
    }
  }
}
