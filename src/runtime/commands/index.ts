import type { Runtime } from '../types';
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
import * as standDowns from './standDowns';
import * as tasks from './tasks';
import * as unsentItems from './unsentItems';

// What a member can do. Each command stamps its input and queues it in the Outbox.
const COMMANDS = {
  ...alerts,
  ...backupRequests,
  ...engagements,
  ...hazards,
  ...mapFeatures,
  ...messages,
  ...operations,
  ...paging,
  ...profile,
  ...standDowns,
  ...reports,
  ...rollCalls,
  ...sos,
  ...tasks,
  ...unsentItems,
};

export type CommandName = keyof typeof COMMANDS;

/** Each command's parameters after the runtime. */
export type CommandInput = {
  [Name in CommandName]: Parameters<(typeof COMMANDS)[Name]> extends [Runtime, ...infer Input]
    ? Input
    : never;
};

type CommandTable = {
  [Name in CommandName]: (runtime: Runtime, ...input: CommandInput[Name]) => Promise<void>;
};

export function runCommand<Name extends CommandName>(
  runtime: Runtime,
  name: Name,
  ...input: CommandInput[Name]
): Promise<void> {
  const commands: CommandTable = COMMANDS;
  return commands[name](runtime, ...input);
}
