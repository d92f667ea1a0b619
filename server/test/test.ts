import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './testServer.ts';

const PINO_ERROR_LEVEL = '"level":50';

/** Vitest's `test` with a `server` fixture: a running server on an empty, migrated database. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({ onTestFailed }, use) => {
    const server = await startTestServer();
    onTestFailed(() => {
      console.error(server.logLines.filter((line) => line.includes(PINO_ERROR_LEVEL)).join(''));
    });
    await use(server);
    await server.close();
  },
});
