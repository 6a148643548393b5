import type { MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useRef } from 'react';

import type { MapSource } from '../../map';
import type { BaseMap } from './baseMap';
import { addOverlay, toOverlayId } from './overlay';
import { replacePendingData, updateSource } from './sourceUpdates';
import { useRemoteStyle } from './useRemoteStyle';

/** Draws `sources` over `baseMap`, updating only what changed. */
export function useMapStyle(map: MapLibreMap | null, baseMap: BaseMap, sources: MapSource[]): void {
  const baseStyle = useRemoteStyle(baseMap.styleUrl) ?? baseMap.style;
  const drawnRef = useRef<{ baseStyle: StyleSpecification; sources: MapSource[] }>(null);

  useEffect(() => {
    if (map === null) {
      return;
    }
    const drawn = drawnRef.current;
    drawnRef.current = { baseStyle, sources };
    const isDataUpdate =
      drawn?.baseStyle === baseStyle &&
      serializeLayers(drawn.sources) === serializeLayers(sources) &&
      // Sources are absent while MapLibre rebuilds a style that it could not diff.
      sources.every(({ id }) => map.getSource(toOverlayId(id)) !== undefined);
    if (!isDataUpdate) {
      for (const { data, id } of sources) {
        replacePendingData(map, toOverlayId(id), data);
      }
      map.setStyle(addOverlay(baseStyle, sources));
      return;
    }
    for (const [index, { data, id }] of sources.entries()) {
      if (data !== drawn.sources[index]?.data) {
        void updateSource(map, toOverlayId(id), data);
      }
    }
  }, [baseStyle, map, sources]);
}

function serializeLayers(sources: readonly MapSource[]): string {
  return JSON.stringify(sources.map(({ id, layers }) => ({ id, layers })));
}
