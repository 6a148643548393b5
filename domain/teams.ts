import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  type SyncedRow,
  type Timestamp,
} from './fields';

export interface Team extends SyncedRow {
  /** `#RRGGBB`. */
  color: string;
  created_at: Timestamp;
  created_by: string;
  deleted_at: null | Timestamp;
  name: string;
  station_lat: null | number;
  station_lng: null | number;
}

export const teamInputSchema = z.object({
  color: z.string().regex(/^#[\da-f]{6}$/i),
  id: idSchema,
  name: createTextSchema(1, 40),
  station_lat: latitudeSchema.nullish(),
  station_lng: longitudeSchema.nullish(),
});
export type TeamInput = z.output<typeof teamInputSchema>;

export const teamPatchSchema = teamInputSchema.omit({ id: true }).partial();
export type TeamPatch = z.output<typeof teamPatchSchema>;
