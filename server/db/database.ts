import path from 'node:path';
import Sqlite, { type Database as Connection, type Statement } from 'better-sqlite3';

import { installGuards, type Actor } from './guards';
import { applyMigrations } from './migrate';

// The production build copies the SQL files next to the bundle.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

export type SqlValue = Buffer | null | number | string;
export type SqlParameters = Record<string, SqlValue> | SqlValue;

/**
 * The one SQLite connection. Reads name a table (`FROM tasks`) and go through its guard view.
 * Writes name `main.<table>`, because a view cannot be written to, and are checked by triggers.
 */
export class Database {
  private actor: Actor | null = null;
  private readonly connection: Connection;
  private readonly statements = new Map<string, Statement>();
  private readonly transaction: Sqlite.Transaction<(work: () => unknown) => unknown>;

  /** `filePath` may be `:memory:`. */
  constructor(filePath: string) {
    this.connection = new Sqlite(filePath);
    // temp_store comes before the guards: changing it drops every TEMP object.
    this.connection.pragma('temp_store = MEMORY');
    this.connection.pragma('journal_mode = WAL');
    // A reopened WAL database falls back to NORMAL, which can lose a commit on power failure.
    this.connection.pragma('synchronous = FULL');
    // Overwrites deleted rows, so that expired positions cannot be recovered from free pages.
    this.connection.pragma('secure_delete = ON');
    this.connection.pragma('foreign_keys = ON');
    // Without this, REPLACE deletes rows without running the guard triggers.
    this.connection.pragma('recursive_triggers = ON');
    applyMigrations(this.connection, MIGRATIONS_DIRECTORY);
    installGuards(this.connection, () => this.actor);
    this.transaction = this.connection.transaction((work: () => unknown) => work());
  }

  close(): void {
    this.connection.close();
  }

  /** Runs a write and returns the number of changed rows. */
  execute(sql: string, ...parameters: SqlParameters[]): number {
    return this.getStatement(sql).run(...parameters).changes;
  }

  isInTransaction(): boolean {
    return this.connection.inTransaction;
  }

  queryColumn<Value>(sql: string, ...parameters: SqlParameters[]): Value[] {
    return this.getStatement(sql)
      .pluck(true)
      .all(...parameters) as Value[];
  }

  queryRow<Row>(sql: string, ...parameters: SqlParameters[]): Row | undefined {
    return this.getStatement(sql)
      .pluck(false)
      .get(...parameters) as Row | undefined;
  }

  queryRows<Row>(sql: string, ...parameters: SqlParameters[]): Row[] {
    return this.getStatement(sql)
      .pluck(false)
      .all(...parameters) as Row[];
  }

  queryValue<Value>(sql: string, ...parameters: SqlParameters[]): undefined | Value {
    return this.getStatement(sql)
      .pluck(true)
      .get(...parameters) as undefined | Value;
  }

  /** Sets the actor for one synchronous call. After an `await`, the guards show nothing. */
  runAsActor<Result>(actor: Actor, work: () => Result): Result {
    const previousActor = this.actor;
    this.actor = actor;
    try {
      return work();
    } finally {
      this.actor = previousActor;
    }
  }

  /** Opens a transaction, or a savepoint if one is already open. Only the write queue calls this. */
  runTransaction<Result>(work: () => Result): Result {
    return this.transaction.immediate(work) as Result;
  }

  private getStatement(sql: string): Statement {
    let statement = this.statements.get(sql);
    if (statement === undefined) {
      statement = this.connection.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}
