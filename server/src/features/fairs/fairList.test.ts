import { expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { insertRow } from '../../../test/fixtures/insertRow.ts';
import { createSeeker, type TestUser } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import { addDays, getJapanInstant } from '../../time/japanTime.ts';
import type { Fair } from './schemas.ts';

async function listFairs(user: TestUser, path = '/fairs'): Promise<Fair[]> {
  return (await user.api.get(path)).body.items;
}

async function getCurrentFairIds(user: TestUser): Promise<string[]> {
  return (await listFairs(user)).filter(({ isCurrent }) => isCurrent).map(({ id }) => id);
}

test('lists fairs nearest first, cancelled ones included', async ({ server }) => {
  const laterFair = await createFair(server, { date: addDays(TODAY, 7) });
  const cancelledFair = await createFair(server, { status: 'cancelled' });

  const fairs = await listFairs(await createSeeker(server));

  expect(fairs).toMatchObject([{ id: cancelledFair.id }, { id: laterFair.id }]);
});

test('lists a fair until the last second of its date in Japan', async ({ server }) => {
  await createFair(server);
  server.clock.setJapanTime(TODAY, '23:59:59');

  expect(await listFairs(await createSeeker(server))).toMatchObject([{ isReservable: false }]);
});

test('omits a fair from midnight in Japan', async ({ server }) => {
  await createFair(server);
  server.clock.setJapanTime(addDays(TODAY, 1), '00:00');

  expect(await listFairs(await createSeeker(server))).toEqual([]);
});

test('orders seminars by their start', async ({ server }) => {
  const fair = await createFair(server);
  for (const time of ['14:00', '12:00']) {
    const startAt = getJapanInstant(TODAY, time);
    await insertRow(server.pool, 'seminars', { fairId: fair.id, title: time, startAt, room: 'A' });
  }

  const fairs = await listFairs(await createSeeker(server));

  expect(fairs).toMatchObject([{ seminars: [{ title: '12:00' }, { title: '14:00' }] }]);
});

test('counts only visible exhibits', async ({ server }) => {
  const fair = await createFair(server);
  await createExhibit(server, await createCompany(server), fair);
  await createExhibit(server, await createCompany(server), fair, {
    boothNo: 'A-05',
    publishedAt: null,
  });

  expect(await listFairs(await createSeeker(server))).toMatchObject([{ exhibitorCount: 1 }]);
});

test("omits another seeker's reservation and points", async ({ server }) => {
  await createCheckedInReservation(server, await createSeeker(server), await createFair(server));

  const fairs = await listFairs(await createSeeker(server));

  expect(fairs).toMatchObject([{ reservation: null, pointBalance: 0 }]);
});

test('keeps the balances of two fairs on one day apart', async ({ server }) => {
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, await createFair(server));
  await createReservation(server, seeker, await createFair(server, { format: 'engineer' }));

  expect(await listFairs(seeker)).toMatchObject([{ pointBalance: 300 }, { pointBalance: 0 }]);
});

test('marks the fair with the latest check-in as current', async ({ server }) => {
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, await createFair(server));
  server.clock.advanceSeconds(60);
  const engineerFair = await createFair(server, { format: 'engineer' });
  await createCheckedInReservation(server, seeker, engineerFair);

  expect(await getCurrentFairIds(seeker)).toEqual([engineerFair.id]);
});

test('marks the nearest reserved fair as current without a check-in', async ({ server }) => {
  const seeker = await createSeeker(server);
  await createReservation(server, seeker, await createFair(server), { status: 'cancelled' });
  const reservedFair = await createFair(server, { date: addDays(TODAY, 7) });
  await createReservation(server, seeker, reservedFair);
  await createReservation(server, seeker, await createFair(server, { date: addDays(TODAY, 14) }));

  expect(await getCurrentFairIds(seeker)).toEqual([reservedFair.id]);
});

test('marks the nearest uncancelled fair as current without a reservation', async ({ server }) => {
  await createFair(server, { status: 'cancelled' });
  const nearestFair = await createFair(server, { date: addDays(TODAY, 7) });
  await createFair(server, { date: addDays(TODAY, 14) });

  expect(await getCurrentFairIds(await createSeeker(server))).toEqual([nearestFair.id]);
});

test("omits today's fair from the past fairs", async ({ server }) => {
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, await createFair(server));
  server.clock.setJapanTime(TODAY, '23:59:59');

  expect(await listFairs(seeker, '/me/past-fairs')).toEqual([]);
});

test('lists attended past fairs newest first from midnight in Japan', async ({ server }) => {
  const seeker = await createSeeker(server);
  const olderFair = await createFair(server, { date: addDays(TODAY, -7) });
  const newerFair = await createFair(server);
  await createCheckedInReservation(server, seeker, olderFair);
  await createCheckedInReservation(server, seeker, newerFair);
  server.clock.setJapanTime(addDays(TODAY, 1), '00:00');

  const fairs = await listFairs(seeker, '/me/past-fairs');

  expect(fairs).toMatchObject([{ id: newerFair.id }, { id: olderFair.id }]);
});

test('omits a past fair without a check-in', async ({ server }) => {
  const seeker = await createSeeker(server);
  await createReservation(server, seeker, await createFair(server, { date: addDays(TODAY, -1) }));

  expect(await listFairs(seeker, '/me/past-fairs')).toEqual([]);
});
