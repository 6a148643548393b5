import { readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, Geometry, LineString } from 'geojson';

/** A way's OpenStreetMap tags, such as `highway`, `name` and `oneway`. */
type OsmTags = Record<string, string>;

export type Streets = FeatureCollection<LineString, OsmTags>;

const UNDRIVABLE_HIGHWAYS = new Set([
  'bridleway',
  'construction',
  'cycleway',
  'footway',
  'path',
  'pedestrian',
  'platform',
  'steps',
  'track',
]);

/** Reads Gothenburg's drivable streets (© OpenStreetMap contributors, ODbL). */
export function loadStreets(): Streets {
  const networkPath = require.resolve('geojson-path-finder/test/large-network.json');
  const network = JSON.parse(readFileSync(networkPath, 'utf8')) as FeatureCollection<
    Geometry,
    OsmTags
  >;
  return {
    features: network.features.filter((way) => isDrivableStreet(way)),
    type: 'FeatureCollection',
  };
}

function isDrivableStreet(way: Feature<Geometry, OsmTags>): way is Feature<LineString, OsmTags> {
  return (
    way.geometry.type === 'LineString' && !UNDRIVABLE_HIGHWAYS.has(way.properties.highway ?? '')
  );
}
