import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import path from 'node:path';

import { FRAME_NAMES } from '../control/demoState';
import { loadStreets } from '../streets/loadStreets';
import { Backend } from './backend';
import { createControlRouter } from './controlRouter';
import { DemoStore } from './demoStore';
import { lockDirectory } from './directoryLock';
import { createFrameServer } from './frameServer';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from './loopbackServers';
import { createSite } from './site';
import { startWebBuild } from './webBuild';

interface DemoOptions {
  directory: string;
  /** If false, a free port replaces a `port` that is taken. */
  isPortRequired: boolean;
  port: number;
  shouldReset: boolean;
}

interface RunningDemo {
  stop: () => Promise<void>;
  url: string;
}

export async function startDemo(options: DemoOptions): Promise<RunningDemo> {
  const { directory, isPortRequired, port, shouldReset } = options;
  const unlockDirectory = lockDirectory(directory);
  const store = new DemoStore(path.join(directory, 'state.json'));
  const buildDirectory = path.join(directory, 'web-build');
  const webBuild = await startWebBuild(buildDirectory, () => {
    store.updateState({ buildId: randomUUID() });
  });

  const streets = loadStreets();
  const backend = new Backend(directory, store, streets);
  await Promise.all([shouldReset ? backend.resetData() : backend.start(), webBuild.firstBuild]);

  const controlRouter = createControlRouter(store, backend, streets);
  const pageServer = createServer(createSite('page', buildDirectory, controlRouter));
  const frameSite = createSite('frame', buildDirectory, controlRouter);
  const servers = [pageServer];
  for (const name of FRAME_NAMES) {
    const server = createFrameServer(name, frameSite, store, backend);
    servers.push(server);
    const { framePorts } = store.getState();
    const framePort = await listenOnLoopback(server, framePorts[name], { isPortRequired: false });
    store.updateState({ framePorts: { ...framePorts, [name]: framePort } });
  }
  const pagePort = await listenOnLoopback(pageServer, port, { isPortRequired });

  return {
    stop: async () => {
      for (const server of servers) {
        closeServer(server);
      }
      await Promise.all([webBuild.stop(), backend.stop()]);
      unlockDirectory();
    },
    url: `http://${LOOPBACK_HOST}:${pagePort}/`,
  };
}
