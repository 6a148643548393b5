import type { Timestamp } from './fields';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** Limits a client-supplied time to the interval in which the action can have happened. */
export function clampTimestamp(
  value: Timestamp,
  earliest: Timestamp,
  latest: Timestamp,
): Timestamp {
  const notBeforeEarliest = value < earliest ? earliest : value;
  return notBeforeEarliest > latest ? latest : notBeforeEarliest;
}

/** Returns `nowMs`, or 1 ms after `previous` if the clock has not passed it. */
export function createLaterTimestamp(previous: Timestamp, nowMs: number): Timestamp {
  return toTimestamp(Math.max(nowMs, Date.parse(previous) + 1));
}
