import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { FONT_FAMILY } from '@/assets/theme/typography';
import { createOpenStreetMapLink, type BaseMapOptions } from '@/platform/browser/map/baseMap';
import { createPlainStyle, MAP_BACKGROUND_COLORS } from '@/platform/shared/mapStyle';

type ColorScheme = BaseMapOptions['colorScheme'];

const SOURCE_ID = 'streets';

const COLORS = {
  dark: { label: '#8490AC', major: '#44547D', minor: '#28314F', service: '#212943' },
  light: { label: '#5B677B', major: '#B4C0DE', minor: '#FFFFFF', service: '#F8F9FD' },
};

/** From the bottom layer to the top one. `width` is in pixels at zoom 15. */
const ROAD_CLASSES = [
  { minzoom: 13, name: 'service', width: 1.5 },
  { minzoom: 11, name: 'minor', width: 2.6 },
  { minzoom: 0, name: 'major', width: 4.6 },
] as const;

const MAJOR_HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'].flatMap(
  (highway) => [highway, `${highway}_link`],
);

const ROAD_CLASS_EXPRESSION: ExpressionSpecification = [
  'case',
  ['in', ['get', 'highway'], ['literal', MAJOR_HIGHWAYS]],
  'major',
  ['==', ['get', 'highway'], 'service'],
  'service',
  'minor',
];

export function createStreetStyle(
  streetsUrl: string,
  { colorScheme, t }: BaseMapOptions,
): StyleSpecification {
  const plainStyle = createPlainStyle(colorScheme);
  return {
    ...plainStyle,
    layers: [...plainStyle.layers, ...createRoadLayers(colorScheme), createNameLayer(colorScheme)],
    sources: {
      [SOURCE_ID]: {
        attribution: createOpenStreetMapLink(t),
        // The default of 128 would more than double the geometry of each tile.
        buffer: 16,
        data: streetsUrl,
        maxzoom: 15,
        type: 'geojson',
      },
    },
  };
}

function createNameLayer(colorScheme: ColorScheme): LayerSpecification {
  return {
    filter: ['all', ['has', 'name'], ['!=', ROAD_CLASS_EXPRESSION, 'service']],
    id: 'street-names',
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': [FONT_FAMILY.medium],
      'text-padding': 12,
      'text-size': 11,
    },
    minzoom: 13.3,
    paint: {
      'text-color': COLORS[colorScheme].label,
      'text-halo-color': MAP_BACKGROUND_COLORS[colorScheme],
      'text-halo-width': 1.2,
    },
    source: SOURCE_ID,
    type: 'symbol',
  };
}

function createRoadLayers(colorScheme: ColorScheme): LayerSpecification[] {
  return ROAD_CLASSES.map(({ minzoom, name, width }) => ({
    filter: ['==', ROAD_CLASS_EXPRESSION, name],
    id: `${name}-roads`,
    layout: { 'line-cap': 'round' },
    minzoom,
    paint: {
      'line-color': COLORS[colorScheme][name],
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        10,
        width / 4,
        15,
        width,
        19,
        width * 6,
      ],
    },
    source: SOURCE_ID,
    type: 'line',
  }));
}
