import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { MINUTE_MS } from '@domain/time';
import { ApiError } from '@server/core/apiError';
import { ConcurrencyLimiter } from '@server/limits/concurrencyLimiter';

import type { WorkerReply } from './serveJob';

const MAX_WORKER_COUNT = 2;
const MAX_HEAP_MEGABYTES = 1024;
const JOB_TIMEOUT_MS = 2 * MINUTE_MS;

/** `.js` in the production build, and `.ts` when the server runs from source. */
const ENTRY_EXTENSION = path.extname(__filename);

function startWorker(entryName: string, input: unknown, transferList: ArrayBuffer[]): Worker {
  return new Worker(path.join(__dirname, 'entries', entryName + ENTRY_EXTENSION), {
    execArgv: ENTRY_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    transferList,
    workerData: input,
  });
}

function waitForReply<Output>(worker: Worker): Promise<WorkerReply<Output>> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('payload_too_large', `The job exceeded ${JOB_TIMEOUT_MS} ms`));
    }, JOB_TIMEOUT_MS);
    worker.once('message', resolve);
    worker.on('error', (error: NodeJS.ErrnoException) => {
      reject(
        error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new ApiError('payload_too_large', `The job exceeded ${MAX_HEAP_MEGABYTES} MB of heap`)
          : error,
      );
    });
    worker.once('exit', (exitCode) => {
      clearTimeout(timer);
      reject(new Error(`The worker exited with code ${exitCode} before replying`));
    });
  });
}

/** Runs CPU-bound jobs off the event loop. Each has its own thread, so none holds memory when idle. */
export class WorkerRunner {
  private isStopped = false;
  private readonly limiter = new ConcurrencyLimiter(MAX_WORKER_COUNT);
  private readonly workers = new Set<Worker>();

  /**
   * Runs the function that entries/`entryName`.ts passes to `serveJob`. Input and output are cloned,
   * except the buffers in `transferList`, which are moved and become unusable in this thread.
   */
  runJob<Output>(
    entryName: string,
    input: unknown,
    transferList: ArrayBuffer[] = [],
  ): Promise<Output> {
    return this.limiter.runJob(async () => {
      if (this.isStopped) {
        throw new Error(`Job ${entryName} was queued when the server stopped`);
      }
      const worker = startWorker(entryName, input, transferList);
      this.workers.add(worker);
      try {
        const reply = await waitForReply<Output>(worker);
        if ('error' in reply) {
          throw new ApiError(reply.error.code, reply.error.message, reply.error.field);
        }
        return reply.output;
      } finally {
        await worker.terminate();
        this.workers.delete(worker);
      }
    });
  }

  async stopWorkers(): Promise<void> {
    this.isStopped = true;
    await Promise.all([...this.workers].map((worker) => worker.terminate()));
  }
}
