import { runOnce } from 'graphile-worker';
import { createDevConfig } from '../dev/config.ts';
import type { DevDependencies } from '../dev/devApp.ts';
import { FakeGiftProvider } from '../dev/fakeGiftProvider.ts';
import { FakePushSender } from '../dev/fakePushSender.ts';
import { Mailbox } from '../dev/mailbox.ts';
import { createApp } from '../src/app.ts';
import { createPool } from '../src/db/pool.ts';
import { createWorkerOptions } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { createDispatchQueue } from '../src/realtime/dispatch.ts';
import { startServer } from '../src/server.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { createTemporaryDatabase } from './database.ts';
import { TestClock } from './testClock.ts';

/** A running server on its own database. It is also the `Dependencies` of any service. */
export interface TestServer extends DevDependencies {
  clock: TestClock;
  url: string;
  /** Calls the API without a session. */
  api: ApiClient;
  /** Every line that the server has logged. */
  logLines: string[];
  /** Runs the queued jobs until none is left. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

interface TestServerOptions {
  environment?: Record<string, string>;
  createHttpApp?: (dependencies: DevDependencies) => Parameters<typeof startServer>[1];
}

export async function startTestServer({
  environment,
  createHttpApp = createApp,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const config = createDevConfig({ DATABASE_URL: database.url, PORT: '0', ...environment });
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const mailbox = new Mailbox();
  const dependencies = {
    config,
    logger,
    pool: createPool(config, logger),
    clock: new TestClock(),
    mailbox,
    mailer: mailbox,
    pushSender: new FakePushSender(),
    giftProvider: new FakeGiftProvider(),
    dispatchQueue: createDispatchQueue(),
  };
  const server = await startServer(dependencies, createHttpApp(dependencies), '127.0.0.1');
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...dependencies,
    url,
    api: createApiClient(url),
    logLines,
    runJobs: () => runOnce(createWorkerOptions(dependencies)),
    async close() {
      await server.close();
      await dependencies.pool.end();
      await database.drop();
    },
  };
}
