import type { PositionFix } from '@domain/fixes';
import type { Coordinates } from '@domain/geo';
import { isPositionStale } from '@domain/units';

interface TrackPoint extends Coordinates {
  timeMs: number;
}

export interface ReplayTrack {
  memberId: string;
  /** A segment ends where its last position became stale before the next one was recorded. */
  segments: TrackPoint[][];
}

/** `fixes` must be ordered by member and then by time. */
export function buildReplayTracks(fixes: readonly PositionFix[]): ReplayTrack[] {
  const tracks: ReplayTrack[] = [];
  let previousTimeMs = 0;
  for (const { lat, lng, member_id, recorded_at } of fixes) {
    const point = { lat, lng, timeMs: Date.parse(recorded_at) };
    const track = tracks.at(-1);
    if (track?.memberId !== member_id) {
      tracks.push({ memberId: member_id, segments: [[point]] });
    } else if (isPositionStale(previousTimeMs, point.timeMs)) {
      track.segments.push([point]);
    } else {
      track.segments.at(-1)?.push(point);
    }
    previousTimeMs = point.timeMs;
  }
  return tracks;
}

/** What had been recorded by `timeMs`. Nothing is interpolated. */
export function listSegmentsUntil({ segments }: ReplayTrack, timeMs: number): TrackPoint[][] {
  return segments
    .map((segment) => segment.filter((point) => point.timeMs <= timeMs))
    .filter((segment) => segment.length > 0);
}
