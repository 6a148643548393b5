import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import type { Dependencies, Services } from './core/context';
import { scheduleJob } from './core/jobs';
import { FEATURES } from './features';
import { createExpressApp } from './http/expressApp';
import { createHttpServer } from './http/httpServer';
import { requireTls } from './http/requireTls';
import { createSocketServer } from './realtime/socketServer';
import { createServices } from './services';

export interface RunningServer {
  httpServer: HttpServer;
  services: Services;
  /** Stops serving and commits what is pending. The caller still owns the database. */
  stop: () => Promise<void>;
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
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  const stopCallbacks = FEATURES.flatMap(({ jobs = [], startListeners }) => [
    startListeners?.(services, io),
    ...jobs.map((job) => scheduleJob(services, job)),
  ]).filter((callback) => callback !== undefined);

  const { port } = httpServer.address() as AddressInfo;
  const host = isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST;
  return {
    httpServer,
    services,
    stop: async () => {
      const closed = io.close();
      httpServer.closeAllConnections();
      await Promise.all([closed, ...stopCallbacks.map((stopWork) => stopWork())]);
      services.writeQueue.flushJobs();
    },
    url: `${config.TLS_CERT_FILE ? 'https' : 'http'}://${host}:${port}`,
  };
}
