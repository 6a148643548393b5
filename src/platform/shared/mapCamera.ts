import type { Coordinates } from '@domain/geo';

import type { MapViewport, MapViewProps } from '../map';

export interface ViewSize {
  height: number;
  width: number;
}

type Bounds = Pick<MapViewport, 'northEast' | 'southWest'>;
type Padding = Record<'bottom' | 'left' | 'right' | 'top', number>;

export const CAMERA_ANIMATION_MS = 400;
/** Applies until a camera or a gesture sets the zoom. */
export const DEFAULT_ZOOM = 14;

/** Room for a symbol and its label at the edge of the view. */
const EDGE_MARGIN = 44;
/** Neither renderer can fit bounds when the padding fills the view. */
const MAX_PADDING_RATIO = 0.8;
/** About 330 m of latitude, so that a single point is shown with its surrounding streets. */
const MIN_SPAN_DEGREES = 0.003;
const MAX_MERCATOR_LATITUDE = 85;

export function getCameraPadding(size: ViewSize, insets: MapViewProps['insets']): Padding {
  const top = (insets?.top ?? 0) + EDGE_MARGIN;
  const bottom = (insets?.bottom ?? 0) + EDGE_MARGIN;
  const verticalScale = Math.min(1, (size.height * MAX_PADDING_RATIO) / (top + bottom));
  const right = (insets?.right ?? 0) + EDGE_MARGIN;
  const horizontalScale = Math.min(1, (size.width * MAX_PADDING_RATIO) / (EDGE_MARGIN + right));
  return {
    bottom: bottom * verticalScale,
    left: EDGE_MARGIN * horizontalScale,
    right: right * horizontalScale,
    top: top * verticalScale,
  };
}

/** Returns null when `points` is empty. */
export function getFitBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) {
    return null;
  }
  const [south, north] = getRange(points.map(({ lat }) => clampLatitude(lat)));
  const [west, east] = getRange(points.map(({ lng }) => lng));
  return { northEast: { lat: north, lng: east }, southWest: { lat: south, lng: west } };
}

function clampLatitude(latitude: number): number {
  return Math.min(MAX_MERCATOR_LATITUDE, Math.max(-MAX_MERCATOR_LATITUDE, latitude));
}

function getRange(degrees: number[]): [min: number, max: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const extension = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - extension, max + extension];
}
