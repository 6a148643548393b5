import type { ApiClient } from '@/data/apiClient';
import type { WritePriority } from '@/data/writes/writeDefinition';

export interface UploadAttempt {
  api: ApiClient;
  /** Set when an SOS or the sharing switch aborts the request. That is not a failure, so no backoff follows. */
  isPreempted: boolean;
}

/** One request that a queue is ready to make. */
export interface Upload {
  /** Server time. The upload does not start before it. */
  dueAtMs: number;
  /** Identifies the upload, so that it never runs twice at once. */
  key: string;
  priority: WritePriority;
  /** Never rejects: the queue records the outcome. */
  runUpload: (attempt: UploadAttempt) => Promise<void>;
}
