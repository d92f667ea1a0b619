import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use of `limit` by `key`, and throws `rate_limited` past `limit.maxCount`. */
export async function consumeRateLimit(
  { pool, config }: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  // Hashing bounds the key's length and keeps addresses out of the table.
  const hashedKey = createHmac('sha256', config.HMAC_SECRET).update(key).digest('base64url');

  try {
    await limiter.consume(hashedKey);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} seconds`,
    );
  }
}
