import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { queryRow, queryRows } from '../../db/query.ts';
import { addDays } from '../../time/japanTime.ts';
import { getBalance } from '../points/ledger.ts';
import { changeFairStatus, closeEndedFairs, countActiveReservations } from './lifecycle.ts';

async function selectStatus(server: TestServer, table: string, id: string): Promise<string> {
  const sql = `SELECT status FROM ${table} WHERE id = $1`;
  return (await queryRow<{ status: string }>(server.pool, sql, [id])).status;
}

async function createAttendedFair(server: TestServer) {
  const fair = await createFair(server);
  const seeker = await createSeeker(server);
  return { fair, seeker, reservation: await createCheckedInReservation(server, seeker, fair) };
}

test.for(['open', 'closed', 'cancelled'] as const)(
  'changes a scheduled fair to %s',
  async (status, { server }) => {
    const fair = await createFair(server);

    await changeFairStatus(server, fair.id, status);

    expect(await selectStatus(server, 'fairs', fair.id)).toBe(status);
  },
);

test.for(['closed', 'cancelled'] as const)('treats %s as final', async (status, { server }) => {
  const fair = await createFair(server, { status });

  await expect(changeFairStatus(server, fair.id, 'open')).rejects.toMatchObject({
    code: 'conflict',
  });
});

test.for([
  ['closed', 'cancelled'],
  ['cancelled', 'closed'],
] as const)('does not change a %s fair to %s', async ([status, newStatus], { server }) => {
  const fair = await createFair(server, { status });

  await expect(changeFairStatus(server, fair.id, newStatus)).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('rejects an unknown fair', async ({ server }) => {
  await expect(changeFairStatus(server, randomUUID(), 'open')).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('sends fairs.changed to everyone', async ({ server }) => {
  const fair = await createFair(server);

  const events = await recordEvents(server, () => changeFairStatus(server, fair.id, 'open'));

  expect(events).toContainEqual({ audiences: ['everyone'], event: { type: 'fairs.changed' } });
});

test('sends no event when the status is repeated', async ({ server }) => {
  const fair = await createFair(server, { status: 'closed' });

  expect(await recordEvents(server, () => changeFairStatus(server, fair.id, 'closed'))).toEqual([]);
});

test('cancels the reservations of a cancelled fair', async ({ server }) => {
  const { fair, reservation } = await createAttendedFair(server);

  await changeFairStatus(server, fair.id, 'cancelled');

  expect(await selectStatus(server, 'reservations', reservation.id)).toBe('cancelled');
});

test('keeps the reservations of a closed fair', async ({ server }) => {
  const { fair, reservation } = await createAttendedFair(server);

  await changeFairStatus(server, fair.id, 'closed');

  expect(await selectStatus(server, 'reservations', reservation.id)).toBe('checked_in');
});

test('announces a cancellation only to seekers with an active reservation', async ({ server }) => {
  const { fair, seeker } = await createAttendedFair(server);
  await createReservation(server, await createSeeker(server), fair, { status: 'cancelled' });

  await changeFairStatus(server, fair.id, 'cancelled');
  await server.runJobs();

  const recipients = await queryRows(server.pool, 'SELECT DISTINCT user_id FROM notifications');
  expect(recipients).toEqual([{ user_id: seeker.id }]);
});

test('counts the reservations that a cancellation affects', async ({ server }) => {
  const { fair } = await createAttendedFair(server);
  await createReservation(server, await createSeeker(server), fair);
  await createReservation(server, await createSeeker(server), fair, { status: 'cancelled' });

  expect(await countActiveReservations(server.pool, fair.id)).toBe(2);
});

test.for([
  { status: 'open', expectedBalance: 300 },
  { status: 'closed', expectedBalance: 0 },
  { status: 'cancelled', expectedBalance: 0 },
] as const)(
  'leaves $expectedBalance of 300 points when the fair becomes $status',
  async ({ status, expectedBalance }, { server }) => {
    const { fair, seeker } = await createAttendedFair(server);

    await changeFairStatus(server, fair.id, status);

    expect(await getBalance(server.pool, seeker.id, fair.id)).toBe(expectedBalance);
  },
);

test('sends points.changed to a seeker whose points expired', async ({ server }) => {
  const { fair, seeker } = await createAttendedFair(server);

  const events = await recordEvents(server, () => changeFairStatus(server, fair.id, 'closed'));

  expect(events).toContainEqual({
    audiences: [`user:${seeker.id}`],
    event: { type: 'points.changed', fairId: fair.id },
  });
});

test('keeps a fair scheduled until the last second of its date', async ({ server }) => {
  const fair = await createFair(server);
  server.clock.setJapanTime(TODAY, '23:59:59');

  await closeEndedFairs(server);

  expect(await selectStatus(server, 'fairs', fair.id)).toBe('scheduled');
});

test.for([
  { status: 'scheduled', expectedStatus: 'closed' },
  { status: 'open', expectedStatus: 'closed' },
  { status: 'cancelled', expectedStatus: 'cancelled' },
] as const)(
  'leaves a fair with status $status as $expectedStatus when its date ends in Japan',
  async ({ status, expectedStatus }, { server }) => {
    const fair = await createFair(server, { status });
    server.clock.setJapanTime(addDays(TODAY, 1), '00:00');

    await closeEndedFairs(server);

    expect(await selectStatus(server, 'fairs', fair.id)).toBe(expectedStatus);
  },
);
