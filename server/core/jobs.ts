import { listOrgIds } from '@server/db/unscoped';

import type { Services } from './context';

/** Periodic work for one organization. It keeps its deadlines in the database, not in timers. */
export interface Job {
  intervalMs: number;
  name: string;
  run: (services: Services, orgId: string) => Promise<unknown>;
}

export async function runJob(services: Services, job: Job): Promise<void> {
  for (const orgId of listOrgIds(services.db)) {
    try {
      await job.run(services, orgId);
    } catch (error) {
      services.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }
}

/** Runs `job` now and `intervalMs` after each run. The returned function stops it and awaits the last run. */
export function scheduleJob(services: Services, job: Job): () => Promise<void> {
  let timer: NodeJS.Timeout | number | undefined;
  let currentRun: Promise<void>;
  const startRun = (): void => {
    currentRun = runJob(services, job).then(() => {
      timer = setTimeout(startRun, job.intervalMs);
    });
  };
  startRun();
  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
