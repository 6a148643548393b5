import { lazy, Suspense, useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../map';
import { MAP_BACKGROUND_COLORS } from '../../shared/mapStyle';
import type { BaseMapFactory } from './baseMap';
import type { MapLibreViewProps } from './MapLibreView';

// MapLibre is a separate chunk, so that the first screen does not wait for it.
const LazyMapLibreView = lazy<ComponentType<MapLibreViewProps>>(async () => {
  try {
    const { MapLibreView } = await import('./MapLibreView');
    return { default: MapLibreView };
  } catch (error) {
    reportError(error);
    return { default: ({ fallback }) => fallback };
  }
});

export function createMapView(createBaseMap: BaseMapFactory): ComponentType<MapViewProps> {
  return function MapView(props: MapViewProps): ReactNode {
    const { t } = useTranslation();
    const { colorScheme } = props;
    const { map_style_url, mapbox_token } = props.config;
    const baseMap = useMemo(
      () => createBaseMap({ colorScheme, config: { map_style_url, mapbox_token }, t }),
      [colorScheme, map_style_url, mapbox_token, t],
    );

    return (
      <View style={[styles.container, { backgroundColor: MAP_BACKGROUND_COLORS[colorScheme] }]}>
        <Suspense>
          <LazyMapLibreView {...props} baseMap={baseMap} />
        </Suspense>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
