import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/api-error.js';
import { computeSha256 } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;

/** `narrow` counts one client's failures on one account. `wide` counts those of a whole account or address. */
export type RateLimiters = Record<'narrow' | 'wide', RateLimiterPostgres>;

export function createRateLimiters(pool: pg.Pool): RateLimiters {
  const options = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
  };
  return {
    narrow: new RateLimiterPostgres({
      ...options,
      keyPrefix: 'narrow',
      points: 10,
    }),
    wide: new RateLimiterPostgres({
      ...options,
      keyPrefix: 'wide',
      points: 100,
    }),
  };
}

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

async function refundAttempt(counters: Counter[]): Promise<void> {
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

/** A refused attempt is refunded: its password was never checked, so it is no failure. */
async function consumeAttempt(counters: Counter[]): Promise<void> {
  for (const [index, { limiter, key }] of counters.entries()) {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      await refundAttempt(counters.slice(0, index + 1));
      const retryAfterSeconds = Math.max(
        1,
        Math.ceil(error.msBeforeNext / 1000),
      );
      throw new ApiError(
        'rate_limited',
        `too many failed attempts; retry in ${retryAfterSeconds} s`,
        { details: { retryAfterSeconds } },
      );
    }
  }
}

/**
 * Counts the attempt before `verify` runs, so concurrent guesses cannot pass the limit, and refunds it
 * on success. The narrow limit comes first, so one blocked client cannot use up an account's wide limit.
 */
export async function verifyWithRateLimit(
  limiters: RateLimiters,
  keys: { narrow: string; wide: string[] },
  verify: () => Promise<boolean>,
): Promise<boolean> {
  const counters = [
    { limiter: limiters.narrow, key: computeSha256(keys.narrow) },
    ...keys.wide.map(key => ({
      limiter: limiters.wide,
      key: computeSha256(key),
    })),
  ];
  await consumeAttempt(counters);
  const isValid = await verify();
  if (isValid) {
    await refundAttempt(counters);
  }
  return isValid;
}
