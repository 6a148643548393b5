import type { Database } from './database';

/** Enough to amortize the fsync, and few enough that an SOS waits for tens of milliseconds. */
const MAX_LOW_PRIORITY_JOBS_PER_COMMIT = 3;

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
  private isCommitScheduled = false;
  private readonly lowPriorityJobs: Job[] = [];
  private readonly pendingJobs: Job[] = [];

  constructor(private readonly db: Database) {}

  /** Commits every waiting job now. */
  flushJobs(): void {
    this.commitJobs([...this.pendingJobs.splice(0), ...this.lowPriorityJobs.splice(0)]);
  }

  /**
   * Commits the pending jobs, then `work` in a transaction of its own. Inside a savepoint each
   * statement walks the savepoint's in-memory journal, which is quadratic for hundreds of rows.
   */
  submitBulkJob<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      this.commitJobs(this.pendingJobs.splice(0));
      resolve(this.db.runTransaction(work));
    });
  }

  /**
   * Resolves with the result of the synchronous `work` once it is on disk, in submission order
   * within its priority. Low-priority jobs run a few per turn, so that requests are served in between.
   */
  submitJob<Result>(work: () => Result, { isLowPriority = false } = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run = (): (() => void) => {
        const result = work();
        return () => {
          resolve(result);
        };
      };
      const queue = isLowPriority ? this.lowPriorityJobs : this.pendingJobs;
      queue.push({ reject, run });
      this.scheduleCommit();
    });
  }

  private commitJobs(jobs: Job[]): void {
    if (jobs.length === 0) {
      return;
    }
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

  private scheduleCommit(): void {
    if (this.isCommitScheduled) {
      return;
    }
    this.isCommitScheduled = true;
    setImmediate(() => {
      this.isCommitScheduled = false;
      this.commitJobs([
        ...this.pendingJobs.splice(0),
        ...this.lowPriorityJobs.splice(0, MAX_LOW_PRIORITY_JOBS_PER_COMMIT),
      ]);
      if (this.lowPriorityJobs.length > 0) {
        this.scheduleCommit();
      }
    });
  }
}
