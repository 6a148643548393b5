import type { Clock } from '@domain/time';
import type { AppStore } from '@/store/createStore';

export function createServerClock(deviceClock: Clock, store: AppStore): Clock {
  return { now: () => deviceClock.now() + store.getState().session.clockOffsetMs };
}

/**
 * The server read its clock at some moment between sending and receiving, which bounds the offset.
 * Moving only as far as those bounds demand keeps a slow reply from disturbing a good estimate.
 */
export function refineClockOffset(
  offsetMs: number,
  {
    receivedAtMs,
    sentAtMs,
    serverTimeMs,
  }: { receivedAtMs: number; sentAtMs: number; serverTimeMs: number },
): number {
  return Math.min(Math.max(offsetMs, serverTimeMs - receivedAtMs), serverTimeMs - sentAtMs);
}
