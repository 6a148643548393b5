import type { Request } from 'express';

import type { ErrorCode } from '@domain/errors';
import { ApiError } from '@server/core/apiError';
import type { Services } from '@server/core/context';
import { getClientAddress } from '@server/http/clientAddress';
import type { RateLimit } from '@server/limits/rateLimit';

interface Guess {
  /** The e-mail address or member id that the secret is tried for. */
  account: string;
  /** The error that means a wrong secret. Each code has counters of its own. */
  failureCode: ErrorCode;
  request: Request;
}

/** Takes a point before `attempt`, so that concurrent guesses count, and refunds it unless it fails. */
async function countFailure<Result>(
  limit: RateLimit,
  key: string,
  failureCode: ErrorCode,
  attempt: () => Promise<Result>,
): Promise<Result> {
  let isFailure = false;
  try {
    await limit.consumePoint(key);
    return await attempt();
  } catch (error) {
    isFailure = error instanceof ApiError && error.code === failureCode;
    throw error;
  } finally {
    if (!isFailure) {
      await limit.refundPoint(key);
    }
  }
}

/**
 * Runs `attempt` unless the client's address has failed too often. Every key includes the address,
 * so failures from one address never block an account's owner at another.
 */
export function limitGuesses<Result>(
  { limits }: Services,
  { account, failureCode, request }: Guess,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const address = getClientAddress(request);
  const addressKey = `${failureCode} ${address}`;
  // Counted inside the queue, so that attempts that are still waiting hold no points.
  return limits.credentialQueue.runJob(address, () =>
    countFailure(limits.failuresPerAddress, addressKey, failureCode, () =>
      countFailure(limits.failuresPerAccount, `${addressKey} ${account}`, failureCode, attempt),
    ),
  );
}
