import { SECOND_MS } from '@domain/time';
import { withRequestOptions } from '@/data/apiClient';
import { deviceStatusActions, type DeviceStatus } from '@/store/slices/deviceStatus';

import type { SessionContext } from '../sessionContext';
import { catchUpCache } from './catchUp';

const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Runs one catch-up at a time, and owns the connection status that screens show. */
export class Synchronizer {
  private abortController = new AbortController();
  private currentRun: Promise<unknown> = Promise.resolve();
  private isStopped = false;
  private nextRun: null | Promise<boolean> = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private successCallbacks: (() => void)[] = [];

  constructor(private readonly context: SessionContext) {
    this.setConnection('connecting');
    context.addCleanup(() => {
      this.isStopped = true;
      clearTimeout(this.retryTimer);
      this.abortRun();
    });
  }

  /** A run on a dead connection would otherwise hold up the next until it times out. */
  abortRun(): void {
    this.abortController.abort();
  }

  markOffline(): void {
    this.abortRun();
    this.setConnection('offline');
  }

  /** Resolves with the success of a run that starts after this call. Concurrent calls share that run. */
  requestSync(): Promise<boolean> {
    if (this.nextRun === null) {
      this.nextRun = this.currentRun.then(() => this.runSync());
      this.currentRun = this.nextRun;
    }
    return this.nextRun;
  }

  /** Calls `callback` once the cache holds everything that the server had at the time of this call. */
  runAfterSync(callback: () => void): void {
    this.successCallbacks.push(callback);
    void this.requestSync();
  }

  private async runSync(): Promise<boolean> {
    const { api, socket } = this.context;
    const callbacks = this.successCallbacks.splice(0);
    this.nextRun = null;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    // A run that began before the socket connected misses what changed in between.
    const wasConnected = socket.connected;
    clearTimeout(this.retryTimer);
    try {
      await catchUpCache({
        ...this.context,
        api: withRequestOptions(api, { signal }),
      });
    } catch {
      this.successCallbacks.unshift(...callbacks);
      if (!signal.aborted) {
        this.setConnection('offline');
      }
      // While the socket is down, its next connect starts the next run.
      if (socket.connected) {
        this.retryTimer = setTimeout(() => void this.requestSync(), RETRY_DELAY_MS);
      }
      return false;
    }
    if (wasConnected && socket.connected) {
      this.setConnection('online');
    }
    for (const callback of callbacks) {
      callback();
    }
    return true;
  }

  private setConnection(connection: DeviceStatus['connection']): void {
    if (!this.isStopped) {
      this.context.store.dispatch(deviceStatusActions.changed({ connection }));
    }
  }
}
