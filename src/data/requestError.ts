import { isRetryableStatus } from '@domain/backoff';
import type { ErrorCode } from '@domain/errors';

/** The API's error codes, and the two failures that arise on the device. Each has a translation. */
export type FailureCode = 'device_storage' | 'no_connection' | ErrorCode;

export class RequestError extends Error {
  constructor(
    readonly code: FailureCode,
    /** Null if no reply came from our server. */
    readonly status: null | number = null,
    readonly field?: string,
  ) {
    super(`Request failed with code ${code} and status ${String(status)}`);
  }

  get isRetryable(): boolean {
    return this.status === null || isRetryableStatus(this.status);
  }
}

export function toRequestError(error: unknown): RequestError {
  return error instanceof RequestError ? error : new RequestError('internal_error');
}
