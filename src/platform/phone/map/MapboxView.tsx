import { Images, MapView, type MapState } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fromGeoJsonPosition } from '@domain/geo';
import { MARKER_IMAGES } from '@/assets/images/markers';

import type { MapPress, MapSource, MapViewport, MapViewProps } from '../../map';
import type { ViewSize } from '../../shared/mapCamera';
import { getPressableSources, HIT_RADIUS, toHits } from '../../shared/mapHits';
import { MapboxCamera } from './MapboxCamera';
import { MapboxSource } from './MapboxSource';
import { useMapboxStyle } from './useMapboxStyle';

interface Props extends MapViewProps {
  size: ViewSize;
}

interface ScreenPoint {
  screenPointX: number;
  screenPointY: number;
}

const ORNAMENT_MARGIN = 8;

export function MapboxView(props: Props): ReactNode {
  const { camera, insets, onLongPress, onPress, onViewportChange, size, sources } = props;
  const mapRef = useRef<MapView>(null);
  const styleProps = useMapboxStyle(props);
  const attributionBottom = (insets?.bottomRight ?? 0) + ORNAMENT_MARGIN;
  const logoBottom = (insets?.bottom ?? 0) + ORNAMENT_MARGIN;
  // Mapbox stacks layers in the order they mount, so a change of the list remounts them all.
  const layerOrderKey = sources.flatMap(({ layers }) => layers.map(({ id }) => id)).join(',');

  // A source's own onPress would consume the event and report only that source's features.
  const handlePress = async ({
    geometry,
    properties,
  }: Feature<Point, ScreenPoint>): Promise<void> => {
    if (onPress !== undefined && mapRef.current !== null) {
      const hits = await findHits(mapRef.current, properties, sources);
      onPress({ coordinates: fromGeoJsonPosition(geometry.coordinates), hits });
    }
  };

  return (
    <MapView
      {...styleProps}
      accessibilityLabel={props.accessibilityLabel}
      attributionPosition={{ bottom: attributionBottom, right: ORNAMENT_MARGIN }}
      logoPosition={{ bottom: logoBottom, left: ORNAMENT_MARGIN }}
      onLongPress={({ geometry }) => onLongPress?.(fromGeoJsonPosition(geometry.coordinates))}
      onMapIdle={(state) => onViewportChange?.(toViewport(state))}
      onPress={(feature) => void handlePress(feature)}
      pitchEnabled={false}
      ref={mapRef}
      requestDisallowInterceptTouchEvent
      rotateEnabled={false}
      scaleBarEnabled={false}
      style={styles.map}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
    >
      <MapboxCamera camera={camera} insets={insets} size={size} />
      <Images images={MARKER_IMAGES} />
      {sources.map(({ data, id, layers }) => (
        <MapboxSource data={data} id={id} key={`${id}:${layerOrderKey}`} layers={layers} />
      ))}
    </MapView>
  );
}

async function findHits(
  map: MapView,
  { screenPointX: x, screenPointY: y }: ScreenPoint,
  sources: MapSource[],
): Promise<MapPress['hits']> {
  const hitsBySource = await Promise.all(
    getPressableSources(sources).map(async (source) => {
      const result = await map.queryRenderedFeaturesInRect(
        // Top, left, bottom, right.
        [y - HIT_RADIUS, x - HIT_RADIUS, y + HIT_RADIUS, x + HIT_RADIUS],
        [],
        source.layers.map(({ id }) => id),
      );
      return toHits(source.id, result?.features ?? []);
    }),
  );
  return hitsBySource.flat();
}

function toViewport({ properties: { bounds, center, zoom } }: MapState): MapViewport {
  return {
    center: fromGeoJsonPosition(center),
    northEast: fromGeoJsonPosition(bounds.ne),
    southWest: fromGeoJsonPosition(bounds.sw),
    zoom,
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
