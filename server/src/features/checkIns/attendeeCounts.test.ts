import { expect } from 'vitest';
import { createCheckedInReservation, createReservation } from '../../../test/fixtures/fairs.ts';
import { createReception, createRecordedExit } from '../../../test/fixtures/reception.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { changeFairStatus } from '../fairs/lifecycle.ts';

/** Creates a fair with one reserved and one checked-in attendee. */
async function createAttendees(server: TestServer) {
  const { fair, staff } = await createReception(server);
  const seeker = await createSeeker(server);
  const checkedInReservation = await createCheckedInReservation(server, seeker, fair);
  return { fair, staff, checkedInReservation };
}

test('leaves out cancelled reservations', async ({ server }) => {
  const { fair, staff } = await createAttendees(server);
  await createReservation(server, await createSeeker(server), fair, { status: 'cancelled' });

  const { body } = await staff.api.get(`/fairs/${fair.id}/attendee-counts`);

  expect(body).toEqual({ reserved: 2, checkedIn: 1, exited: 0 });
});

test('drops an undone check-in', async ({ server }) => {
  const { fair, staff, checkedInReservation } = await createAttendees(server);
  await staff.api.delete(`/fairs/${fair.id}/attendees/${checkedInReservation.id}/check-in`);

  const { body } = await staff.api.get(`/fairs/${fair.id}/attendee-counts`);

  expect(body).toEqual({ reserved: 2, checkedIn: 0, exited: 0 });
});

test('drops every reservation of a cancelled fair', async ({ server }) => {
  const { fair, staff } = await createAttendees(server);
  await changeFairStatus(server, fair.id, 'cancelled');

  const { body } = await staff.api.get(`/fairs/${fair.id}/attendee-counts`);

  expect(body).toEqual({ reserved: 0, checkedIn: 0, exited: 0 });
});

test('counts an attendee who exits twice once', async ({ server }) => {
  const { fair, staff, checkedInReservation } = await createAttendees(server);
  await createRecordedExit(server, checkedInReservation, staff);
  await createRecordedExit(server, checkedInReservation, staff);

  const { body } = await staff.api.get(`/fairs/${fair.id}/attendee-counts`);

  expect(body.exited).toBe(1);
});
