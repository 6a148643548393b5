import type { MapViewProps } from '../map';

export type MapStyleOptions = Pick<MapViewProps, 'colorScheme' | 'config'>;

interface PlainStyle {
  layers: [{ id: string; paint: { 'background-color': string }; type: 'background' }];
  sources: Record<string, never>;
  version: 8;
}

export const MAP_BACKGROUND_COLORS = { dark: '#111726', light: '#E9ECF4' };

const MAPBOX_STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/streets-v12',
};

/** A style that needs no network, so that units and shapes can always be drawn. */
export function createPlainStyle(colorScheme: MapViewProps['colorScheme']): PlainStyle {
  const paint = { 'background-color': MAP_BACKGROUND_COLORS[colorScheme] };
  return { layers: [{ id: 'background', paint, type: 'background' }], sources: {}, version: 8 };
}

export function getStyleUrl({ colorScheme, config }: MapStyleOptions): string {
  return config.map_style_url ?? MAPBOX_STYLE_URLS[colorScheme];
}
