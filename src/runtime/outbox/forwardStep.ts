import { SECOND_MS } from '@domain/time';
import { watchSelector } from '@/store/watchSelector';

import type { SessionContext } from '../sessionContext';

/** A smaller correction of the clock offset may be drift or latency. */
const MIN_STEP_MS = 30 * SECOND_MS;

/** A sync found that the device's clock had been set forward at some time between two stamps. */
export interface ForwardStep {
  earliestAtMs: number;
  latestAtMs: number;
  sizeMs: number;
}

/** Calls `listener` before the sync that measured the step lets any fix go out. */
export function watchForwardSteps(
  { addCleanup, clock, store }: SessionContext,
  listener: (step: ForwardStep) => void,
): void {
  let previousOffsetMs = store.getState().session.clockOffsetMs;
  const handleOffset = (offsetMs: number): void => {
    const sizeMs = previousOffsetMs - offsetMs;
    const { lastSyncAt } = store.getState().cache.replica;
    previousOffsetMs = offsetMs;
    if (sizeMs >= MIN_STEP_MS && lastSyncAt !== null) {
      listener({ earliestAtMs: Date.parse(lastSyncAt), latestAtMs: clock.now() + sizeMs, sizeMs });
    }
  };
  addCleanup(watchSelector(store, (state) => state.session.clockOffsetMs, handleOffset));
}

/**
 * Returns the time from which `stampsMs` were made after `step`. The step left a gap of at least its
 * size between two stamps. A period without readings does too, so only the last such gap is certain.
 */
export function findStepEndMs(
  { earliestAtMs, latestAtMs, sizeMs }: ForwardStep,
  stampsMs: readonly number[],
): number {
  const newestFirstMs = stampsMs.filter((stampMs) => stampMs > earliestAtMs).sort((a, b) => b - a);
  let gapEndMs = latestAtMs;
  for (const gapStartMs of [...newestFirstMs, earliestAtMs]) {
    if (gapEndMs - gapStartMs >= sizeMs) {
      return gapEndMs;
    }
    gapEndMs = gapStartMs;
  }
  return latestAtMs;
}
