import { expect, vi } from 'vitest';
import { createStaff } from '../../test/fixtures/users.ts';
import { test } from '../../test/test.ts';
import { queryOptionalRow, runTransaction } from './query.ts';

test('a request whose connection is terminated gets 503, and the next one succeeds', async ({
  server,
}) => {
  const staff = await createStaff(server);

  const response = await runTransaction(server.pool, async (transaction) => {
    await transaction.query('LOCK TABLE sessions');
    const blockedResponse = staff.api.get('/me');
    await vi.waitUntil(
      () =>
        queryOptionalRow(
          server.pool,
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        ),
      10_000,
    );
    return blockedResponse;
  });

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  expect((await staff.api.get('/me')).status).toBe(200);
});

test('the pool replaces a connection that is lost inside a transaction', async ({ server }) => {
  const transaction = runTransaction(server.pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toThrow();
  expect((await server.api.get('/health')).status).toBe(200);
});

test('statements have a timeout', async ({ server }) => {
  const { rows } = await server.pool.query('SHOW statement_timeout');

  expect(rows).toEqual([{ statement_timeout: '10s' }]);
});
