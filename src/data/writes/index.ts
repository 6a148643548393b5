import * as alerts from './alerts';
import * as backupRequests from './backupRequests';
import * as engagements from './engagements';
import * as hazards from './hazards';
import * as mapFeatures from './mapFeatures';
import * as messages from './messages';
import * as operations from './operations';
import * as paging from './paging';
import * as profile from './profile';
import * as reports from './reports';
import * as rollCalls from './rollCalls';
import * as sos from './sos';
import * as tasks from './tasks';
import type { WriteDefinition } from './writeDefinition';

// Each export's name is the `kind` that devices store with an Outbox item. Do not rename one.
const WRITE_DEFINITIONS = {
  ...alerts,
  ...backupRequests,
  ...engagements,
  ...hazards,
  ...mapFeatures,
  ...messages,
  ...operations,
  ...paging,
  ...profile,
  ...reports,
  ...rollCalls,
  ...sos,
  ...tasks,
};

export type WriteKind = keyof typeof WRITE_DEFINITIONS;

export type WritePayload<Kind extends WriteKind> = Parameters<
  (typeof WRITE_DEFINITIONS)[Kind]['listChangedIds']
>[0];

/** The payload type is erased here, as it is in storage. `Outbox#enqueueWrite` checks it on entry. */
export function getWriteDefinition(kind: WriteKind): WriteDefinition<unknown> {
  return WRITE_DEFINITIONS[kind] as WriteDefinition<unknown>;
}
