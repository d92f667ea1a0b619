import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { createSeeker, createStaff, createUser } from '../../../test/fixtures/users.ts';
import { sendDuringUpdate } from '../../../test/locks.ts';
import { test } from '../../../test/test.ts';
import { TODAY } from '../../../test/testClock.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { queryRows } from '../../db/query.ts';
import { generateShortCode } from '../../tokens/shortCode.ts';

vi.mock('../../tokens/shortCode.ts', { spy: true });

async function createScenario(server: TestServer, values?: Parameters<typeof createFair>[1]) {
  const fair = await createFair(server, values);
  return { fair, seeker: await createSeeker(server), path: `/fairs/${fair.id}/reservation` };
}

async function selectStatuses(server: TestServer): Promise<string[]> {
  const rows = await queryRows<{ status: string }>(server.pool, 'SELECT status FROM reservations');
  return rows.map(({ status }) => status);
}

test('reserves a scheduled fair with a question', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  const { body } = await seeker.api.put(path, { note: ' Is there a cloakroom? ' });

  expect(body).toMatchObject({ status: 'reserved', note: 'Is there a cloakroom?' });
  expect((await seeker.api.get('/fairs')).body.items[0].reservation).toEqual(body);
});

test('stores a blank question as null', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  expect((await seeker.api.put(path, { note: '\u3000' })).body.note).toBeNull();
});

test('rejects a question above 500 code points', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  const { body } = await seeker.api.put(path, { note: 'あ'.repeat(501) });

  expect(body.fieldErrors).toMatchObject([{ field: 'note' }]);
});

test('assigns a number without 0, O, 1 or I', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  const { body } = await seeker.api.put(path, {});

  expect(body.number).toMatch(/^[2-9A-HJ-NP-Z]{3}-[2-9A-HJ-NP-Z]{3}$/);
});

test('generates another number when the first is taken in the fair', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, await createSeeker(server), fair, { number: 'AAA-AAA' });
  vi.mocked(generateShortCode).mockReturnValueOnce('AAA-AAA').mockReturnValueOnce('BBB-BBB');

  expect((await seeker.api.put(path, {})).body.number).toBe('BBB-BBB');
});

test('returns one reservation to simultaneous requests', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  const responses = await Promise.all(Array.from({ length: 8 }, () => seeker.api.put(path, {})));

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(await selectStatuses(server)).toEqual(['reserved']);
});

test('accepts a retry after reservations have ended', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server, { status: 'open' });
  const reservation = await createReservation(server, seeker, fair);

  expect((await seeker.api.put(path, {})).body.id).toBe(reservation.id);
});

test('keeps a check-in when the request is repeated', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createCheckedInReservation(server, seeker, fair);

  expect((await seeker.api.put(path, {})).body.status).toBe('checked_in');
});

test('reactivates the same reservation after a cancellation', async ({ server }) => {
  const { seeker, path } = await createScenario(server);
  const firstResponse = await seeker.api.put(path, {});
  await seeker.api.delete(path);

  expect((await seeker.api.put(path, {})).body).toEqual(firstResponse.body);
});

test('rejects a reactivation after reservations have ended', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server, { status: 'open' });
  await createReservation(server, seeker, fair, { status: 'cancelled' });

  expect((await seeker.api.put(path, {})).body.code).toBe('fair_not_reservable');
});

test('reserves a fair that is not the nearest of its format', async ({ server }) => {
  await createFair(server);
  const { seeker, path } = await createScenario(server, { date: '2027-03-20' });

  expect((await seeker.api.put(path, {})).status).toBe(200);
});

test('reserves a later fair after its closing hour today', async ({ server }) => {
  const { seeker, path } = await createScenario(server, { date: '2027-01-24', closeAt: '17:00' });
  server.clock.setJapanTime(TODAY, '21:00');

  expect((await seeker.api.put(path, {})).status).toBe(200);
});

test('reserves at closeAt', async ({ server }) => {
  const { seeker, path } = await createScenario(server, { closeAt: '17:00' });
  server.clock.setJapanTime(TODAY, '17:00:00');

  expect((await seeker.api.put(path, {})).status).toBe(200);
});

test('rejects a reservation one second after closeAt', async ({ server }) => {
  const { seeker, path } = await createScenario(server, { closeAt: '17:00' });
  server.clock.setJapanTime(TODAY, '17:00:01');

  expect((await seeker.api.put(path, {})).body.code).toBe('fair_not_reservable');
});

test.for(['open', 'closed', 'cancelled'] as const)(
  'rejects a reservation for a fair with status %s',
  async (status, { server }) => {
    const { seeker, path } = await createScenario(server, { status });

    expect((await seeker.api.put(path, {})).body.code).toBe('fair_not_reservable');
  },
);

test('rejects a reservation that races with the cancellation of the fair', async ({ server }) => {
  const { seeker, path } = await createScenario(server);

  const { body } = await sendDuringUpdate(server, `UPDATE fairs SET status = 'cancelled'`, () =>
    seeker.api.put(path, {}),
  );

  expect(body.code).toBe('fair_not_reservable');
});

test('requires a profile', async ({ server }) => {
  const { path } = await createScenario(server);
  const user = await createUser(server, 'seeker');

  expect((await user.api.put(path, {})).body.code).toBe('profile_required');
});

test('forbids staff to reserve', async ({ server }) => {
  const { path } = await createScenario(server);
  const staff = await createStaff(server);

  expect((await staff.api.put(path, {})).status).toBe(403);
});

test('responds with 404 for an unknown fair', async ({ server }) => {
  const seeker = await createSeeker(server);

  expect((await seeker.api.put(`/fairs/${randomUUID()}/reservation`, {})).status).toBe(404);
});

test('cancels a reservation before check-in', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, seeker, fair);

  await seeker.api.delete(path);

  expect(await selectStatuses(server)).toEqual(['cancelled']);
});

test('accepts a repeated cancellation', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, seeker, fair, { status: 'cancelled' });

  expect((await seeker.api.delete(path)).status).toBe(204);
});

test("leaves another seeker's reservation when cancelling", async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, await createSeeker(server), fair);

  expect((await seeker.api.delete(path)).body.code).toBe('no_reservation');
  expect(await selectStatuses(server)).toEqual(['reserved']);
});

test('rejects a cancellation after check-in', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createCheckedInReservation(server, seeker, fair);

  expect((await seeker.api.delete(path)).body.code).toBe('already_checked_in');
});

test('rejects a cancellation that races with the check-in', async ({ server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, seeker, fair);
  const checkInSql = `UPDATE reservations SET status = 'checked_in', checked_in_at = created_at`;

  const { body } = await sendDuringUpdate(server, checkInSql, () => seeker.api.delete(path));

  expect(body.code).toBe('already_checked_in');
});

test.for(['PUT', 'DELETE'])('sends checkIn.changed to staff on %s', async (method, { server }) => {
  const { fair, seeker, path } = await createScenario(server);
  await createReservation(server, seeker, fair);

  const events = await recordEvents(server, () => seeker.api.sendRequest(method, path, {}));

  expect(events).toContainEqual({
    audiences: ['staff'],
    event: { type: 'checkIn.changed', fairId: fair.id },
  });
});
