import { expect } from 'vitest';
import { test } from '../test/test.ts';

test('omits the row values of a constraint violation', async ({ server }) => {
  const err = await server.pool
    .query(`INSERT INTO users (role, display_name, created_at) VALUES ('none', 'Mizuno', now())`)
    .catch((error) => error);

  server.logger.error({ err }, 'Failed');

  expect(server.logLines.at(-1)).toContain('violates check constraint');
  expect(server.logLines.at(-1)).not.toContain('Mizuno');
});

test('omits the input that PostgreSQL quotes in a message', async ({ server }) => {
  const err = await server.pool.query('SELECT $1::uuid', ['Mizuno']).catch((error) => error);

  server.logger.error({ err }, 'Failed');

  expect(server.logLines.at(-1)).toContain('"code":"22P02"');
  expect(server.logLines.at(-1)).not.toContain('Mizuno');
});

test('redacts addresses in an error and in the log message', ({ server }) => {
  const err = new Error('550 <mizuno@example.test>: unknown user');

  server.logger.error({ err }, `Task failed: ${err.stack}`);

  expect(server.logLines.at(-1)).toContain('550 <[address]>: unknown user');
  expect(server.logLines.at(-1)).not.toContain('mizuno');
});
