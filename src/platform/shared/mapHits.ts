import type { Feature } from 'geojson';

import type { MapPress, MapSource } from '../map';

/** Half of the 48-point touch target. */
export const HIT_RADIUS = 24;

/** Returns the pressable sources, topmost first. */
export function getPressableSources(sources: readonly MapSource[]): MapSource[] {
  const pressableSources = sources.filter(
    ({ isPressable, layers }) => isPressable === true && layers.length > 0,
  );
  pressableSources.reverse();
  return pressableSources;
}

/** A renderer returns a feature once for each layer and tile that draws it. */
export function toHits(
  sourceId: string,
  features: readonly Pick<Feature, 'properties'>[],
): MapPress['hits'] {
  const featureIds = features
    .map(({ properties }): unknown => properties?.id)
    .filter((id) => typeof id === 'string');
  return [...new Set(featureIds)].map((featureId) => ({ featureId, sourceId }));
}
