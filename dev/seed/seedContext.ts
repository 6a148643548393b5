import type { ApiClient } from '@/data/apiClient';

import type { DemoAccount } from './accounts';
import type { SeedClock } from './seedClock';

export interface SeedSession {
  api: ApiClient;
  memberId: string;
}

export interface SeedContext {
  clock: SeedClock;
  getSession: (account: DemoAccount) => SeedSession;
}

/** Something that happened before the demo started. The events of all topics run oldest first. */
export interface SeedEvent {
  minutesAgo: number;
  run: (context: SeedContext) => Promise<unknown>;
}
