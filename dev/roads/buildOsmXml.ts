import XmlBuilder from 'fast-xml-builder';

import { fromGeoJsonPosition } from '@domain/geo';

import type { Streets } from '../streets/loadStreets';

interface OsmNode {
  id: number;
  lat: number;
  lon: number;
}

/** Streets that share a coordinate share a node, which is what makes a junction. */
export function buildOsmXml({ features }: Streets): string {
  const nodesByPosition = new Map<string, OsmNode>();
  const getNodeId = (position: number[]): number => {
    const { lat, lng } = fromGeoJsonPosition(position);
    const key = `${lat},${lng}`;
    const node = nodesByPosition.get(key) ?? { id: nodesByPosition.size + 1, lat, lon: lng };
    nodesByPosition.set(key, node);
    return node.id;
  };

  const ways = features.map(({ geometry, properties }, index) => ({
    attributes: { id: index + 1 },
    nd: geometry.coordinates.map((position) => ({ attributes: { ref: getNodeId(position) } })),
    tag: Object.entries(properties).map(([key, value]) => ({ attributes: { k: key, v: value } })),
  }));
  const nodes = [...nodesByPosition.values()].map((node) => ({ attributes: node }));
  return new XmlBuilder({
    attributeNamePrefix: '',
    attributesGroupName: 'attributes',
    ignoreAttributes: false,
    suppressBooleanAttributes: false,
  }).build({ osm: { attributes: { version: '0.6' }, node: nodes, way: ways } });
}
