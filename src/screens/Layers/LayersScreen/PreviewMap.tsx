import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fromGeoJsonPosition } from '@domain/geo';
import type { LayerGeoJson } from '@domain/layers';
import { MapFrame } from '@/components/atoms/MapFrame';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { createImportedFeatureLayers, LAYERS_SOURCE_ID } from '@/hooks/map/sources/useLayersSource';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { geojson: LayerGeoJson };

export function PreviewMap({ geojson }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatCoordinates } = useFormatters();
  const { bbox } = geojson;
  const camera = useMemo(() => {
    const corners = bbox ? [bbox.slice(0, 2), bbox.slice(2)] : [];
    return { kind: 'fit' as const, points: corners.map(fromGeoJsonPosition) };
  }, [bbox]);
  const sources = useMemo(
    () => [{ data: geojson, id: LAYERS_SOURCE_ID, layers: createImportedFeatureLayers(colors) }],
    [colors, geojson],
  );
  return (
    <MapFrame height={220}>
      <MapCanvas
        accessibilityLabel={t('layers.previewMap')}
        camera={camera}
        fallback={<MapUnavailable hint={camera.points.map(formatCoordinates).join(' – ')} />}
        isInteractive={false}
        sources={sources}
      />
    </MapFrame>
  );
}
