import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createReservation } from '../../../test/fixtures/fairs.ts';
import {
  createExitScenario,
  getPoints,
  getRedemptions,
  issueGifts,
  requestExitToken,
  type ExitScenario,
} from '../../../test/fixtures/gifts.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

async function exitManually(
  { staff, reservation }: Pick<ExitScenario, 'staff'> & { reservation: { id: string } },
  brands: string[],
  idempotencyKey = randomUUID(),
) {
  const path = `/reservations/${reservation.id}/exits`;
  return (await staff.api.post(path, { brands, idempotencyKey })).body;
}

test("previews an attendee's name, units and the active brands", async ({ server }) => {
  const { staff, reservation, brand } = await createExitScenario(server, 600);

  const response = await staff.api.get(`/reservations/${reservation.id}/exit-preview`);

  expect(response.body).toMatchObject({
    name: 'Haruka Mizuno',
    giftUnitCount: 1,
    activeBrands: [brand],
  });
});

test("leaves the codes of a manual exit in the seeker's app", async ({ server }) => {
  const scenario = await createExitScenario(server, 600);

  await exitManually(scenario, [scenario.brand.id]);

  expect(await getRedemptions(scenario)).toMatchObject([{ codes: [expect.any(String)] }]);
});

test('repeats the outcome for a retried manual exit', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);
  const [brands, idempotencyKey] = [[scenario.brand.id], randomUUID()];
  const firstResponse = await exitManually(scenario, brands, idempotencyKey);

  expect(await exitManually(scenario, brands, idempotencyKey)).toEqual(firstResponse);
});

test('debits once when a manual exit and a scan are simultaneous', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);
  const token = await requestExitToken(scenario);

  const responses = await Promise.all([
    exitManually(scenario, [scenario.brand.id]),
    issueGifts(scenario, token),
  ]);

  expect(responses.filter(({ result }) => result === 'ok')).toHaveLength(1);
  expect((await getPoints(scenario)).balance).toBe(100);
});

test('rejects a manual exit with fewer brands than units', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);

  expect(await exitManually(scenario, [])).toEqual({ result: 'selection_outdated' });
});

test('rejects a manual exit before check-in', async ({ server }) => {
  const { staff, fair } = await createExitScenario(server, 300);
  const reservation = await createReservation(server, await createSeeker(server), fair);

  expect(await exitManually({ staff, reservation }, [])).toEqual({ result: 'not_checked_in' });
});

test('answers 404 for an unknown reservation', async ({ server }) => {
  const { staff } = await createExitScenario(server, 300);

  const response = await exitManually({ staff, reservation: { id: randomUUID() } }, []);

  expect(response.code).toBe('not_found');
});
