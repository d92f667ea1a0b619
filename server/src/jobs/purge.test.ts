import { expect } from 'vitest';
import { createSeeker } from '../../test/fixtures/users.ts';
import { test } from '../../test/test.ts';
import type { TestServer } from '../../test/testServer.ts';
import { purgeExpiredRows } from './purge.ts';

const TABLES = ['sign_in_codes', 'passkey_challenges', 'sessions', 'rate_limits'];

async function createExpiringRows(server: TestServer): Promise<void> {
  await createSeeker(server);
  await server.api.post('/auth/code/request', { email: 'haruka@example.test' });
  await server.api.post('/auth/passkey/assert/options');
  // The rate limiter reads the system's clock instead of the test's.
  const expiresAtMs = server.clock.now().getTime() + 60_000;
  await server.pool.query('UPDATE rate_limits SET expire = $1', [expiresAtMs]);
}

async function listNonEmptyTables({ pool }: TestServer): Promise<string[]> {
  const results = await Promise.all(TABLES.map((table) => pool.query(`SELECT FROM ${table}`)));
  return TABLES.filter((_table, index) => results[index]?.rowCount);
}

test('keeps the rows that have not expired', async ({ server }) => {
  await createExpiringRows(server);

  await purgeExpiredRows(server);

  expect(await listNonEmptyTables(server)).toEqual(TABLES);
});

test('deletes the rows that have expired', async ({ server }) => {
  await createExpiringRows(server);
  server.clock.advanceSeconds(90 * 24 * 60 * 60);

  await purgeExpiredRows(server);

  expect(await listNonEmptyTables(server)).toEqual([]);
});
