import type { FeatureCollection } from 'geojson';
import type { ReactNode } from 'react';

import type { ClientConfig } from '@domain/clientConfig';
import type { Coordinates } from '@domain/geo';

/**
 * A layer in the style specification that Mapbox and MapLibre share. Adapters set the font, and
 * provide `MARKER_IMAGES` to `icon-image`.
 */
export interface MapLayer {
  filter?: unknown[];
  id: string;
  layout?: Record<string, unknown>;
  minzoom?: number;
  paint?: Record<string, unknown>;
  type: 'circle' | 'fill' | 'line' | 'symbol';
}

export interface MapSource {
  /** Adapters redraw a source only when the identity of `data` changes. */
  data: FeatureCollection;
  id: string;
  /** Whether presses report this source's features, by their `properties.id`. */
  isPressable?: boolean;
  layers: MapLayer[];
}

export interface MapViewport {
  center: Coordinates;
  northEast: Coordinates;
  southWest: Coordinates;
  zoom: number;
}

export type MapCamera =
  { center: Coordinates; kind: 'center'; zoom?: number } | { kind: 'fit'; points: Coordinates[] };

/** Pixels from the map view's top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface MapPress {
  coordinates: Coordinates;
  /** Every pressable feature within a finger's width of the press, topmost first, each once. */
  hits: { featureId: string; sourceId: string }[];
  /** Reported by browsers only. */
  viewPoint?: ViewPoint;
}

/** The parts of the view under cards and buttons. Cameras and the map's credits stay clear of them. */
interface MapInsets {
  bottom: number;
  /** The covered height in the corner that holds the attribution. */
  bottomRight: number;
  right: number;
  top: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** The view moves whenever the identity of this object changes. */
  camera: MapCamera;
  colorScheme: 'dark' | 'light';
  config: ClientConfig;
  /** Shown instead of the map where none can be drawn: no Mapbox token on a phone, or no WebGL. */
  fallback: ReactNode;
  insets?: MapInsets;
  /** False for a mini-map, which ignores gestures. */
  isInteractive?: boolean;
  /** A long press, or a right click with a mouse. */
  onLongPress?: (coordinates: Coordinates, viewPoint?: ViewPoint) => void;
  onPress?: (press: MapPress) => void;
  onViewportChange?: (viewport: MapViewport) => void;
  /** Drawn in order, the last on top. */
  sources: MapSource[];
}
