import { expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { getJapanInstant } from '../../time/japanTime.ts';
import { sendScheduledNotifications } from './scheduledNotifications.ts';

const FAIR_DATE = '2027-01-30';

async function reserveFair(server, reservationValues = {}) {
  const fair = await createFair(server, { date: FAIR_DATE });
  await createReservation(server, await createSeeker(server), fair, reservationValues);
  return fair;
}

async function publishExhibit(server, fair, date, time) {
  const publishedAt = getJapanInstant(date, time);
  await createExhibit(server, await createCompany(server), fair, { publishedAt });
}

async function runSchedule(server, date, time) {
  server.clock.setJapanTime(date, time);
  await sendScheduledNotifications(server);
}

function getSentKinds(server) {
  return server.pushSender.sent.map(({ payload }) => payload.data.kind);
}

test.for([
  { date: '2027-01-29', time: '17:59', expectedKinds: [] },
  { date: '2027-01-29', time: '18:00', expectedKinds: ['fair_tomorrow'] },
  { date: '2027-01-29', time: '21:00', expectedKinds: [] },
  { date: FAIR_DATE, time: '07:59', expectedKinds: [] },
  { date: FAIR_DATE, time: '08:00', expectedKinds: ['fair_today'] },
])('sends $expectedKinds on $date at $time', async ({ date, time, expectedKinds }, { server }) => {
  await reserveFair(server);

  await runSchedule(server, date, time);

  expect(getSentKinds(server)).toEqual(expectedKinds);
});

test('sends one reminder when several runs overlap', async ({ server }) => {
  await reserveFair(server);

  await Promise.all(Array.from({ length: 5 }, () => runSchedule(server, FAIR_DATE, '08:00')));

  expect(getSentKinds(server)).toEqual(['fair_today']);
});

test('sends no reminder for a cancelled reservation', async ({ server }) => {
  await reserveFair(server, { status: 'cancelled' });

  await runSchedule(server, FAIR_DATE, '08:00');

  expect(getSentKinds(server)).toEqual([]);
});

test('sends at most one digest a day', async ({ server }) => {
  const fair = await reserveFair(server);
  await publishExhibit(server, fair, '2027-01-24', '09:00');
  await publishExhibit(server, fair, '2027-01-24', '13:00');

  await runSchedule(server, '2027-01-24', '12:00');
  await runSchedule(server, '2027-01-24', '14:00');

  expect(getSentKinds(server)).toEqual(['exhibitors_published']);
});

test("includes an exhibit published after a digest in the next day's", async ({ server }) => {
  const fair = await reserveFair(server);
  await publishExhibit(server, fair, '2027-01-24', '09:00');
  await publishExhibit(server, fair, '2027-01-24', '13:00');
  await runSchedule(server, '2027-01-24', '12:00');

  await runSchedule(server, '2027-01-25', '12:00');

  expect(getSentKinds(server)).toHaveLength(2);
});

test('sends no digest on a day without a new exhibit', async ({ server }) => {
  await publishExhibit(server, await reserveFair(server), '2027-01-24', '09:00');
  await runSchedule(server, '2027-01-24', '12:00');

  await runSchedule(server, '2027-01-25', '12:00');

  expect(getSentKinds(server)).toHaveLength(1);
});

test('sends no digest at night', async ({ server }) => {
  await publishExhibit(server, await reserveFair(server), '2027-01-24', '21:30');

  await runSchedule(server, '2027-01-24', '22:00');

  expect(getSentKinds(server)).toEqual([]);
});

test('sends no digest before the publishing window opens', async ({ server }) => {
  const fair = await createFair(server, { date: '2027-03-01' });
  await createReservation(server, await createSeeker(server), fair);
  await publishExhibit(server, fair, '2027-01-24', '09:00');

  await runSchedule(server, '2027-01-24', '12:00');

  expect(getSentKinds(server)).toEqual([]);
});
