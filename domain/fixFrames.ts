import type { TimedCoordinates } from './fixes';

const MICRODEGREES_PER_DEGREE = 1e6;

export interface UnitPosition extends TimedCoordinates {
  unitNumber: number;
}

type FrameEntry = [
  unitNumber: number,
  latMicrodegrees: number,
  lngMicrodegrees: number,
  ageMs: number,
];

/** The payload of the `fix` event. Ages are relative to `sentAtMs` to keep the numbers short. */
export type FixFrame = [sentAtMs: number, entries: FrameEntry[]];

export function encodeFixFrame(positions: readonly UnitPosition[], sentAtMs: number): FixFrame {
  const entries = positions.map(({ lat, lng, recordedAtMs, unitNumber }): FrameEntry => [
    unitNumber,
    Math.round(lat * MICRODEGREES_PER_DEGREE),
    Math.round(lng * MICRODEGREES_PER_DEGREE),
    sentAtMs - recordedAtMs,
  ]);
  return [sentAtMs, entries];
}

export function decodeFixFrame([sentAtMs, entries]: FixFrame): UnitPosition[] {
  return entries.map(([unitNumber, latMicrodegrees, lngMicrodegrees, ageMs]) => ({
    lat: latMicrodegrees / MICRODEGREES_PER_DEGREE,
    lng: lngMicrodegrees / MICRODEGREES_PER_DEGREE,
    recordedAtMs: sentAtMs - ageMs,
    unitNumber,
  }));
}
