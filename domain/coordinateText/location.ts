import { fromLatLngPair, type Coordinates } from '../geo';
import type { MapFeature } from '../mapFeatures';
import { foldForSearch, matchesSearch } from '../text';
import { parseCoordinates } from './index';
import type { CoordinateError } from './result';

interface MarkerMatch {
  coordinates: Coordinates;
  id: string;
  label: string;
}

interface ResolvedLocation {
  coordinates: Coordinates | null;
  error: 'ambiguous_marker' | 'incomplete_marker' | CoordinateError | null;
  /** The markers to choose from, while the text names no single one. */
  matches: MarkerMatch[];
}

type Marker = Pick<MapFeature, 'coords' | 'id' | 'label'>;

function normalizeName(name: string): string {
  return foldForSearch(name).replaceAll(/\s+/g, ' ').trim();
}

function findMarkers(markers: readonly Marker[], name: string): MarkerMatch[] {
  return markers.flatMap(({ coords: [position], id, label }) =>
    position && matchesSearch(label, name)
      ? [{ coordinates: fromLatLngPair(position), id, label }]
      : [],
  );
}

/** Resolves coordinates, or the whole name of exactly one marker. */
export function resolveLocation(text: string, markers: readonly Marker[]): ResolvedLocation {
  const parsed = parseCoordinates(text);
  const name = normalizeName(text);
  const matches = parsed.error === null || name === '' ? [] : findMarkers(markers, name);
  if (matches.length === 0) {
    return { ...parsed, matches };
  }
  const exactMatches = matches.filter(({ label }) => normalizeName(label) === name);
  if (exactMatches.length > 1) {
    return { coordinates: null, error: 'ambiguous_marker', matches: exactMatches };
  }
  return exactMatches[0]
    ? { coordinates: exactMatches[0].coordinates, error: null, matches: [] }
    : { coordinates: null, error: 'incomplete_marker', matches };
}
