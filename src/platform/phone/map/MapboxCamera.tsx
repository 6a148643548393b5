import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';

import { toGeoJsonPosition } from '@domain/geo';

import type { MapViewProps } from '../../map';
import {
  CAMERA_ANIMATION_MS,
  DEFAULT_ZOOM,
  getCameraPadding,
  getFitBounds,
  type ViewSize,
} from '../../shared/mapCamera';

interface Props extends Pick<MapViewProps, 'camera' | 'insets'> {
  size: ViewSize;
}

export function MapboxCamera(props: Props): ReactNode {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const appliedCameraRef = useRef(props.camera);
  const [initialStop] = useState(() => createCameraStop(props, DEFAULT_ZOOM));

  // Imperative, because equal props would not return the view to a position after a pan.
  useEffect(() => {
    if (appliedCameraRef.current !== props.camera) {
      appliedCameraRef.current = props.camera;
      cameraRef.current?.setCamera({
        ...createCameraStop(props),
        animationDuration: CAMERA_ANIMATION_MS,
        animationMode: 'easeTo',
      });
    }
  }, [props]);

  return <Camera defaultSettings={initialStop} ref={cameraRef} />;
}

function createCameraStop({ camera, insets, size }: Props, defaultZoom?: number): CameraStop {
  const { bottom, left, right, top } = getCameraPadding(size, insets);
  const padding = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    paddingTop: top,
  };
  if (camera.kind === 'center') {
    return {
      centerCoordinate: toGeoJsonPosition(camera.center),
      padding,
      zoomLevel: camera.zoom ?? defaultZoom,
    };
  }
  const bounds = getFitBounds(camera.points);
  if (bounds === null) {
    return {};
  }
  return {
    bounds: { ne: toGeoJsonPosition(bounds.northEast), sw: toGeoJsonPosition(bounds.southWest) },
    padding,
  };
}
