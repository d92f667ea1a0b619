import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCheckedInReservation, createFair } from '../../../test/fixtures/fairs.ts';
import { createExitScenario, getPoints, meetCompany } from '../../../test/fixtures/gifts.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { runTransaction } from '../../db/query.ts';
import { appendPointEntry } from './ledger.ts';
import { expirePoints, voidPoints } from './settlement.ts';

function runExpiration({ pool, clock }: TestServer, fair: { id: string }) {
  return runTransaction(pool, (transaction) => expirePoints(transaction, fair.id, clock.now()));
}

test('counts one gift unit per full 500 points', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);

  expect(await getPoints(scenario)).toMatchObject({ balance: 1100, giftUnitCount: 2 });
});

test('lists entries newest first and names the company met', async ({ server }) => {
  const scenario = await createExitScenario(server, 300);
  const company = await meetCompany(server, scenario.seeker, scenario.fair, 'Seto Ceramics Lab');

  expect((await getPoints(scenario)).entries).toMatchObject([
    { reason: 'interview', amount: 100, company: { id: company.id, name: 'Seto Ceramics Lab' } },
    { reason: 'reserved_attendance', amount: 300, company: null },
  ]);
});

test('keeps the balances of two fairs on one day apart', async ({ server }) => {
  const scenario = await createExitScenario(server, 400);
  const otherFair = await createFair(server, { format: 'engineer' });
  await createCheckedInReservation(server, scenario.seeker, otherFair);

  expect(await getPoints(scenario)).toMatchObject({ balance: 400, giftUnitCount: 0 });
});

test('answers 404 for an unknown fair', async ({ server }) => {
  const { seeker } = await createExitScenario(server, 300);

  expect((await seeker.api.get(`/fairs/${randomUUID()}/points`)).status).toBe(404);
});

test('rejects an update of the ledger', async ({ server }) => {
  await createExitScenario(server, 300);

  await expect(server.pool.query('UPDATE point_entries SET amount = 1')).rejects.toThrow(
    'append-only',
  );
});

test('rejects a deletion from the ledger', async ({ server }) => {
  await createExitScenario(server, 300);

  await expect(server.pool.query('DELETE FROM point_entries')).rejects.toThrow('append-only');
});

test('locks the reservation row during a write to the ledger', async ({ server }) => {
  const { seeker, fair } = await createExitScenario(server, 300);

  const unlockedRows = await runTransaction(server.pool, async (transaction) => {
    await appendPointEntry(transaction, {
      userId: seeker.id,
      fairId: fair.id,
      reason: 'interview',
      amount: 100,
      refId: randomUUID(),
      createdAt: server.clock.now(),
    });
    // The foreign key's own lock does not conflict with FOR SHARE.
    return (await server.pool.query('SELECT id FROM reservations FOR SHARE SKIP LOCKED')).rows;
  });

  expect(unlockedRows).toEqual([]);
});

test('expires only the remainder below 500', async ({ server }) => {
  const scenario = await createExitScenario(server, 700);

  await runExpiration(server, scenario.fair);

  const { balance, entries } = await getPoints(scenario);
  expect(balance).toBe(500);
  expect(entries[0]).toMatchObject({ reason: 'expiration', amount: -200 });
});

test('returns only the users whose points expired', async ({ server }) => {
  const { fair, seeker } = await createExitScenario(server, 400);
  await createExitScenario(server, 500, { fair });
  await createExitScenario(server, 400);

  expect(await runExpiration(server, fair)).toEqual([seeker.id]);
});

test('writes one expiration entry for concurrent and repeated runs', async ({ server }) => {
  const scenario = await createExitScenario(server, 700);

  await Promise.all(Array.from({ length: 5 }, () => runExpiration(server, scenario.fair)));
  await runExpiration(server, scenario.fair);

  const { entries } = await getPoints(scenario);
  expect(entries.filter(({ reason }: { reason: string }) => reason === 'expiration')).toHaveLength(
    1,
  );
});

test("voids the user's balance at every fair", async ({ server }) => {
  const scenario = await createExitScenario(server, 600);
  const otherFair = await createFair(server, { format: 'engineer' });
  await createCheckedInReservation(server, scenario.seeker, otherFair);

  await runTransaction(server.pool, (transaction) =>
    voidPoints(transaction, scenario.seeker.id, server.clock.now()),
  );

  expect((await getPoints(scenario)).balance).toBe(0);
  expect((await getPoints({ ...scenario, fair: otherFair })).balance).toBe(0);
});
