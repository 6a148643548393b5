import type { Server as HttpServer } from 'node:http';
import { isIPv6 } from 'node:net';

import type { Dependencies, Services } from './core/context';
import { scheduleJob } from './core/jobs';
import { FEATURES } from './features';
import { trackConnections } from './http/connections';
import { createExpressApp } from './http/expressApp';
import { createHttpServer } from './http/httpServer';
import { listenOnPort } from './http/listenOnPort';
import { requireTls } from './http/requireTls';
import { createSocketServer } from './realtime/socketServer';
import type { SocketServer } from './realtime/types';
import { createServices } from './services';

export interface RunningServer {
  httpServer: HttpServer;
  io: SocketServer;
  services: Services;
  /**
   * Stops listening, gives requests in flight `drainTimeoutMs` to finish, and commits what is
   * pending. The caller still owns the database.
   */
  stop: (drainTimeoutMs?: number) => Promise<void>;
  url: string;
}

/** Starts the API, the socket server and the background jobs, and serves `webAppDirectory` under /app/. */
export async function startServer(
  dependencies: Dependencies,
  webAppDirectory?: string,
): Promise<RunningServer> {
  const { config } = dependencies;
  const services = createServices(dependencies);
  const routes = FEATURES.flatMap((feature) => feature.routes);
  const httpServer = createHttpServer(createExpressApp(services, routes, webAppDirectory), config);
  const io = createSocketServer(httpServer, services);
  if (config.isTlsRequired) {
    // Handshakes bypass Express's middleware, but createHttpServer makes them Express requests too.
    io.engine.use(requireTls);
  }
  const drainConnections = trackConnections(httpServer);
  const port = await listenOnPort(httpServer, config.HOST, config.PORT, 'PORT');

  const stopCallbacks = FEATURES.flatMap(({ jobs = [], startListeners }) => [
    startListeners?.(services, io),
    ...jobs.map((job) => scheduleJob(services, job)),
  ]).filter((callback) => callback !== undefined);

  const host = isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST;
  return {
    httpServer,
    io,
    services,
    stop: async (drainTimeoutMs = 0) => {
      const closed = io.close();
      await drainConnections(drainTimeoutMs);
      await services.workers.stopWorkers();
      await Promise.all([closed, ...stopCallbacks.map((stopWork) => stopWork())]);
      services.writeQueue.flushJobs();
    },
    url: `${config.TLS_CERT_FILE ? 'https' : 'http'}://${host}:${port}`,
  };
}
