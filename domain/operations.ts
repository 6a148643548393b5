import { z } from 'zod';

import { idSchema, type SyncedRow, type Timestamp } from './fields';
import { incidentDetailsSchema, type IncidentDetails } from './incidents';

const MAX_RECIPIENT_MEMBERS = 2000;
const MAX_RECIPIENT_TEAMS = 200;

export interface Operation extends IncidentDetails, SyncedRow {
  closed_at: null | Timestamp;
  opened_at: Timestamp;
  opened_by: string;
  status: 'closed' | 'open';
}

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
