import { z } from 'zod';

import { alertReceiptSchema, alertSchema, alertTallySchema } from './alerts';
import { backupRequestSchema } from './backupRequests';
import { engagementSchema } from './engagements';
import { utcTimestampSchema } from './fields';
import { hazardEntrySchema } from './hazards';
import { layerSchema } from './layers';
import { mapFeatureSchema } from './mapFeatures';
import { memberSchema } from './members';
import { channelSchema, messageSchema, readMarkerSchema } from './messages';
import { operationSchema } from './operations';
import { organizationSchema } from './organizations';
import { reportSchema } from './reports';
import { rollCallAnswerSchema, rollCallSchema } from './rollCalls';
import { sosSchema } from './sos';
import { taskSchema } from './tasks';
import { teamSchema } from './teams';
import { unitSchema } from './units';

// Apart from sync.ts, which the app loads at start-up, because it loads every row's module.

/** Every collection that is replicated to devices, by its table name. */
export const ROW_SCHEMA_BY_COLLECTION = {
  alert_receipts: alertReceiptSchema,
  alert_tallies: alertTallySchema,
  alerts: alertSchema,
  backup_requests: backupRequestSchema,
  channels: channelSchema,
  engagements: engagementSchema,
  features: mapFeatureSchema,
  hazard_entries: hazardEntrySchema,
  layers: layerSchema,
  members: memberSchema,
  messages: messageSchema,
  operations: operationSchema,
  organizations: organizationSchema,
  read_markers: readMarkerSchema,
  reports: reportSchema,
  roll_call_answers: rollCallAnswerSchema,
  roll_calls: rollCallSchema,
  sos: sosSchema,
  tasks: taskSchema,
  teams: teamSchema,
  units: unitSchema,
};
export type RowSchemaByCollection = typeof ROW_SCHEMA_BY_COLLECTION;

const rowBatchShape = Object.fromEntries(
  Object.entries(ROW_SCHEMA_BY_COLLECTION).map(([name, schema]) => [
    name,
    z.array(schema).optional(),
  ]),
) as {
  [Name in keyof RowSchemaByCollection]: z.ZodOptional<z.ZodArray<RowSchemaByCollection[Name]>>;
};

export const syncPageSchema = z
  .object({
    cursor: z.string().describe('Opaque. Pass it to the next `GET /sync`.'),
    epoch: z
      .string()
      .describe(
        "Identifies the database's history. A restore changes it, and `seq` may then repeat. Erasing hazard entries also changes it.",
      ),
    more: z.boolean(),
    seq: z.int().describe('The caller has caught up to this `seq` after applying the page.'),
    server_time: utcTimestampSchema,
    snapshot: z.boolean().describe("True if this page replaces the caller's cache."),
    ...rowBatchShape,
  })
  .meta({ id: 'SyncPage' });
