import { expect } from 'vitest';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

test("prefers a check-in to a reservation at the day's earlier fair", async ({ server }) => {
  const seeker = await createSeeker(server);
  await createReservation(server, seeker, await createFair(server, { openAt: '10:00' }));
  await createCheckedInReservation(server, seeker, await createFair(server, { openAt: '13:00' }));

  const { items } = (await seeker.api.get('/fairs')).body;

  expect(items).toMatchObject([{ isCurrent: false }, { openAt: '13:00', isCurrent: true }]);
});

test("follows the latest check-in back to the day's earlier fair", async ({ server }) => {
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, await createFair(server, { openAt: '11:00' }));
  server.clock.advanceSeconds(60);
  await createCheckedInReservation(server, seeker, await createFair(server, { openAt: '10:00' }));

  const { items } = (await seeker.api.get('/fairs')).body;

  expect(items).toMatchObject([{ openAt: '10:00', isCurrent: true }, { isCurrent: false }]);
});
