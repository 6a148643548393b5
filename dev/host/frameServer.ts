import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { Duplex } from 'node:stream';

import type { FrameName } from '../control/demoState';
import type { Backend } from './backend';
import type { DemoStore } from './demoStore';

// The app's files and the stand-ins are on the device, so they need no network.
const DEVICE_PATH_PATTERN = /^\/(app|demo)([/?]|$)/;

/**
 * One frame's link to the real server. While the frame is offline, its API requests and WebSockets
 * are dropped at the TCP level, so the app sees what it would see with no signal.
 */
export function createFrameServer(
  name: FrameName,
  site: RequestListener,
  store: DemoStore,
  backend: Backend,
): Server {
  const forwardRequest = (
    event: 'request' | 'upgrade',
    request: IncomingMessage,
    ...eventArguments: unknown[]
  ): void => {
    const httpServer = backend.findHttpServer();
    if (httpServer === undefined || store.getState().frames[name].isOffline) {
      request.socket.destroy();
    } else {
      httpServer.emit(event, request, ...eventArguments);
    }
  };

  const webSockets = new Set<Duplex>();
  store.watchState(({ frames }) => {
    if (frames[name].isOffline) {
      for (const socket of webSockets) {
        socket.destroy();
      }
    }
  });

  return createServer((request, response) => {
    if (DEVICE_PATH_PATTERN.test(request.url ?? '')) {
      site(request, response);
    } else {
      forwardRequest('request', request, response);
    }
  }).on('upgrade', (request, socket, head) => {
    webSockets.add(socket);
    socket.once('close', () => webSockets.delete(socket));
    forwardRequest('upgrade', request, socket, head);
  });
}
