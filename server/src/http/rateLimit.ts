import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(pool: Pool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Hashing bounds the key's length and keeps addresses out of the table. */
function hashKey(config: Config, key: string): string {
  return createHmac('sha256', config.HMAC_SECRET).update(key).digest('base64url');
}

/** Counts one use of `limit` by `key`, and throws `rate_limited` past `limit.maxCount`. */
export async function consumeRateLimit(
  { pool, config }: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(hashKey(config, key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} seconds`,
    );
  }
}

/** Reverts one call of `consumeRateLimit`, for a limit that counts only failures. */
export async function refundRateLimit(
  { pool, config }: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(pool, limit).reward(hashKey(config, key));
}
