import { expect } from 'vitest';
import { createBooth, createCheckedInSeeker } from '../../../test/fixtures/interviews.ts';
import { sendDuringUpdate } from '../../../test/locks.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { getBalance } from '../points/ledger.ts';

/** Confirms a scan while a transaction holds the reservation's lock and then commits `sql`. */
async function confirmDuringStatement(server: TestServer, sql: string) {
  const { fair, token } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);

  const lockingSql = `SELECT FROM reservations FOR UPDATE; ${sql}`;
  const confirmScan = () => seeker.api.post('/interviews', { token });
  return (await sendDuringUpdate(server, lockingSql, confirmScan)).body;
}

test('creates one interview from 20 simultaneous confirmations', async ({ server }) => {
  const { fair, token } = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, fair);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => seeker.api.post('/interviews', { token })),
  );

  const results = responses.map(({ body }) => body.result).sort();
  expect(results).toEqual([...Array(19).fill('already_interviewed'), 'ok']);
  expect(await getBalance(server.pool, seeker.id, fair.id)).toBe(400);
});

test('refuses a confirmation that waited for an undone check-in', async ({ server }) => {
  const sql = "UPDATE reservations SET status = 'reserved', checked_in_at = NULL";

  expect((await confirmDuringStatement(server, sql)).result).toBe('not_checked_in');
});

test('refuses a confirmation that waited for the fair to close', async ({ server }) => {
  const sql = "UPDATE fairs SET status = 'closed'";

  expect((await confirmDuringStatement(server, sql)).result).toBe('fair_not_active');
});

test('refuses a confirmation that waited for the profile to be deleted', async ({ server }) => {
  expect((await confirmDuringStatement(server, 'DELETE FROM profiles')).code).toBe(
    'profile_required',
  );
});
