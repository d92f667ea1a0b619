import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { GiftProvider } from './features/gifts/giftProvider.ts';
import type { PushSender } from './features/notifications/pushSender.ts';
import type { Mailer } from './mail/mailer.ts';
import type { DispatchQueue } from './realtime/dispatch.ts';
import type { Clock } from './time/clock.ts';

/** What an entry point (production, dev, test or back office) passes to the services. */
export interface Dependencies {
  config: Config;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  giftProvider: GiftProvider;
  dispatchQueue: DispatchQueue;
}
