import type { Geometry } from 'geojson';
import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  utcTimestampSchema,
} from './fields';

/** Also the limit of a KMZ file's unpacked size. */
export const MAX_LAYER_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_LAYER_FEATURE_COUNT = 50_000;

export const layerSchema = syncedRowSchema
  .extend({
    content_id: idSchema,
    count: z.int().describe('The number of features.'),
    created_at: utcTimestampSchema,
    created_by: idSchema,
    deleted_at: nullableTimestampSchema,
    name: z.string(),
  })
  .meta({
    id: 'Layer',
    description: 'An imported map file. Its features never change: `GET /layers/{id}` reads them.',
  });
export type Layer = z.output<typeof layerSchema>;

const layerFeatureSchema = z.object({
  geometry: z.custom<Geometry>().meta({ type: 'object', description: 'Any RFC 7946 geometry.' }),
  properties: z.object({ label: z.string() }),
  type: z.literal('Feature'),
});
export type LayerFeature = z.output<typeof layerFeatureSchema>;

export const layerGeoJsonSchema = z
  .object({
    bbox: z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
      .optional()
      .describe('West, south, east, north. Absent if there are no features.'),
    features: z.array(layerFeatureSchema),
    type: z.literal('FeatureCollection'),
  })
  .meta({ id: 'LayerGeoJson' });
export type LayerGeoJson = z.output<typeof layerGeoJsonSchema>;

const SKIP_CAUSES = [
  'extra_cells',
  'image_overlay',
  'invalid_coordinate',
  'invalid_geometry',
  'missing_coordinates',
  'network_link',
  'out_of_range',
  'projected_coordinates',
  'unbalanced_quotes',
] as const;
const WARNING_CAUSES = ['far_from_home', 'looks_swapped', 'no_name_column'] as const;

export type SkipCause = (typeof SKIP_CAUSES)[number];

const importIssueSchema = z
  .object({
    cause: z.enum([...SKIP_CAUSES, ...WARNING_CAUSES]),
    row: z
      .int()
      .describe("From 1: a CSV row as a spreadsheet numbers it, or an item's order in the file."),
  })
  .meta({ id: 'ImportIssue' });
export type ImportIssue = z.output<typeof importIssueSchema>;

const importReportSchema = z.object({
  count: layerSchema.shape.count,
  skipped: z.array(importIssueSchema).describe('May be truncated; `skipped_count` is not.'),
  skipped_count: z.int(),
  warning_count: z.int(),
  warnings: z
    .array(importIssueSchema)
    .describe('Imported as written, but possibly wrong. May be truncated; `warning_count` is not.'),
});
export type ImportReport = z.output<typeof importReportSchema>;

export const importedLayerSchema = layerSchema
  .extend(importReportSchema.shape)
  .meta({ id: 'ImportedLayer' });
export type ImportedLayer = z.output<typeof importedLayerSchema>;

export const layerPreviewSchema = importReportSchema
  .extend({ geojson: layerGeoJsonSchema, id: idSchema, name: z.string() })
  .meta({ id: 'LayerPreview', description: 'The reply to `preview=1`, which stores nothing.' });
export type LayerPreview = z.output<typeof layerPreviewSchema>;

const layerNameSchema = createTextSchema(1, 255);

export const layerPatchSchema = z.object({ name: layerNameSchema });

export const layerImportQuerySchema = z.object({
  layer_name: layerNameSchema.optional().describe('Defaults to `name`.'),
  name: layerNameSchema.describe("The file's name, whose extension selects the format."),
  preview: z.enum(['0', '1']).default('0'),
});
export type LayerImportQuery = z.input<typeof layerImportQuerySchema>;
