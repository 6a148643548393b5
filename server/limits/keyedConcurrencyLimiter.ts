import { ConcurrencyLimiter } from './concurrencyLimiter';

/** Runs at most `maxRunningCount` jobs per key at a time, and holds no memory for an idle key. */
export class KeyedConcurrencyLimiter {
  private readonly queues = new Map<string, { jobCount: number; limiter: ConcurrencyLimiter }>();

  constructor(private readonly maxRunningCount: number) {}

  async runJob<Result>(key: string, job: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? {
      jobCount: 0,
      limiter: new ConcurrencyLimiter(this.maxRunningCount),
    };
    this.queues.set(key, queue);
    queue.jobCount += 1;
    try {
      return await queue.limiter.runJob(job);
    } finally {
      queue.jobCount -= 1;
      if (queue.jobCount === 0) {
        this.queues.delete(key);
      }
    }
  }
}
