import { parseCrontab } from 'graphile-worker';
import { expect } from 'vitest';
import { createFair, createReservation } from '../../test/fixtures/fairs.ts';
import { createSeeker } from '../../test/fixtures/users.ts';
import { test } from '../../test/test.ts';
import { TODAY } from '../../test/testClock.ts';
import type { TestServer } from '../../test/testServer.ts';
import { queryRows } from '../db/query.ts';
import { CRONTAB } from './tasks.ts';

/** Runs each task of the crontab once, through the job queue. */
async function runScheduledTasks(server: TestServer): Promise<void> {
  for (const { task } of parseCrontab(CRONTAB)) {
    await queryRows(server.pool, 'SELECT graphile_worker.add_job($1)', [task]);
  }
  await server.runJobs();
}

test('the schedule closes a fair whose date has ended', async ({ server }) => {
  await createFair(server, { date: '2027-01-22' });

  await runScheduledTasks(server);

  expect(await queryRows(server.pool, 'SELECT status FROM fairs')).toEqual([{ status: 'closed' }]);
});

test('the schedule sends reminders', async ({ server }) => {
  await createReservation(server, await createSeeker(server), await createFair(server));
  server.clock.setJapanTime(TODAY, '08:00');

  await runScheduledTasks(server);

  expect(server.pushSender.sent).toMatchObject([{ category: 'reminders' }]);
});

test('the schedule purges expired sessions', async ({ server }) => {
  await createSeeker(server);
  server.clock.advanceSeconds(90 * 24 * 60 * 60);

  await runScheduledTasks(server);

  expect(await queryRows(server.pool, 'SELECT id FROM sessions')).toEqual([]);
});
