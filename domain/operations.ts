import { z } from 'zod';

import { idSchema, nullableTimestampSchema, syncedRowSchema, utcTimestampSchema } from './fields';
import { incidentDetailsSchema, storedIncidentDetailsSchema } from './incidents';

const MAX_RECIPIENT_MEMBERS = 2000;
const MAX_RECIPIENT_TEAMS = 200;

export const operationSchema = syncedRowSchema
  .extend({
    ...storedIncidentDetailsSchema.shape,
    closed_at: nullableTimestampSchema,
    opened_at: utcTimestampSchema,
    opened_by: idSchema,
    status: z.enum(['open', 'closed']),
  })
  .meta({ id: 'Operation' });
export type Operation = z.output<typeof operationSchema>;

export const recipientsSchema = z.object({
  member_ids: z.array(idSchema).max(MAX_RECIPIENT_MEMBERS).default([]),
  team_ids: z.array(idSchema).max(MAX_RECIPIENT_TEAMS).default([]),
});
export type Recipients = z.output<typeof recipientsSchema>;

export const operationInputSchema = z.object({
  ...incidentDetailsSchema.shape,
  ...recipientsSchema.shape,
  id: idSchema,
});
export type OperationInput = z.output<typeof operationInputSchema>;

export const operationPatchSchema = incidentDetailsSchema.partial();
export type OperationPatch = z.output<typeof operationPatchSchema>;
