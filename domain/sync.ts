import { z } from 'zod';

import type { Alert, AlertReceipt, AlertTally } from './alerts';
import type { BackupRequest } from './backupRequests';
import type { Engagement } from './engagements';
import type { Timestamp } from './fields';
import type { HazardEntry } from './hazards';
import type { Layer } from './layers';
import type { MapFeature } from './mapFeatures';
import type { Member } from './members';
import type { Channel, Message, ReadMarker } from './messages';
import type { Operation } from './operations';
import type { Organization } from './organizations';
import type { Report } from './reports';
import type { RollCall, RollCallAnswer } from './rollCalls';
import type { Sos } from './sos';
import type { Task } from './tasks';
import type { Team } from './teams';
import type { Unit } from './units';

/** Every collection that is replicated to devices, by its table name. */
export interface RowByCollection {
  alert_receipts: AlertReceipt;
  alert_tallies: AlertTally;
  alerts: Alert;
  backup_requests: BackupRequest;
  channels: Channel;
  engagements: Engagement;
  features: MapFeature;
  hazard_entries: HazardEntry;
  layers: Layer;
  members: Member;
  messages: Message;
  operations: Operation;
  organizations: Organization;
  read_markers: ReadMarker;
  reports: Report;
  roll_call_answers: RollCallAnswer;
  roll_calls: RollCall;
  sos: Sos;
  tasks: Task;
  teams: Team;
  units: Unit;
}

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

export interface SyncPage extends RowBatch {
  /** Opaque. Pass it to the next `GET /sync`. */
  cursor: string;
  /** Identifies the database's history. A restore changes it, and sequence numbers may then repeat. */
  epoch: string;
  more: boolean;
  /** The sequence number up to which the caller has caught up after applying this page. */
  seq: number;
  server_time: Timestamp;
  /** True if this page replaces the caller's cache rather than adding to it. */
  snapshot: boolean;
}
