import type { ComponentType } from 'react';

import { createMapView } from '@/platform/browser/map/createMapView';
import type { MapViewProps } from '@/platform/map';

import { createStreetStyle } from './streetStyle';

/** A map that needs no token. `streetsUrl` serves the result of `loadStreets` as JSON. */
export function createStreetMapView(streetsUrl: string): ComponentType<MapViewProps> {
  return createMapView((options) => ({ style: createStreetStyle(streetsUrl, options) }));
}
