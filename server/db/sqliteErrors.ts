export interface SqliteFailure {
  code: string;
  message: string;
}

/** Tests `code`, because `instanceof` fails for errors from a native addon in another realm. */
export function isSqliteFailure(error: unknown): error is SqliteFailure {
  const code = (error as null | Partial<SqliteFailure>)?.code;
  return typeof code === 'string' && code.startsWith('SQLITE_');
}

/** The text of a trigger's `RAISE(ABORT, …)`, or null for any other error. */
export function getTriggerMessage(error: unknown): null | string {
  return isSqliteFailure(error) && error.code === 'SQLITE_CONSTRAINT_TRIGGER'
    ? error.message
    : null;
}
