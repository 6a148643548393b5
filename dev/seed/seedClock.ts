import { MINUTE_MS, type Clock } from '@domain/time';

/** The server's clock. Seeding sets it back, so that the public API writes a history. */
export class SeedClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() - this.offsetMs;
  }

  setMinutesAgo(minutes: number): void {
    this.offsetMs = Math.round(minutes * MINUTE_MS);
  }
}
