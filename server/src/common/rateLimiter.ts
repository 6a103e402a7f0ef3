import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { ApiError } from './apiError.js';
import { computeHmac } from './hmac.js';

/** At most `maxCount` uses in a window of `windowS` seconds that starts at the first use. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowS: number;
}

/**
 * `subject` is what the limit applies to: a user id, an email address or an IP address.
 * Each call takes a connection of its own, so make it outside a transaction.
 */
export interface RateLimiter {
  /** Counts one use, and throws `rate_limited` past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one use. */
  refund(limit: RateLimit, subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so that all instances share a limit. Subjects are stored as HMACs. */
export function createRateLimiter(pool: Pool, secret: string): RateLimiter {
  function createCounter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowS,
    });
  }

  async function refund(limit: RateLimit, subject: string): Promise<void> {
    // The counter includes rejected uses, hence least(). The library's reward() would also open a
    // new window with a negative count when it arrives just after the old one has ended.
    await pool.query(
      'UPDATE rate_limits SET points = least(points, $2) - 1 WHERE key = $1 AND points > 0',
      [createCounter(limit).getKey(computeHmac(secret, subject)), limit.maxCount],
    );
  }

  async function consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await createCounter(limit).consume(computeHmac(secret, subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw createRateLimitError(limit, rejection.msBeforeNext);
    }
  }

  return { consume, refund };
}

export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}

function createRateLimitError(
  { name, maxCount, windowS }: RateLimit,
  retryAfterMs: number,
): ApiError {
  return new ApiError('rate_limited', `Rate limit ${name} allows ${maxCount} per ${windowS} s`, {
    retryAfterS: Math.max(1, Math.ceil(retryAfterMs / 1000)),
  });
}
