import type { ApiClient } from '@/data/apiClient';
import type { WritePriority } from '@/data/writes/writeDefinition';

/** One request that a queue is ready to make. */
export interface Upload {
  /** Server time. The upload does not start before it. */
  dueAtMs: number;
  /** Identifies the upload, so that it never runs twice at once. */
  key: string;
  priority: WritePriority;
  /** Never rejects: the queue records the outcome. */
  runUpload: (api: ApiClient) => Promise<void>;
}
