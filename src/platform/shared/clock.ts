import type { Clock } from '@domain/time';

export const deviceClock: Clock = { now: () => Date.now() };
