import { idSchema } from '@domain/fields';
import type { Services } from '@server/core/context';
import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';
import { findCallerByTokenHash } from '@server/db/unscoped';
import type { MemberSocket, SocketServer } from '@server/realtime/types';

import { PushDelivery } from './pushDelivery';

/** Resolves false if `token` is not a UUID or the session has ended. */
async function storePushToken(
  services: Services,
  socket: MemberSocket,
  token: unknown,
): Promise<boolean> {
  const { data: push_token } = idSchema.safeParse(token);
  const caller = findCallerByTokenHash(services.db, socket.data.tokenHash);
  if (push_token === undefined || caller === undefined) {
    return false;
  }
  await writeAsSystem(services, caller.org_id, (context) =>
    updateRow(context, 'members', caller.id, { push_token }),
  );
  return true;
}

export function startPushListeners(services: Services, io: SocketServer): undefined {
  const delivery = new PushDelivery(services);

  io.on('connection', (socket) => {
    delivery.enqueueSocket(socket);
    socket.on('push:register', (token, acknowledge) => {
      storePushToken(services, socket, token)
        .then(acknowledge)
        .catch((error: unknown) => {
          services.logger.error({ err: error }, 'Storing push_token failed');
        });
    });
  });

  services.events.on('pushStored', (room, isUrgent) => {
    const { adapter, sockets } = io.sockets;
    for (const socketId of adapter.rooms.get(room) ?? []) {
      const socket = sockets.get(socketId);
      if (socket) {
        delivery.enqueueSocket(socket, isUrgent);
      }
    }
  });
}
