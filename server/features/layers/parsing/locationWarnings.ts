import { getDistanceMeters, type Coordinates } from '@domain/geo';
import type { ImportIssue } from '@domain/layers';

const FAR_DISTANCE_METERS = 200_000;

export interface LocatedRow extends Coordinates {
  row: number;
}

function getMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Without `home`, a row can still look swapped relative to the rest of the file. */
export function listLocationWarnings(rows: LocatedRow[], home: Coordinates | null): ImportIssue[] {
  const center = home ?? {
    lat: getMedian(rows.map(({ lat }) => lat)),
    lng: getMedian(rows.map(({ lng }) => lng)),
  };
  return rows.flatMap(({ lat, lng, row }): ImportIssue[] => {
    if (getDistanceMeters(center, { lat, lng }) <= FAR_DISTANCE_METERS) {
      return [];
    }
    if (getDistanceMeters(center, { lat: lng, lng: lat }) <= FAR_DISTANCE_METERS) {
      return [{ cause: 'looks_swapped', row }];
    }
    return home ? [{ cause: 'far_from_home', row }] : [];
  });
}
