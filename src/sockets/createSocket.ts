import { io, type Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '@domain/events';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** The session's one socket. It is not connected yet, so that listeners can be attached first. */
export function createSocket(serverUrl: string, token: string): AppSocket {
  return io(serverUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    // Polling is only for networks that block WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
  });
}
