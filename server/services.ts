import { EventEmitter } from 'node:events';

import type { Dependencies, Services } from './core/context';
import { WriteQueue } from './db/writeQueue';
import { COLLECTIONS, FEATURES } from './features';
import { createLimits } from './limits/limits';
import { WorkerRunner } from './workers/workerRunner';

export function createServices(dependencies: Dependencies): Services {
  return {
    ...dependencies,
    changeHandlers: FEATURES.flatMap(({ changeHandlers = [] }) => changeHandlers),
    collections: COLLECTIONS,
    events: new EventEmitter(),
    limits: createLimits(),
    startedAtMs: dependencies.clock.now(),
    occupiedRooms: new Set(),
    workers: new WorkerRunner(),
    writeQueue: new WriteQueue(dependencies.db),
  };
}
