import { z } from 'zod';

import { ApiError } from '@server/core/apiError';

import {
  checkItemCount,
  createMalformedError,
  type SourceFile,
  type SourceItem,
} from './sourceItems';

/** WGS 84, and the datums NAD83, ETRS89 and TUREF, which are within two meters of it. */
const GEOGRAPHIC_CRS_PATTERN = /(CRS:?84|\b(4326|4979|4269|4258|5252))$/i;
/** In order of preference. The last matches keys such as "IncidentName" and "hidrant_adi". */
const LABEL_KEY_PATTERNS = [
  /^label$/i,
  /^name$/i,
  /^title$/i,
  /^(ad[iı]?|[iİ]s[iİ]m)$/i,
  /(name|[ _]ad[iı])$/i,
];

const documentSchema = z.looseObject({
  crs: z
    .object({
      properties: z.object({ code: z.coerce.string().optional(), name: z.string().optional() }),
    })
    .nullish(),
  features: z.array(z.unknown()).optional(),
  type: z.string(),
});
const featureSchema = z.object({
  geometry: z.unknown().optional(),
  // PHP writes empty properties as an array.
  properties: z.record(z.string(), z.unknown()).catch({}),
});

function parseDocument(text: string): z.output<typeof documentSchema> {
  try {
    return documentSchema.parse(JSON.parse(text));
  } catch {
    throw createMalformedError('a GeoJSON object in valid JSON');
  }
}

function findLabel(properties: Record<string, unknown>): string {
  const entries = Object.entries(properties).filter(
    ([, value]) => typeof value === 'number' || (typeof value === 'string' && value.trim() !== ''),
  );
  const [entry] = LABEL_KEY_PATTERNS.flatMap((pattern) =>
    entries.filter(([key]) => pattern.test(key)),
  );
  return entry ? String(entry[1]) : '';
}

function parseFeature(value: unknown, row: number): SourceItem {
  const { data: feature } = featureSchema.safeParse(value);
  return feature
    ? { geometry: feature.geometry, label: findLabel(feature.properties), row }
    : { cause: 'invalid_geometry', row };
}

/** Reads a FeatureCollection, a single Feature or a bare geometry. */
export function readGeoJson(text: string): SourceFile {
  const root = parseDocument(text);
  const crsName = root.crs?.properties.name ?? root.crs?.properties.code ?? 'unnamed';
  if (root.crs && !GEOGRAPHIC_CRS_PATTERN.test(crsName)) {
    throw new ApiError(
      'layer_unsupported_crs',
      `body: expected WGS 84 (EPSG:4326), received crs ${crsName.slice(0, 100)}`,
      'body',
    );
  }
  const features = root.features ?? [root.type === 'Feature' ? root : { geometry: root }];
  checkItemCount(features.length);
  return { items: features.map((feature, index) => parseFeature(feature, index + 1)) };
}
