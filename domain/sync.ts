import { z } from 'zod';

import type { RowSchemaByCollection, syncPageSchema } from './syncSchemas';

export type RowByCollection = z.output<z.ZodObject<RowSchemaByCollection>>;

export type CollectionName = keyof RowByCollection;

/** The socket event that carries a changed row of each collection. */
export const EVENT_BY_COLLECTION = {
  alert_receipts: 'alert:receipt',
  alert_tallies: 'alert:tally',
  alerts: 'alert:new',
  backup_requests: 'backup:change',
  channels: 'channel:change',
  engagements: 'engagement:change',
  features: 'feature:change',
  hazard_entries: 'hazard:change',
  layers: 'layer:change',
  members: 'member:change',
  messages: 'message:new',
  operations: 'operation:change',
  organizations: 'organization:change',
  read_markers: 'read_marker:change',
  reports: 'report:change',
  roll_call_answers: 'roll_call:answer',
  roll_calls: 'roll_call:change',
  sos: 'sos:change',
  tasks: 'task:update',
  teams: 'team:change',
  units: 'unit:change',
} as const satisfies Record<CollectionName, string>;

export const COLLECTION_NAMES = Object.keys(EVENT_BY_COLLECTION) as CollectionName[];

export type RowBatch = { [Name in CollectionName]?: RowByCollection[Name][] };

export const syncQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export type SyncPage = z.output<typeof syncPageSchema>;
