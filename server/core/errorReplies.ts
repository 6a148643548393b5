import type { Logger } from 'pino';

import type { ErrorBody } from '@domain/errors';
import { getTriggerMessage, isSqliteFailure } from '@server/db/sqliteErrors';

import { ApiError } from './apiError';

function convertSqliteError(error: unknown): ApiError | null {
  if (!isSqliteFailure(error)) {
    return null;
  }
  if (getTriggerMessage(error) === 'last_admin') {
    return new ApiError('last_admin', 'The organization must keep one active admin');
  }
  // The guard views hide another organization's row, so its id shows up only as a key conflict.
  if (error.code === 'SQLITE_CONSTRAINT_PRIMARYKEY') {
    return new ApiError('id_taken', 'id is already used', 'id');
  }
  if (/^SQLITE_(FULL|IOERR|BUSY)/.test(error.code)) {
    return new ApiError('storage_unavailable', `The write was not stored: ${error.code}`);
  }
  return null;
}

/** Express and its body parser report malformed requests as errors with a 4xx `status`. */
function convertHttpError(error: unknown): ApiError | null {
  const { limit, status } = (error ?? {}) as { limit?: number; status?: number };
  if (status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${String(limit)} bytes`);
  }
  if (status !== undefined && status >= 400 && status < 500) {
    return new ApiError('invalid_input', 'The request URL or JSON body is malformed', 'body');
  }
  return null;
}

/** Converts any thrown value to a reply, and logs it if the fault is the server's. */
export function createErrorBody(error: unknown, logger: Logger): ErrorBody {
  const { code, field, message } =
    (error instanceof ApiError ? error : (convertSqliteError(error) ?? convertHttpError(error))) ??
    new ApiError('internal_error', 'The server failed to handle the request');
  if (code === 'internal_error' || code === 'storage_unavailable') {
    logger.error({ err: error }, 'Request failed');
  }
  return { error: { code, field, message } };
}
