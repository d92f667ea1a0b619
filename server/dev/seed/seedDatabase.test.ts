import { expect } from 'vitest';
import { queryRow, queryRows } from '../../src/db/query.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { addDays } from '../../src/time/japanTime.ts';
import { createApiClient } from '../../test/apiClient.ts';
import { test } from '../../test/test.ts';
import { TODAY } from '../../test/testClock.ts';
import { seedDatabase } from './seedDatabase.ts';

const SEEDED_TABLES = [
  'companies',
  'job_postings',
  'fairs',
  'seminars',
  'exhibits',
  'gift_brands',
  'users',
  'profiles',
  'reservations',
  'interviews',
  'conversations',
  'point_entries',
];

function readSeededRows(server) {
  return Promise.all(
    SEEDED_TABLES.map((table) => queryRows(server.pool, `SELECT * FROM ${table} ORDER BY 1`)),
  );
}

async function signInAs(server, role) {
  const user = await queryRow(server.pool, 'SELECT id FROM users WHERE email = $1', [
    `${role}@example.test`,
  ]);
  return createApiClient(server.url, await createSession(server, user.id));
}

async function listSeekerFairs(server) {
  const api = await signInAs(server, 'seeker');
  return (await api.get('/fairs')).body.items;
}

test('changes nothing on a second run', async ({ server }) => {
  await seedDatabase(server);
  const expectedRows = await readSeededRows(server);
  server.clock.advanceSeconds(3600);

  await seedDatabase(server);

  expect(await readSeededRows(server)).toEqual(expectedRows);
});

test.for(['00:00:00', '23:59:59'])(
  'creates a reservable general fair today with every exhibitor visible at %s',
  async (time, { server }) => {
    server.clock.setJapanTime(TODAY, time);

    await seedDatabase(server);

    const [fair] = await listSeekerFairs(server);
    expect(fair).toMatchObject({
      format: 'general',
      date: TODAY,
      isReservable: true,
      reservation: null,
      exhibitorCount: 40,
    });
  },
);

test.for([3, 7, 14])(
  'has one reservable general fair on the day of a run %i days later',
  async (dayCount, { server }) => {
    await seedDatabase(server);
    const date = addDays(TODAY, dayCount);
    server.clock.setJapanTime(date, '21:00');

    await seedDatabase(server);

    const fairs = await listSeekerFairs(server);
    expect(fairs.filter((fair) => fair.date === date && fair.format === 'general')).toMatchObject([
      { isReservable: true },
    ]);
  },
);

test('creates fairs of both formats within and beyond the publishing window', async ({
  server,
}) => {
  await seedDatabase(server);

  const [, ...upcomingFairs] = await listSeekerFairs(server);

  const descriptions = upcomingFairs.map(
    ({ format, exhibitorCount }) => `${format} ${exhibitorCount > 0 ? 'published' : 'hidden'}`,
  );
  expect(descriptions.sort()).toEqual([
    'engineer hidden',
    'engineer published',
    'general hidden',
    'general published',
  ]);
});

test("gives the test recruiter a booth code at today's fair", async ({ server }) => {
  await seedDatabase(server);
  const [fair] = await listSeekerFairs(server);
  const api = await signInAs(server, 'recruiter');

  const response = await api.get(`/fairs/${fair.id}/booth-token`);

  expect(response.status).toBe(200);
});

test('gives attendees the points of their check-ins and interviews', async ({ server }) => {
  await seedDatabase(server);

  const totals = await queryRows(
    server.pool,
    'SELECT reason, sum(amount)::int AS total FROM point_entries GROUP BY reason ORDER BY reason',
  );

  expect(totals).toEqual([
    { reason: 'interview', total: 5 * 100 },
    { reason: 'reserved_attendance', total: 7 * 300 },
  ]);
});
