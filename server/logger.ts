import { pino, type DestinationStream, type Logger } from 'pino';

import { isSqliteFailure } from './db/sqliteErrors';

interface ThrownError extends Partial<NodeJS.ErrnoException> {
  /** The SMTP status of a mail error. */
  responseCode?: number;
}

/**
 * An allowlist, because errors quote their input: a parser's holds the text, and a mail server's
 * can hold the mail. Only SQLite's and the operating system's messages are known to hold no values.
 */
function serializeError(error: unknown): Record<string, unknown> {
  const {
    code,
    message = '',
    name,
    responseCode,
    stack = '',
    syscall,
  } = (error ?? {}) as ThrownError;
  return {
    code,
    message: isSqliteFailure(error) || syscall !== undefined ? message : undefined,
    responseCode,
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).+$/gm),
    type: name ?? typeof error,
  };
}

/** Writes JSON lines. Pass an error as `err`, together with a fixed message. */
export function createLogger(destination: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
