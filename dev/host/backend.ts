import { execFile } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { pino } from 'pino';

import { startServer } from '@server/app';
import { parseConfig } from '@server/config';
import { openDatabase } from '@server/dataDirectory';
import { hasRoadGraph } from '@server/routing/roadGraph';
import type { Router } from '@server/routing/router';
import { loadRouter } from '@server/routing/valhallaRouter';

import { seedDemoData } from '../seed';
import { SeedClock } from '../seed/seedClock';
import { Fleet } from '../simulation/fleet';
import { raiseSimulatedSos } from '../simulation/simulatedSos';
import { startSimulation } from '../simulation/startSimulation';
import { StreetNetwork } from '../simulation/streetNetwork';
import type { Streets } from '../streets/loadStreets';
import { createInitialFrames, type DemoStore } from './demoStore';
import { createMailboxMailer } from './mailbox';

const logger = pino({ level: 'warn' });

/** The real server on the demo's data, together with the simulated members. */
export class Backend {
  readonly fleet: Fleet;
  private pendingReset: null | Promise<void> = null;
  private readonly router: Promise<null | Router>;
  private running: null | { httpServer: Server; stop: () => Promise<void>; url: string } = null;

  constructor(
    private readonly directory: string,
    private readonly store: DemoStore,
    streets: Streets,
  ) {
    this.router = loadDemoRouter(path.join(directory, 'roads'));
    this.fleet = new Fleet(new StreetNetwork(streets), path.join(directory, 'vehicles.json'));
  }

  /** Undefined during a reset. */
  findHttpServer(): Server | undefined {
    return this.running?.httpServer;
  }

  async raiseSos(): Promise<void> {
    if (this.running) {
      await raiseSimulatedSos(this.running.url);
    }
  }

  /** Concurrent calls share one reset. */
  resetData(): Promise<void> {
    this.pendingReset ??= this.restartWithNewData().finally(() => {
      this.pendingReset = null;
    });
    return this.pendingReset;
  }

  async start(): Promise<void> {
    const { fleet, store } = this;
    const config = parseConfig({ DATA_DIR: path.join(this.directory, 'server-data'), PORT: '0' });
    const needsSeeding = store.getState().dataset === null || !existsSync(config.DATA_DIR);
    if (needsSeeding) {
      rmSync(config.DATA_DIR, { force: true, recursive: true });
      fleet.resetVehicles();
    }

    const clock = new SeedClock();
    const db = openDatabase(config);
    const server = await startServer({
      clock,
      config,
      db,
      logger,
      mailer: createMailboxMailer(store),
      router: await this.router,
    });
    if (needsSeeding) {
      const dataset = await seedDemoData(server, clock);
      store.updateState({ dataset, frames: createInitialFrames(), mails: [] });
    }
    const stopSimulation = startSimulation({
      fleet,
      isAccountInFrame: (email) => store.isAccountInFrame(email),
      serverUrl: server.url,
    });

    this.running = {
      httpServer: server.httpServer,
      stop: async () => {
        await stopSimulation();
        await server.stop();
        db.close();
      },
      url: server.url,
    };
  }

  async stop(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.stop();
  }

  private async restartWithNewData(): Promise<void> {
    this.store.updateState({ dataset: null });
    await this.stop();
    await this.start();
  }
}

async function loadDemoRouter(graphDirectory: string): Promise<null | Router> {
  try {
    if (!hasRoadGraph(graphDirectory)) {
      // In its own process, so that it runs beside the web build instead of blocking it.
      const script = path.join(__dirname, '../roads/main.ts');
      await promisify(execFile)(process.execPath, ['--import', 'tsx', script, graphDirectory]);
    }
    return loadRouter(graphDirectory, logger);
  } catch (error) {
    process.stderr.write(`No road graph, so ETAs are approximate. ${String(error)}\n`);
    return null;
  }
}
