import type { Engagement } from '@domain/engagements';
import type { Timestamp } from '@domain/fields';

import { groupByMember } from './groupByMember';
import { createLocalization } from './localization';
import type { ExportData, TrackPoint } from './types';

export interface Track {
  memberId: string;
  name: string;
  segments: TrackPoint[][];
}

function isEngagedAt({ accepted_at, ended_at }: Engagement, time: Timestamp): boolean {
  return accepted_at !== null && accepted_at <= time && (ended_at === null || ended_at > time);
}

/** The times at which one member's last accepted engagement ended. */
function listDepartureTimes(engagements: readonly Engagement[]): Timestamp[] {
  return engagements
    .flatMap(({ ended_at }) => ended_at ?? [])
    .filter((time) => !engagements.some((engagement) => isEngagedAt(engagement, time)));
}

/** `points` are in time order. No segment spans one of `stopTimes`. */
function splitPoints(
  points: readonly TrackPoint[],
  stopTimes: readonly Timestamp[],
): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let remainingStopTimes = [...stopTimes].sort();
  for (const point of points) {
    const [nextStopTime] = remainingStopTimes;
    if (segments.length === 0 || (nextStopTime !== undefined && nextStopTime < point.recorded_at)) {
      segments.push([]);
      remainingStopTimes = remainingStopTimes.filter((time) => time >= point.recorded_at);
    }
    segments.at(-1)?.push(point);
  }
  return segments;
}

/** One track per member, sorted by name, and split wherever the member paused sharing or left. */
export function buildTracks(data: ExportData): Track[] {
  const { compareNames, getMemberName } = createLocalization(data);
  const engagementsByMember = groupByMember(data.engagements);
  const pausesByMember = groupByMember(data.pauses);
  return Array.from(groupByMember(data.points), ([memberId, points]) => {
    const pauseTimes = (pausesByMember.get(memberId) ?? []).map(({ started_at }) => started_at);
    const departureTimes = listDepartureTimes(engagementsByMember.get(memberId) ?? []);
    const segments = splitPoints(points, [...pauseTimes, ...departureTimes]);
    return { memberId, name: getMemberName(memberId), segments };
  }).sort((a, b) => compareNames(a.name, b.name));
}
