import { ShapeSource, Style } from '@rnmapbox/maps';
import { memo, type ComponentProps, type ReactNode } from 'react';

import type { MapLayer, MapSource } from '../../map';

type Props = Pick<MapSource, 'data' | 'id' | 'layers'>;
type StyleJson = ComponentProps<typeof Style>['json'];

// The font stack of Mapbox's own styles, whose glyphs are cached with the tiles.
const LABEL_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

/** Labels get a source of their own, so that shapes never wait for a glyph download. */
export const MapboxSource = memo(function MapboxSource({ data, id, layers }: Props): ReactNode {
  const shapeLayers = layers.filter((layer) => !isLabelLayer(layer));
  const labelLayers = layers
    .filter(isLabelLayer)
    .map((layer) => ({ ...layer, layout: { ...layer.layout, 'text-font': LABEL_FONTS } }));

  return (
    <>
      <LayerGroup data={data} id={`${id}-shapes`} layers={shapeLayers} />
      <LayerGroup data={data} id={`${id}-labels`} layers={labelLayers} />
    </>
  );
});

function isLabelLayer({ layout }: MapLayer): boolean {
  return layout?.['text-field'] !== undefined;
}

function LayerGroup({ data, id, layers }: Props): ReactNode {
  if (layers.length === 0) {
    return null;
  }
  const style = { layers: layers.map((layer) => ({ ...layer, source: id })) } as StyleJson;
  return (
    <ShapeSource id={id} shape={data}>
      <Style json={style} />
    </ShapeSource>
  );
}
