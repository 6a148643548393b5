import type { LngLat, MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinates } from '@domain/geo';

import type { MapCamera, MapViewport, MapViewProps } from '../../map';
import {
  CAMERA_ANIMATION_MS,
  getCameraPadding,
  getFitBounds,
  type ViewSize,
} from '../../shared/mapCamera';

/** Follows the container's size and the `camera` prop. A hidden map moves once it is shown. */
export function useMapCamera(map: MapLibreMap | null, props: MapViewProps): void {
  const { camera, isInteractive = true, onViewportChange } = props;
  const appliedCameraRef = useRef<MapCamera>(null);

  const updateView = useEffectEvent((animationMs: number) => {
    if (map === null) {
      return;
    }
    const size = getElementSize(map.getContainer());
    if (size.width === 0 || size.height === 0) {
      return;
    }
    const canvasSize = getElementSize(map.getCanvas());
    const isResized = canvasSize.width !== size.width || canvasSize.height !== size.height;
    if (isResized) {
      map.resize();
    }
    // A mini-map cannot be panned, so it is framed again at each size.
    if (appliedCameraRef.current !== camera || (isResized && !isInteractive)) {
      moveCamera(map, props, appliedCameraRef.current === null ? 0 : animationMs);
      appliedCameraRef.current = camera;
    }
  });
  const reportViewport = useEffectEvent((viewport: MapViewport) => {
    onViewportChange?.(viewport);
  });

  useEffect(() => {
    if (map === null) {
      return;
    }
    const subscription = map.on('moveend', () => {
      // A resize or an interrupted move also fires this event, just before the next move starts.
      queueMicrotask(() => {
        if (!map.isMoving()) {
          reportViewport(getViewport(map));
        }
      });
    });
    const resizeObserver = new ResizeObserver(() => {
      updateView(0);
    });
    resizeObserver.observe(map.getContainer());
    return () => {
      subscription.unsubscribe();
      resizeObserver.disconnect();
    };
  }, [map]);

  useEffect(() => {
    updateView(CAMERA_ANIMATION_MS);
  }, [camera, map]);
}

function getElementSize(element: HTMLElement): ViewSize {
  return { height: element.clientHeight, width: element.clientWidth };
}

function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: toCoordinates(map.getCenter().wrap()),
    northEast: toCoordinates(bounds.getNorthEast()),
    southWest: toCoordinates(bounds.getSouthWest()),
    zoom: map.getZoom(),
  };
}

function moveCamera(map: MapLibreMap, { camera, insets }: MapViewProps, duration: number): void {
  const padding = getCameraPadding(getElementSize(map.getContainer()), insets);
  if (camera.kind === 'center') {
    map.easeTo({
      center: camera.center,
      duration,
      offset: [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2],
      zoom: camera.zoom ?? map.getZoom(),
    });
    return;
  }
  const bounds = getFitBounds(camera.points);
  if (bounds !== null) {
    map.fitBounds([bounds.southWest, bounds.northEast], { duration, linear: true, padding });
  }
}

function toCoordinates({ lat, lng }: LngLat): Coordinates {
  return { lat, lng };
}
