import { useEffect, useLayoutEffect, useRef, type ComponentType } from 'react';

import type { MapCamera, MapSource, MapViewport, MapViewProps } from '@/platform/map';

export interface MapState {
  camera: MapCamera;
  label: string;
  sources: MapSource[];
  /** Undefined until the map has loaded, and while it moves to a new camera. */
  viewport?: MapViewport;
}

/** Wraps `MapView` so that each mounted map keeps its current state in `mapStates`. */
export function observeMapView(MapView: ComponentType<MapViewProps>, mapStates: Set<MapState>) {
  return function ObservedMapView(props: MapViewProps) {
    const { accessibilityLabel: label, camera, onViewportChange, sources } = props;
    const state = useRef<MapState>({ camera, label, sources }).current;
    const appliedCameraRef = useRef(camera);

    useLayoutEffect(() => {
      mapStates.add(state);
      return () => {
        mapStates.delete(state);
      };
    }, [state]);

    useLayoutEffect(() => {
      const viewport = camera === state.camera ? state.viewport : undefined;
      Object.assign(state, { camera, label, sources, viewport });
    }, [camera, label, sources, state]);

    // The map applies a camera in an effect. Until then, its viewport belongs to the previous one.
    useEffect(() => {
      appliedCameraRef.current = camera;
    }, [camera]);

    const handleViewportChange = (viewport: MapViewport) => {
      if (appliedCameraRef.current === state.camera) {
        state.viewport = viewport;
      }
      onViewportChange?.(viewport);
    };

    return <MapView {...props} onViewportChange={handleViewportChange} />;
  };
}
