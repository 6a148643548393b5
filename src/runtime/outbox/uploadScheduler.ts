import { withRequestOptions } from '@/data/apiClient';
import { WRITE_PRIORITIES, type WritePriority } from '@/data/writes/writeDefinition';

import type { SessionContext } from '../sessionContext';
import type { Upload, UploadAttempt } from './upload';

const MAX_CONCURRENT_UPLOADS: Record<WritePriority, number> = {
  bulk: 1,
  normal: 2,
  position: 1,
  sos: 3,
  urgent: 3,
};

interface RunningUpload {
  abortController: AbortController;
  attempt: UploadAttempt;
  finished: Promise<void>;
  upload: Upload;
}

function getRank({ priority }: Upload): number {
  return WRITE_PRIORITIES.indexOf(priority);
}

/** Starts uploads in priority order. One waits for more urgent ones, never for less urgent ones. */
export class UploadScheduler {
  private isStopped = false;
  private readonly running = new Map<string, RunningUpload>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly listUploads: () => Upload[],
  ) {
    context.addCleanup(() => {
      this.isStopped = true;
      clearTimeout(this.timer);
      this.abortUploads();
    });
  }

  /** An aborted upload fails like a lost connection, and its queue retries it. */
  abortUploads(): void {
    for (const { abortController } of this.running.values()) {
      abortController.abort();
    }
  }

  /** Aborts running uploads, except those of `exemptPriority`. They start again without backoff. */
  preemptUploads(exemptPriority?: WritePriority): void {
    for (const { abortController, attempt, upload } of this.running.values()) {
      if (upload.priority !== exemptPriority) {
        attempt.isPreempted = true;
        abortController.abort();
      }
    }
  }

  startDueUploads(): void {
    if (this.isStopped) {
      return;
    }
    const nowMs = this.context.clock.now();
    const uploads = this.listUploads().sort((a, b) => getRank(a) - getRank(b));
    for (const upload of uploads) {
      if (upload.dueAtMs <= nowMs && this.canStartUpload(upload)) {
        void this.runUpload(upload);
      }
    }

    clearTimeout(this.timer);
    const futureTimesMs = uploads
      .map(({ dueAtMs }) => dueAtMs)
      .filter((dueAtMs) => dueAtMs > nowMs);
    if (futureTimesMs.length > 0) {
      this.timer = setTimeout(
        () => {
          this.startDueUploads();
        },
        Math.min(...futureTimesMs) - nowMs,
      );
    }
  }

  async waitForUrgentUploads(): Promise<void> {
    const entry = [...this.running.values()].find(
      ({ upload }) => upload.priority === 'sos' || upload.priority === 'urgent',
    );
    if (entry) {
      await entry.finished;
      // Its end may have started the next one.
      await this.waitForUrgentUploads();
    }
  }

  private canStartUpload(upload: Upload): boolean {
    const runningRanks = [...this.running.values()].map((entry) => getRank(entry.upload));
    return (
      !this.running.has(upload.key) &&
      runningRanks.every((rank) => rank >= getRank(upload)) &&
      runningRanks.filter((rank) => rank === getRank(upload)).length <
        MAX_CONCURRENT_UPLOADS[upload.priority]
    );
  }

  private async runUpload(upload: Upload): Promise<void> {
    if (upload.priority === 'sos') {
      this.preemptUploads('sos');
    }
    const abortController = new AbortController();
    const api = withRequestOptions(this.context.api, { signal: abortController.signal });
    const attempt = { api, isPreempted: false };
    const finished = upload.runUpload(attempt);
    this.running.set(upload.key, { abortController, attempt, finished, upload });
    await finished;
    this.running.delete(upload.key);
    this.startDueUploads();
  }
}
