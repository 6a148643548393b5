import type { Clock } from '@domain/time';
import type { AppStore } from '@/store/createStore';

export function createServerClock(deviceClock: Clock, store: AppStore): Clock {
  return { now: () => deviceClock.now() + store.getState().session.clockOffsetMs };
}

/**
 * The server read its clock at some moment between sending and receiving, which bounds the offset.
 * Moving only as far as those bounds demand keeps a slow reply from disturbing a good estimate.
 * If the device's clock was set back in between, the bounds cross and the one at receipt wins.
 */
export function refineClockOffset(
  offsetMs: number,
  {
    receivedAtMs,
    sentAtMs,
    serverTimeMs,
  }: { receivedAtMs: number; sentAtMs: number; serverTimeMs: number },
): number {
  return Math.max(Math.min(offsetMs, serverTimeMs - sentAtMs), serverTimeMs - receivedAtMs);
}
