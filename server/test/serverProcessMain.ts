// The entry point of the child process that startServerProcess forks.
import { createDevConfig } from '../dev/config.ts';
import { FakePushSender } from '../dev/fakePushSender.ts';
import { Mailbox } from '../dev/mailbox.ts';
import { createApp } from '../src/app.ts';
import { createPool } from '../src/db/pool.ts';
import { createInventoryGiftProvider } from '../src/features/gifts/inventoryGiftProvider.ts';
import { createLogger } from '../src/logger.ts';
import { createDispatchQueue } from '../src/realtime/dispatch.ts';
import { startServer } from '../src/server.ts';

const config = createDevConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const frozenInstant = new Date(String(process.env.FROZEN_INSTANT));
const pool = createPool(config, logger);
const dependencies = {
  config,
  logger,
  pool,
  clock: { now: () => frozenInstant },
  mailer: new Mailbox(),
  pushSender: new FakePushSender(),
  giftProvider: createInventoryGiftProvider(pool),
  dispatchQueue: createDispatchQueue(),
};
const server = await startServer(dependencies, createApp(dependencies), '127.0.0.1');

process.on('disconnect', () => process.exit());
process.send?.(server.port);
