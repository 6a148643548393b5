import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/**
 * Returns the function that closes each connection once it is idle, and the rest after `timeoutMs`.
 * Node's `closeAllConnections` would miss WebSockets and unfinished TLS handshakes.
 */
export function trackConnections(server: Server): (timeoutMs: number) => Promise<void> {
  const connections = new Set<Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return async (timeoutMs) => {
    const deadlineMs = performance.now() + timeoutMs;
    while (connections.size > 0 && performance.now() < deadlineMs) {
      server.closeIdleConnections();
      await sleep(POLL_INTERVAL_MS);
    }
    for (const connection of connections) {
      connection.destroy();
    }
  };
}
