import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export function closeServer(server: Server): void {
  server.close();
  server.closeAllConnections();
}

/** Returns the port in use: a free one if `port` is taken and not required. */
export async function listenOnLoopback(
  server: Server,
  port: number,
  { isPortRequired }: { isPortRequired: boolean },
): Promise<number> {
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    if (isPortRequired || (error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
  }
  return (server.address() as AddressInfo).port;
}
