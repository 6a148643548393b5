import { findPointWarning } from '@domain/coordinateText/plausibility';
import type { Coordinates } from '@domain/geo';
import type { ImportIssue } from '@domain/layers';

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
  return rows.flatMap(({ row, ...point }): ImportIssue[] => {
    const warning = findPointWarning(point, [center]);
    if (warning?.swappedPoint) {
      return [{ cause: 'looks_swapped', row }];
    }
    return warning && home ? [{ cause: 'far_from_home', row }] : [];
  });
}
