import type { CollectionRegistry } from '@server/core/collection';

import {
  alertReceiptsCollection,
  alertsCollection,
  alertsFeature,
  alertTalliesCollection,
} from './alerts';
import { authFeature } from './auth';
import { backupRequestsCollection, backupRequestsFeature } from './backupRequests';
import { engagementsCollection, engagementsFeature } from './engagements';
import { etaFeature } from './eta';
import { exportsFeature } from './exports';
import type { Feature } from './feature';
import { fixesFeature } from './fixes';
import { hazardEntriesCollection, hazardsFeature } from './hazards';
import { layersCollection, layersFeature } from './layers';
import { featuresCollection, mapFeaturesFeature } from './mapFeatures';
import { membersCollection, membersFeature } from './members';
import {
  channelsCollection,
  messagesCollection,
  messagesFeature,
  readMarkersCollection,
} from './messages';
import { operationsCollection, operationsFeature } from './operations';
import { organizationsCollection, organizationsFeature } from './organizations';
import { pagingFeature } from './paging';
import { photosFeature } from './photos';
import { pushesFeature } from './pushes';
import { reportsCollection, reportsFeature } from './reports';
import { rollCallAnswersCollection, rollCallsCollection, rollCallsFeature } from './rollCalls';
import { sosCollection, sosFeature } from './sos';
import { suggestionsFeature } from './suggestions';
import { syncFeature } from './sync';
import { systemFeature } from './system';
import { tasksCollection, tasksFeature } from './tasks';
import { teamsCollection, teamsFeature } from './teams';
import { timelineFeature } from './timeline';
import { unitsCollection, unitsFeature } from './units';

export const FEATURES: readonly Feature[] = [
  // First, because Express tries routes in order and most requests are fixes.
  fixesFeature,
  // Before the rest, so that a change is recorded ahead of those that their handlers derive from it.
  timelineFeature,
  alertsFeature,
  authFeature,
  backupRequestsFeature,
  engagementsFeature,
  etaFeature,
  exportsFeature,
  hazardsFeature,
  layersFeature,
  mapFeaturesFeature,
  membersFeature,
  messagesFeature,
  operationsFeature,
  organizationsFeature,
  pagingFeature,
  pushesFeature,
  photosFeature,
  reportsFeature,
  rollCallsFeature,
  sosFeature,
  suggestionsFeature,
  syncFeature,
  systemFeature,
  tasksFeature,
  teamsFeature,
  unitsFeature,
];

export const COLLECTIONS: CollectionRegistry = {
  alert_receipts: alertReceiptsCollection,
  alert_tallies: alertTalliesCollection,
  alerts: alertsCollection,
  backup_requests: backupRequestsCollection,
  channels: channelsCollection,
  engagements: engagementsCollection,
  features: featuresCollection,
  hazard_entries: hazardEntriesCollection,
  layers: layersCollection,
  members: membersCollection,
  messages: messagesCollection,
  operations: operationsCollection,
  organizations: organizationsCollection,
  read_markers: readMarkersCollection,
  reports: reportsCollection,
  roll_call_answers: rollCallAnswersCollection,
  roll_calls: rollCallsCollection,
  sos: sosCollection,
  tasks: tasksCollection,
  teams: teamsCollection,
  units: unitsCollection,
};
