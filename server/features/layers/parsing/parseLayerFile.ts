import path from 'node:path';

import { fromGeoJsonPosition, type Coordinates } from '@domain/geo';
import type { ImportIssue, ImportReport, LayerFeature } from '@domain/layers';
import { ApiError } from '@server/core/apiError';

import { readCsv } from './csv';
import { readGeoJson } from './geoJson';
import { GeometryError, listPositions, parseGeometry } from './geometry';
import { unpackKmz } from './kmz';
import { listLocationWarnings, type LocatedRow } from './locationWarnings';
import { decodeText, type SourceFile } from './sourceItems';
import { readXml } from './xml';

const MAX_LISTED_ISSUE_COUNT = 1000;

function readSourceFile(fileName: string, bytes: Uint8Array): SourceFile {
  switch (path.extname(fileName).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return readCsv(decodeText(bytes));
    case '.geojson':
    case '.json':
      return readGeoJson(decodeText(bytes));
    case '.gpx':
    case '.kml':
      return readXml([decodeText(bytes)]);
    case '.kmz':
      return readXml(unpackKmz(bytes).map(decodeText));
    default:
      throw new ApiError(
        'layer_unsupported_format',
        'name: expected the extension .gpx, .kml, .kmz, .geojson, .json or .csv',
        'name',
      );
  }
}

/** One line in NFC. Composed letter by letter, because NFC is quadratic in a run of combining marks. */
function normalizeLabel(label: string): string {
  return label
    .replaceAll(/[\s\p{Cc}]+/gu, ' ')
    .replaceAll(/\p{L}\p{M}{1,4}/gu, (letter) => letter.normalize('NFC'))
    .trim();
}

/** `home` is the center of the organization's area, if it has one. */
export function parseLayerFile(
  fileName: string,
  bytes: Uint8Array,
  home: Coordinates | null,
): { features: LayerFeature[]; report: ImportReport } {
  const { items, warnings: fileWarnings = [] } = readSourceFile(fileName, bytes);
  const features: LayerFeature[] = [];
  const locatedRows: LocatedRow[] = [];
  const skipped: ImportIssue[] = [];
  for (const item of items) {
    if ('cause' in item) {
      skipped.push(item);
      continue;
    }
    try {
      const geometry = parseGeometry(item.geometry);
      const [firstPosition = []] = listPositions(geometry);
      const label = normalizeLabel(item.label);
      features.push({ geometry, properties: { label }, type: 'Feature' });
      locatedRows.push({ ...fromGeoJsonPosition(firstPosition), row: item.row });
    } catch (error) {
      if (!(error instanceof GeometryError)) {
        throw error;
      }
      skipped.push({ cause: error.skipCause, row: item.row });
    }
  }
  const warnings = [...fileWarnings, ...listLocationWarnings(locatedRows, home)];
  return {
    features,
    report: {
      count: features.length,
      skipped: skipped.slice(0, MAX_LISTED_ISSUE_COUNT),
      skipped_count: skipped.length,
      warning_count: warnings.length,
      warnings: warnings.slice(0, MAX_LISTED_ISSUE_COUNT),
    },
  };
}
