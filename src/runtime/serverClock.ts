import type { Clock } from '@domain/time';
import type { AppStore } from '@/store/createStore';

export function createServerClock(deviceClock: Clock, store: AppStore): Clock {
  return { now: () => deviceClock.now() + store.getState().session.clockOffsetMs };
}

/**
 * Returns what to add to the clock offset. The server read its clock between `sentAtMs` and
 * `receivedAtMs`, which are estimates of its time. Moving only as far as those bounds demand keeps a
 * slow reply from disturbing a good estimate. If the bounds cross, the one at receipt wins.
 */
export function getClockCorrectionMs({
  receivedAtMs,
  sentAtMs,
  serverTimeMs,
}: {
  receivedAtMs: number;
  sentAtMs: number;
  serverTimeMs: number;
}): number {
  return Math.max(Math.min(0, serverTimeMs - sentAtMs), serverTimeMs - receivedAtMs);
}
