import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Resolves with the bound port. `settingName` names the source of `port` in the error. */
export async function listenOnPort(
  server: Server,
  host: string,
  port: number,
  settingName: string,
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const messageByCode: Partial<Record<string, string>> = {
      EACCES: `${settingName} ${port} needs the CAP_NET_BIND_SERVICE capability. Grant it, or use a port from 1024.`,
      EADDRINUSE: `${settingName} ${port} is already in use on ${host}. Stop the other program, or use another port.`,
    };
    throw new Error(messageByCode[code] ?? `Cannot listen on HOST ${host}: ${message}`, {
      cause: error,
    });
  }
  return (server.address() as AddressInfo).port;
}
