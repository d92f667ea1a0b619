import { expect } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { createRecruiter, createSeeker, type TestUser } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import { addDays } from '../../time/japanTime.ts';

async function getInitialFairId({ api }: TestUser) {
  return (await api.get('/me')).body.initialFairId;
}

test("is the seeker's current fair", async ({ server }) => {
  const seeker = await createSeeker(server);
  await createFair(server);
  const reservedFair = await createFair(server, { date: addDays(TODAY, 7) });
  await createReservation(server, seeker, reservedFair);

  expect(await getInitialFairId(seeker)).toBe(reservedFair.id);
});

test('is the last attended fair when none is upcoming', async ({ server }) => {
  const seeker = await createSeeker(server);
  const fair = await createFair(server);
  await createCheckedInReservation(server, seeker, fair);
  server.clock.setJapanTime(addDays(TODAY, 1), '00:00');

  expect(await getInitialFairId(seeker)).toBe(fair.id);
});

test('is null without a fair', async ({ server }) => {
  expect(await getInitialFairId(await createSeeker(server))).toBeNull();
});

test("is the latest fair up to today at which a recruiter's company exhibits", async ({
  server,
}) => {
  const company = await createCompany(server);
  const olderFair = await createFair(server, { date: addDays(TODAY, -14) });
  const latestFair = await createFair(server, { date: addDays(TODAY, -7) });
  const futureFair = await createFair(server, { date: addDays(TODAY, 7) });
  for (const fair of [olderFair, latestFair, futureFair])
    await createExhibit(server, company, fair);

  expect(await getInitialFairId(await createRecruiter(server, company))).toBe(latestFair.id);
});
