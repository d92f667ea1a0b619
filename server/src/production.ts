import type { DestinationStream, Logger } from 'pino';
import type { Config } from './config.ts';
import { assertNoPendingMigrations } from './db/migrations.ts';
import { createPool, isDatabaseUnavailable } from './db/pool.ts';
import type { Dependencies } from './dependencies.ts';
import { createInventoryGiftProvider } from './features/gifts/inventoryGiftProvider.ts';
import type { PushSender } from './features/notifications/pushSender.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createDispatchQueue } from './realtime/dispatch.ts';
import { systemClock } from './time/clock.ts';

/** No push transport is connected, so a push is logged, without its recipient or text. */
function createLoggingPushSender(logger: Logger): PushSender {
  return {
    send: async (_userId, category) => logger.info({ category }, 'Push not sent: no transport'),
  };
}

/** Creates the real dependencies, and fails if the database is unreachable or not migrated. */
export async function openDependencies(
  config: Config,
  logDestination?: DestinationStream,
): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL, logDestination);
  const pool = createPool(config, logger);
  try {
    await assertNoPendingMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {
    config,
    logger,
    pool,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: createLoggingPushSender(logger),
    giftProvider: createInventoryGiftProvider(pool),
    dispatchQueue: createDispatchQueue(),
  };
}

/** Returns the cause of a failed command for its operator, without a stack trace. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (!isDatabaseUnavailable(error)) return error.message;
  // Node reports a refusal by both addresses of a host name as an error with only a code.
  const cause = error.message || ('code' in error && error.code);
  return `PostgreSQL at DATABASE_URL is unavailable: ${cause}`;
}
