import 'maplibre-gl/dist/maplibre-gl.css';
import './mapView.css';

import { useEffect, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapViewProps } from '../../map';
import type { BaseMap } from './baseMap';
import { useMapCamera } from './useMapCamera';
import { useMapInstance } from './useMapInstance';
import { useMapPresses } from './useMapPresses';
import { useMapStyle } from './useMapStyle';

export interface MapLibreViewProps extends MapViewProps {
  baseMap: BaseMap;
}

export function MapLibreView(props: MapLibreViewProps): ReactNode {
  const { accessibilityLabel, baseMap, colorScheme, fallback, insets, sources } = props;
  const { t } = useTranslation();
  const { containerRef, isUnsupported, map } = useMapInstance(props.isInteractive ?? true);

  useMapCamera(map, props);
  useMapStyle(map, baseMap, sources);
  useMapPresses(map, props);
  useEffect(() => {
    map?.setLocale({
      'AttributionControl.ToggleAttribution': t('mapAttribution.title'),
      'Map.Title': accessibilityLabel,
    });
  }, [accessibilityLabel, map, t]);

  if (isUnsupported) {
    return fallback;
  }
  const insetStyle = {
    '--map-inset-bottom': `${String(insets?.bottom ?? 0)}px`,
    '--map-inset-bottom-right': `${String(insets?.bottomRight ?? 0)}px`,
  } as CSSProperties;
  return (
    <div className="map-view" data-color-scheme={colorScheme} style={insetStyle}>
      <div ref={containerRef} />
      {baseMap.hasMapboxLogo === true && (
        <a
          className="map-view-logo"
          href="https://www.mapbox.com/about/maps"
          rel="noreferrer"
          target="_blank"
        >
          mapbox
        </a>
      )}
    </div>
  );
}
