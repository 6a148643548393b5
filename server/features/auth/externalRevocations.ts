import { SECOND_MS } from '@domain/time';
import type { Services } from '@server/core/context';
import { refreshSocketRooms } from '@server/realtime/roomMembership';
import type { SocketServer } from '@server/realtime/types';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Disconnects sockets whose session was ended by another process, such as `admin reset-password`. */
export function watchExternalRevocations(
  services: Services,
  io: SocketServer,
): () => Promise<void> {
  // Changes only when another connection commits.
  const getDataVersion = (): number | undefined =>
    services.db.queryValue<number>('PRAGMA data_version');
  let checkedVersion = getDataVersion();
  const timer = setInterval(() => {
    const version = getDataVersion();
    if (version !== checkedVersion) {
      checkedVersion = version;
      for (const socket of io.sockets.sockets.values()) {
        refreshSocketRooms(services, socket);
      }
    }
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return Promise.resolve();
  };
}
