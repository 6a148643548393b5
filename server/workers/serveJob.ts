import { parentPort, workerData } from 'node:worker_threads';

import type { ErrorBody } from '@domain/errors';
import { ApiError } from '@server/core/apiError';

export type WorkerReply<Output> = { output: Output } | ErrorBody;

type JobFunction = (input: never) => unknown;

async function createReply(runJob: JobFunction): Promise<WorkerReply<unknown>> {
  try {
    return { output: await runJob(workerData as never) };
  } catch (error) {
    // An error loses its class between threads.
    if (error instanceof ApiError) {
      return { error: { code: error.code, field: error.field, message: error.message } };
    }
    throw error;
  }
}

/** Each file in entries/ calls this once, with the function that `WorkerRunner.runJob` runs. */
export function serveJob(runJob: JobFunction): void {
  // A rejection reaches the main thread as the worker's `error` event.
  void createReply(runJob).then((reply) => parentPort?.postMessage(reply));
}
