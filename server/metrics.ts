import { statfs } from 'node:fs/promises';
import { createServer } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { RunningServer } from './app';
import { listenOnPort } from './http/listenOnPort';

const METRICS_HOST = '127.0.0.1';

function createRegistry({ httpServer, io, services }: RunningServer): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  new Gauge({
    collect(): void {
      this.set(io.sockets.sockets.size);
    },
    help: 'Connected devices',
    name: 'kerteriz_connected_sockets',
    registers,
  });
  new Gauge({
    async collect(): Promise<void> {
      const { bavail, bsize } = await statfs(services.config.DATA_DIR);
      this.set(bavail * bsize);
    },
    help: 'Free space on the file system of DATA_DIR',
    name: 'kerteriz_data_free_bytes',
    registers,
  });
  const requestDuration = new Histogram({
    help: 'Time from the arrival of a request to the end of its reply',
    labelNames: ['method', 'route', 'status'],
    name: 'kerteriz_http_request_duration_seconds',
    registers,
  });
  httpServer.prependListener('request', (request, response) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () => {
      // The route's pattern, because the URL holds ids and positions.
      const { route } = request as { route?: { path: string } };
      stopTimer({
        method: request.method,
        route: route?.path ?? 'other',
        status: response.statusCode,
      });
    });
  });
  return registry;
}

/**
 * Starts measuring `server`, which does no work for metrics until then, and resolves with their
 * URL. They have a port of their own, so that a proxy in front of the API cannot publish them.
 */
export async function startMetricsServer(server: RunningServer, port: number): Promise<string> {
  const registry = createRegistry(server);
  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const boundPort = await listenOnPort(createServer(app), METRICS_HOST, port, 'METRICS_PORT');
  return `http://${METRICS_HOST}:${boundPort}/metrics`;
}
