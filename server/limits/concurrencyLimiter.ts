/** Runs at most `maxRunningCount` jobs at a time, in submission order. */
export class ConcurrencyLimiter {
  private runningCount = 0;
  private readonly startCallbacks = new Set<() => void>();

  constructor(private readonly maxRunningCount: number) {}

  /** If `signal` aborts while `job` is queued, the job is removed from the queue and never runs. */
  async runJob<Result>(job: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    signal?.throwIfAborted();
    await new Promise<void>((resolve, reject) => {
      this.startCallbacks.add(resolve);
      signal?.addEventListener('abort', () => {
        this.startCallbacks.delete(resolve);
        reject(new Error('Job was aborted while queued'));
      });
      this.startNextJob();
    });
    try {
      return await job();
    } finally {
      this.runningCount -= 1;
      this.startNextJob();
    }
  }

  private startNextJob(): void {
    const [startJob] = this.startCallbacks;
    if (startJob && this.runningCount < this.maxRunningCount) {
      this.startCallbacks.delete(startJob);
      this.runningCount += 1;
      startJob();
    }
  }
}
