import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { z } from 'zod';

import { createTextSchema, type SyncedRow, type Timestamp } from './fields';

/** Also the limit of a KMZ file's unpacked size. */
export const MAX_LAYER_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_LAYER_FEATURE_COUNT = 50_000;

/** An imported map file. Its features never change, and are read with `GET /layers/:id`. */
export interface Layer extends SyncedRow {
  content_id: string;
  count: number;
  created_at: Timestamp;
  created_by: string;
  deleted_at: null | Timestamp;
  name: string;
}

interface LayerProperties {
  label: string;
}
export type LayerFeature = Feature<Geometry, LayerProperties>;
export type LayerGeoJson = FeatureCollection<Geometry, LayerProperties>;

export type SkipCause =
  | 'extra_cells'
  | 'image_overlay'
  | 'invalid_coordinate'
  | 'invalid_geometry'
  | 'missing_coordinates'
  | 'network_link'
  | 'out_of_range'
  | 'projected_coordinates'
  | 'unbalanced_quotes';
export type WarningCause = 'far_from_home' | 'looks_swapped' | 'no_name_column';

/** `row` counts from 1: a CSV file's row as a spreadsheet numbers it, or a feature's order in the file. */
export interface ImportIssue {
  cause: SkipCause | WarningCause;
  row: number;
}

/** The two lists are truncated; the counts are not. */
export interface ImportReport {
  count: number;
  skipped: ImportIssue[];
  skipped_count: number;
  warning_count: number;
  /** Items that were imported as written, but may be wrong. */
  warnings: ImportIssue[];
}

export interface LayerPreview extends ImportReport {
  geojson: LayerGeoJson;
  id: string;
  name: string;
}

const layerNameSchema = createTextSchema(1, 255);

export const layerPatchSchema = z.object({ name: layerNameSchema });

export const layerImportQuerySchema = z.object({
  /** Defaults to `name`. */
  layer_name: layerNameSchema.optional(),
  /** The file's name, whose extension selects the format. */
  name: layerNameSchema,
  preview: z.enum(['0', '1']).default('0'),
});
export type LayerImportQuery = z.input<typeof layerImportQuerySchema>;
