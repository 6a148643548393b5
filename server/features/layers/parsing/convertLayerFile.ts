import { gzipSync } from 'node:zlib';

import { fromGeoJsonPosition, type Coordinates } from '@domain/geo';
import type { ImportReport, LayerFeature, LayerGeoJson, LayerPreview } from '@domain/layers';

import { listPositions } from './geometry';
import { parseLayerFile } from './parseLayerFile';

export interface ConversionInput {
  bytes: Uint8Array;
  fileName: string;
  home: Coordinates | null;
  /** If set, the output holds a whole `LayerPreview` instead of the GeoJSON alone. */
  previewFields: null | Pick<LayerPreview, 'id' | 'name'>;
}

export interface ConversionOutput {
  gzippedJson: Uint8Array;
  report: ImportReport;
}

function getBoundingBox(features: LayerFeature[]): LayerGeoJson['bbox'] {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const position of features.flatMap(({ geometry }) => listPositions(geometry))) {
    const { lat, lng } = fromGeoJsonPosition(position);
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return features.length > 0 ? [west, south, east, north] : undefined;
}

/** Runs in a worker, and serializes there too: cloning the features would block the main thread. */
export function convertLayerFile({
  bytes,
  fileName,
  home,
  previewFields,
}: ConversionInput): ConversionOutput {
  const { features, report } = parseLayerFile(fileName, bytes, home);
  const geojson: LayerGeoJson = {
    bbox: getBoundingBox(features),
    features,
    type: 'FeatureCollection',
  };
  const content: LayerGeoJson | LayerPreview = previewFields
    ? { ...previewFields, ...report, geojson }
    : geojson;
  return { gzippedJson: gzipSync(JSON.stringify(content)), report };
}
