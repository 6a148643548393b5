import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import { fromGeoJsonPosition, type Coordinates } from '@domain/geo';

import type { MapPress, MapSource, MapViewProps } from '../../map';
import { getPressableSources, HIT_RADIUS, toHits } from '../../shared/mapHits';
import { toOverlayId } from './overlay';
import { watchPresses, type PressEvent } from './watchPresses';

export function useMapPresses(map: MapLibreMap | null, props: MapViewProps): void {
  const { isInteractive = true, onLongPress, onPress, sources } = props;

  const handlePress = useEffectEvent((event: PressEvent) => {
    onPress?.({
      coordinates: getCoordinates(event),
      hits: findHits(event, sources),
      viewPoint: event.point,
    });
  });
  const handleLongPress = useEffectEvent((event: PressEvent) => {
    onLongPress?.(getCoordinates(event), event.point);
  });

  useEffect(() => {
    if (map === null || !isInteractive) {
      return;
    }
    return watchPresses(map, { onLongPress: handleLongPress, onPress: handlePress });
  }, [isInteractive, map]);
}

function findHits({ point, target: map }: PressEvent, sources: MapSource[]): MapPress['hits'] {
  return getPressableSources(sources).flatMap((source) => {
    const features = map.queryRenderedFeatures(
      [
        [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
        [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
      ],
      { layers: source.layers.map(({ id }) => toOverlayId(id)) },
    );
    return toHits(source.id, features);
  });
}

function getCoordinates({ lngLat }: PressEvent): Coordinates {
  return fromGeoJsonPosition(lngLat.wrap().toArray());
}
