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

export const teamSchema = syncedRowSchema
  .extend({
    color: z.string().describe('`#RRGGBB`.'),
    created_at: utcTimestampSchema,
    created_by: idSchema,
    deleted_at: nullableTimestampSchema,
    name: z.string(),
    station_lat: latitudeSchema.nullable(),
    station_lng: longitudeSchema.nullable(),
  })
  .meta({ id: 'Team' });
export type Team = z.output<typeof teamSchema>;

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
