import type { Clock } from '@domain/time';
import type { ApiClient } from '@/data/apiClient';
import type { Platform } from '@/platform/types';
import type { AppSocket } from '@/sockets/createSocket';
import type { AppStore } from '@/store/createStore';

/** What the parts of one signed-in session share. */
export interface SessionContext {
  /** Registers a function that runs when the session stops. */
  addCleanup: (cleanUp: () => void) => void;
  /** Once the session has stopped, its requests reject, so a late reply cannot reach the store. */
  api: ApiClient;
  /** The server's time. */
  clock: Clock;
  memberId: string;
  platform: Platform;
  serverUrl: string;
  socket: AppSocket;
  store: AppStore;
}

/** A `setInterval` that ends with the session. */
export function repeatDuringSession(
  { addCleanup }: SessionContext,
  intervalMs: number,
  callback: () => void,
): void {
  const timer = setInterval(callback, intervalMs);
  addCleanup(() => {
    clearInterval(timer);
  });
}
