import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

import type { Timestamp } from '@domain/fields';
import type { Clock } from '@domain/time';
import type { Config } from '@server/config';
import type { Database } from '@server/db/database';
import type { Caller } from '@server/db/unscoped';
import type { WriteQueue } from '@server/db/writeQueue';
import type { Limits } from '@server/limits/limits';
import type { Mailer } from '@server/mail/mailer';
import type { Router } from '@server/routing/router';
import type { WorkerRunner } from '@server/workers/workerRunner';

import type { CollectionRegistry } from './collection';
import type { RowChange, ServerEvents } from './events';

/** What an entry point passes in. */
export interface Dependencies {
  clock: Clock;
  config: Config;
  db: Database;
  logger: Logger;
  /** Null without a mail server. */
  mailer: Mailer | null;
  /** Null without a road graph. */
  router: null | Router;
}

/** Runs inside the transaction that changed a row, and may change others. */
export type ChangeHandler = (context: WriteContext, change: RowChange) => void;

export interface Services extends Dependencies {
  changeHandlers: readonly ChangeHandler[];
  collections: CollectionRegistry;
  events: EventEmitter<ServerEvents>;
  limits: Limits;
  /** The socket rooms that hold at least one socket. */
  occupiedRooms: Set<string>;
  startedAtMs: number;
  workers: WorkerRunner;
  writeQueue: WriteQueue;
}

/** Valid for one synchronous call, during which `db` shows only the organization `orgId`. */
export interface ReadContext {
  db: Database;
  now: Timestamp;
  orgId: string;
  services: Services;
}

export interface WriteContext extends ReadContext {
  /** Null when the server itself writes. */
  caller: Caller | null;
  /** Defers `effect` until the commit, and drops it if the write fails. */
  runAfterCommit: (effect: () => void) => void;
}

export interface MemberReadContext extends ReadContext {
  caller: Caller;
}

export interface MemberWriteContext extends WriteContext {
  caller: Caller;
}
