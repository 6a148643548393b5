import { SECOND_MS } from '@domain/time';
import { sessionActions } from '@/store/slices/session';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';
import type { Synchronizer } from './synchronizer';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;
const MAX_CHECK_GAP_MS = 30 * SECOND_MS;

/** Keeps the clock offset right when the device's clock is set while the app runs. */
export class ClockMonitor {
  private checkedAtMs = 0;

  constructor(
    private readonly context: SessionContext,
    private readonly synchronizer: Synchronizer,
  ) {
    const { addCleanup, platform, store } = context;
    const checkClock = (): void => {
      this.checkClock();
    };
    // A newly measured offset already accounts for every earlier step.
    addCleanup(
      watchSelector(
        store,
        (state) => state.session.clockOffsetMs,
        () => {
          this.checkedAtMs = platform.clock.now();
        },
      ),
    );
    addCleanup(platform.lifecycle.watchForeground(checkClock));
    repeatDuringSession(context, CHECK_INTERVAL_MS, checkClock);
    this.checkAgainstLastSync();
  }

  /**
   * A backward step is cancelled at once, also offline. A forward step looks the same as sleep,
   * because `performance.now()` stops then too (CLOCK_MONOTONIC on Android, mach_absolute_time on
   * iOS). So only a sync can measure it.
   */
  checkClock(): void {
    const { platform, store } = this.context;
    const elapsedMs = platform.clock.now() - this.checkedAtMs;
    this.checkedAtMs += elapsedMs;
    if (elapsedMs < 0) {
      const offsetMs = store.getState().session.clockOffsetMs - elapsedMs;
      store.dispatch(sessionActions.clockOffsetMeasured(offsetMs));
    }
    if (elapsedMs < 0 || elapsedMs > MAX_CHECK_GAP_MS) {
      void this.synchronizer.requestSync();
    }
  }

  /**
   * Detects a clock that was set back while the app was not running. A withdrawal of consent
   * stamped with it would make the server delete fixes that were recorded with consent.
   */
  private checkAgainstLastSync(): void {
    const { cache, session } = this.context.store.getState();
    if (cache.replica.lastSyncAt !== null) {
      const lastSyncDeviceTimeMs = Date.parse(cache.replica.lastSyncAt) - session.clockOffsetMs;
      this.checkedAtMs = Math.max(this.checkedAtMs, lastSyncDeviceTimeMs);
      this.checkClock();
    }
  }
}
