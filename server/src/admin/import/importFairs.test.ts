import { expect } from 'vitest';
import { createCheckedInReservation } from '../../../test/fixtures/fairs.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { FAIR_ROW, importRows, SEMINAR_ROW } from '../../../test/fixtures/workbook.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { changeFairStatus } from '../../features/fairs/lifecycle.ts';

const PUBLISH_HEADER = 'Publish exhibitors from';

async function getListedFair(server: TestServer) {
  const seeker = await createSeeker(server);
  return (await seeker.api.get('/fairs')).body.items[0];
}

function importFair(server: TestServer, values: Record<string, string | null> = {}) {
  return importRows(server, { Fairs: [{ ...FAIR_ROW, ...values }] });
}

test('announces a new fair once', async ({ server }) => {
  const seeker = await createSeeker(server);

  await importFair(server, { Date: '2027/2/20' });
  await importFair(server, { Date: '2027/2/20', 'Venue name': 'Port Messe' });
  await server.runJobs();

  expect((await seeker.api.get('/me/notifications')).body.items).toHaveLength(1);
});

test('announces a new date only to the seekers who have reserved the fair', async ({ server }) => {
  await importFair(server);
  await server.runJobs();
  const [reserver, otherSeeker] = [await createSeeker(server), await createSeeker(server)];
  await reserver.api.put(`/fairs/${(await getListedFair(server)).id}/reservation`, {});

  await importFair(server, { Date: '2027/2/20' });
  await server.runJobs();

  expect((await reserver.api.get('/me/notifications')).body.items).toMatchObject([
    { kind: 'fair_announced', fair: { date: '2027-02-20' } },
  ]);
  expect((await otherSeeker.api.get('/me/notifications')).body.items).toEqual([]);
});

test('does not announce a past fair', async ({ server }) => {
  const seeker = await createSeeker(server);

  await importFair(server, { Date: '2026/11/7' });
  await server.runJobs();

  expect((await seeker.api.get('/me/notifications')).body.items).toEqual([]);
});

test('warns of a new fair in the past, as Excel dates "1/23" in the current year', async ({
  server,
}) => {
  const { warnings } = await importFair(server, { Date: '2026/1/23' });

  expect(warnings).toEqual([expect.stringContaining('2026-01-23')]);
});

test('does not warn of a past fair that is already imported', async ({ server }) => {
  await importFair(server, { Date: '2026/1/23' });

  const { warnings } = await importFair(server, { Date: '2026/1/23', 'Venue name': 'Port Messe' });

  expect(warnings).toEqual([]);
});

test('the default publishing date stays 14 days before a moved fair', async ({ server }) => {
  await importFair(server);

  await importFair(server, { Date: '2027/2/20' });

  expect((await getListedFair(server)).exhibitorPublishFrom).toBe('2027-02-06');
});

test('a chosen publishing date survives a move of the fair', async ({ server }) => {
  await importFair(server, { [PUBLISH_HEADER]: '2027/1/5' });

  await importFair(server, { Date: '2027/2/20' });

  expect((await getListedFair(server)).exhibitorPublishFrom).toBe('2027-01-05');
});

test('a seminar that the workbook omits moves with its fair', async ({ server }) => {
  await importRows(server, {
    Fairs: [FAIR_ROW],
    Seminars: [{ ...SEMINAR_ROW, 'Starts at': '8:30' }],
  });

  await importFair(server, { Date: '2027/2/20' });

  const [seminar] = (await getListedFair(server)).seminars;
  expect(new Date(seminar.startAt)).toEqual(new Date('2027-02-20T08:30:00+09:00'));
});

test('removes a withdrawn seminar', async ({ server }) => {
  await importRows(server, { Fairs: [FAIR_ROW], Seminars: [SEMINAR_ROW] });

  await importRows(server, { Seminars: [{ ...SEMINAR_ROW, Withdrawn: 'yes' }] });

  expect((await getListedFair(server)).seminars).toEqual([]);
});

test.for([
  { header: 'Date', value: '2026/1/23', cause: 'in the past' },
  { header: 'Closes at', value: '5:00', cause: 'after the opening time' },
  { header: PUBLISH_HEADER, value: '2027/1/24', cause: "after the fair's date" },
])('refuses $value for $header', async ({ header, value, cause }, { server }) => {
  await importFair(server);

  const { faults } = await importFair(server, { [header]: value });

  expect(faults).toMatchObject([{ header, message: expect.stringContaining(cause) }]);
});

test('refuses to move a cancelled fair', async ({ server }) => {
  await importFair(server);
  await changeFairStatus(server, (await getListedFair(server)).id, 'cancelled');

  const { faults } = await importFair(server, { Date: '2027/2/20' });

  expect(faults).toMatchObject([{ message: expect.stringContaining('The fair is cancelled') }]);
});

test('refuses to move a scheduled fair at which someone has checked in', async ({ server }) => {
  await importFair(server);
  await createCheckedInReservation(server, await createSeeker(server), await getListedFair(server));

  const { faults } = await importFair(server, { Date: '2027/2/20' });

  expect(faults).toMatchObject([{ message: expect.stringContaining('The fair has check-ins') }]);
});
