// The dev entry: the production app with fakes, an SMTP catcher, seed data and the /dev routes.
import pretty from 'pino-pretty';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createPool } from '../src/db/pool.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { createDispatchQueue } from '../src/realtime/dispatch.ts';
import { startServer } from '../src/server.ts';
import { systemClock } from '../src/time/clock.ts';
import { createDevConfig } from './config.ts';
import { createDevApp } from './devApp.ts';
import { FakeGiftProvider } from './fakeGiftProvider.ts';
import { FakePushSender } from './fakePushSender.ts';
import { Mailbox } from './mailbox.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { startSmtpCatcher } from './smtpCatcher.ts';

async function startDevServer(): Promise<void> {
  const mailbox = new Mailbox();
  const smtpCatcher = await startSmtpCatcher(mailbox);
  const config = createDevConfig({
    ...process.env,
    SMTP_URL: smtpCatcher.url,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const logger = createLogger(config.LOG_LEVEL, pretty({ singleLine: true }));
  await prepareDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);

  const dependencies = {
    config,
    logger,
    pool: createPool(config, logger),
    clock: systemClock,
    mailbox,
    mailer: createSmtpMailer(config),
    pushSender: new FakePushSender(),
    giftProvider: new FakeGiftProvider(),
    dispatchQueue: createDispatchQueue(),
  };
  await seedDatabase(dependencies);
  const { port } = await startServer(dependencies, createDevApp(dependencies));
  await startWorker(dependencies);

  console.log(`Meguri API: http://localhost:${port}`);
  // scripts/dev.mjs starts the app when it receives the port.
  process.send?.(port);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
