import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { KeyedConcurrencyLimiter } from './keyedConcurrencyLimiter';
import { RateLimit } from './rateLimit';

/** Half of libuv's default thread pool, which routing and file access share with scrypt. */
export const MAX_CONCURRENT_HASHES = 2;

const MEMBER_WINDOW_MS = 20 * SECOND_MS;
const GUESS_WINDOW_MS = 15 * MINUTE_MS;

/** One server's counters. docs/limits.md lists the values. */
export interface Limits {
  anonymousWrites: RateLimit;
  codeRequests: RateLimit;
  /** Keyed by address, so that one address's backlog of hashes does not queue ahead of another's. */
  credentialQueue: KeyedConcurrencyLimiter;
  failuresPerAccount: RateLimit;
  failuresPerAddress: RateLimit;
  memberRequests: RateLimit;
  sosRequests: RateLimit;
}

export function createLimits(): Limits {
  return {
    anonymousWrites: new RateLimit('anonymous writes per address', 3000, MINUTE_MS),
    codeRequests: new RateLimit('sign-in code requests per address', 500, GUESS_WINDOW_MS),
    credentialQueue: new KeyedConcurrencyLimiter(MAX_CONCURRENT_HASHES),
    failuresPerAccount: new RateLimit('failures per address and account', 10, GUESS_WINDOW_MS),
    failuresPerAddress: new RateLimit('failures per address', 500, GUESS_WINDOW_MS),
    memberRequests: new RateLimit('requests and events per member', 5000, MEMBER_WINDOW_MS),
    sosRequests: new RateLimit('SOS requests per member', 1000, MEMBER_WINDOW_MS),
  };
}
