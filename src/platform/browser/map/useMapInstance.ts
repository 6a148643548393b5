import { GPUInitializationError, MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useCallback, useInsertionEffect, useRef, useState, type RefCallback } from 'react';

import { DEFAULT_ZOOM } from '../../shared/mapCamera';
import { loadMarkerImage } from './loadMarkerImage';

interface MapInstance {
  containerRef: RefCallback<HTMLDivElement>;
  /** True when the browser has no WebGL. */
  isUnsupported: boolean;
  /** Null until the map accepts style changes. */
  map: MapLibreMap | null;
}

/** How far a gloved finger may slip before a press becomes a drag. */
const PRESS_TOLERANCE_PX = 8;

setWorkerUrl(workerUrl);

/** Creates one map for the component's lifetime. `isInteractive` is read once. */
export function useMapInstance(isInteractive: boolean): MapInstance {
  const createdMapRef = useRef<MapLibreMap>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isUnsupported, setIsUnsupported] = useState(false);

  const containerRef = useCallback(
    (container: HTMLDivElement | null) => {
      if (container === null || createdMapRef.current !== null) {
        return;
      }
      try {
        const createdMap = createMap(container, isInteractive);
        createdMapRef.current = createdMap;
        createdMap.once('style.load', () => {
          setMap(createdMap);
        });
      } catch (error) {
        if (!(error instanceof GPUInitializationError)) {
          throw error;
        }
        setIsUnsupported(true);
      }
    },
    [isInteractive],
  );

  // A hidden <Activity> cleans up every other kind of effect, which would discard the tiles and
  // the viewport at each change of tab. An insertion effect is cleaned up only on unmount.
  useInsertionEffect(
    () => () => {
      createdMapRef.current?.remove();
    },
    [],
  );

  return { containerRef, isUnsupported, map };
}

function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap {
  const map = new MapLibreMap({
    attributionControl: { compact: false },
    clickTolerance: PRESS_TOLERANCE_PX,
    container,
    dragRotate: false,
    // A fade would redraw the map for 300 ms after each position update.
    fadeDuration: 0,
    interactive: isInteractive,
    maxPitch: 0,
    maxZoom: 19,
    style: { layers: [], sources: {}, version: 8 },
    // MapLibre would resize a hidden map to 400 by 300; useMapCamera resizes it instead.
    trackResize: false,
    zoom: DEFAULT_ZOOM,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver((imageId) => loadMarkerImage(map, imageId));
  return map;
}
