import type { Database } from './database';

interface Job {
  reject: (error: unknown) => void;
  /** Does the job's writes and returns the callback that reports its result. */
  run: () => () => void;
}

/**
 * Writes that arrive in the same turn of the event loop share one transaction and so one fsync.
 * Each has its own savepoint: a failed job changes nothing and does not affect the others.
 */
export class WriteQueue {
  private pendingJobs: Job[] = [];

  constructor(private readonly db: Database) {}

  /** Commits the pending jobs now. */
  flushJobs(): void {
    const jobs = this.pendingJobs;
    if (jobs.length === 0) {
      return;
    }
    this.pendingJobs = [];
    try {
      const settleCallbacks = this.db.runTransaction(() => jobs.map((job) => this.runJob(job)));
      for (const settleJob of settleCallbacks) {
        settleJob();
      }
    } catch (error) {
      for (const job of jobs) {
        job.reject(error);
      }
    }
  }

  /**
   * Commits the pending jobs, then `work` in a transaction of its own. Inside a savepoint each
   * statement walks the savepoint's in-memory journal, which is quadratic for hundreds of rows.
   */
  submitBulkJob<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      this.flushJobs();
      resolve(this.db.runTransaction(work));
    });
  }

  /** Resolves with the result of the synchronous `work` once it is on disk, in submission order. */
  submitJob<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run = (): (() => void) => {
        const result = work();
        return () => {
          resolve(result);
        };
      };
      this.pendingJobs.push({ reject, run });
      if (this.pendingJobs.length === 1) {
        setImmediate(() => {
          this.flushJobs();
        });
      }
    });
  }

  private runJob(job: Job): () => void {
    try {
      return this.db.runTransaction(job.run);
    } catch (error) {
      // On a full disk or an I/O error SQLite rolls back the whole transaction, not the savepoint.
      if (!this.db.isInTransaction()) {
        throw error;
      }
      return () => {
        job.reject(error);
      };
    }
  }
}
