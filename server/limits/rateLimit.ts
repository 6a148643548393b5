import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { SECOND_MS } from '@domain/time';
import { ApiError } from '@server/core/apiError';

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

/** Allows `maxCount` of `subject` per key, in a window that starts with the key's first use. */
export class RateLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(
    private readonly subject: string,
    readonly maxCount: number,
    windowMs: number,
  ) {
    this.limiter = new RateLimiterMemory({ duration: windowMs / SECOND_MS, points: maxCount });
  }

  /** Counts synchronously, so concurrent calls cannot exceed the limit. Rejects with `RateLimitError`. */
  async consumePoint(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (refusal) {
      throw new RateLimitError(
        `More than ${this.maxCount} ${this.subject} in ${this.limiter.duration} seconds`,
        Math.max(1, Math.ceil((refusal as RateLimiterRes).msBeforeNext / SECOND_MS)),
      );
    }
  }

  async refundPoint(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
