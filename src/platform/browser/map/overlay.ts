import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { FONT_FAMILY } from '@/assets/theme/typography';

import type { MapLayer, MapSource } from '../../map';

// Keeps the app's source and layer ids apart from those of an operator's style.
const OVERLAY_PREFIX = 'kerteriz:';

/** Returns `style` with `sources` drawn on top. */
export function addOverlay(
  style: StyleSpecification,
  sources: readonly MapSource[],
): StyleSpecification {
  const overlayLayers = sources.flatMap(({ id, layers }) =>
    layers.map((layer) => toStyleLayer(id, layer)),
  );
  const overlaySources = sources.map(({ data, id }): [string, SourceSpecification] => [
    toOverlayId(id),
    { data, type: 'geojson' },
  ]);
  return {
    ...style,
    layers: [...style.layers, ...overlayLayers],
    sources: { ...style.sources, ...Object.fromEntries(overlaySources) },
  };
}

export function toOverlayId(id: string): string {
  return OVERLAY_PREFIX + id;
}

function toStyleLayer(sourceId: string, layer: MapLayer): LayerSpecification {
  // With no glyph server, MapLibre draws labels from the page's @font-face of this name.
  const font = layer.type === 'symbol' ? { 'text-font': [FONT_FAMILY.semiBold] } : {};
  return {
    ...layer,
    id: toOverlayId(layer.id),
    layout: { ...layer.layout, ...font },
    source: toOverlayId(sourceId),
  } as LayerSpecification;
}
