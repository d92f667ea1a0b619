import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import {
  createExitScenario,
  createGiftBrand,
  exitFair,
  getExitState,
  getRedemptions,
  issueGifts,
  meetCompany,
  requestExitToken,
  type ExitScenario,
} from '../../../test/fixtures/gifts.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

test('offers the active brands only', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const inactiveBrand = await createGiftBrand(server, 'Nagara Card');
  await server.pool.query('UPDATE gift_brands SET active = false WHERE id = $1', [
    inactiveBrand.id,
  ]);

  expect((await getExitState(scenario)).activeBrands).toEqual([scenario.brand]);
});

test('rejects an exit request before check-in', async ({ server }) => {
  const [seeker, fair] = [await createSeeker(server), await createFair(server)];
  await createReservation(server, seeker, fair);

  const response = await seeker.api.put(`/fairs/${fair.id}/exit-request`, { brands: [] });

  expect(response.body.code).toBe('not_checked_in');
});

test('rejects more brands than units', async ({ server }) => {
  const { seeker, fair, brand } = await createExitScenario(server, 900);

  const response = await seeker.api.put(`/fairs/${fair.id}/exit-request`, {
    brands: [brand.id, brand.id],
  });

  expect(response.body.code).toBe('selection_outdated');
});

test('rejects an unknown brand', async ({ server }) => {
  const { seeker, fair } = await createExitScenario(server, 500);

  const response = await seeker.api.put(`/fairs/${fair.id}/exit-request`, {
    brands: [randomUUID()],
  });

  expect(response.body.code).toBe('selection_outdated');
});

test('keeps the request when the same brands are chosen again', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);

  expect(await requestExitToken(scenario)).toBe(await requestExitToken(scenario));
});

test('marks the request outdated once the units change', async ({ server }) => {
  const scenario = await createExitScenario(server, 900);
  await requestExitToken(scenario);

  await meetCompany(server, scenario.seeker, scenario.fair);

  expect((await getExitState(scenario)).request.status).toBe('outdated');
});

test('shows the codes in the exit state after Issue', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);

  await exitFair(scenario);

  expect((await getExitState(scenario)).request).toMatchObject({
    status: 'confirmed',
    redemption: { status: 'issued', codes: [expect.any(String)] },
  });
});

test("answers 404 for the token of another seeker's request", async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  await requestExitToken(scenario);
  const { request } = await getExitState(scenario);
  const otherSeeker = await createSeeker(server);

  expect((await otherSeeker.api.get(`/exit-requests/${request.id}/token`)).status).toBe(404);
});

test("lists none of another seeker's redemptions", async ({ server }) => {
  await exitFair(await createExitScenario(server, 500));

  expect(await getRedemptions(await createExitScenario(server, 300))).toEqual([]);
});

test('answers a choice of gifts with an exit token that staff accept', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const { seeker, fair, brand } = scenario;

  const { body } = await seeker.api.put(`/fairs/${fair.id}/exit-request`, { brands: [brand.id] });

  expect((await issueGifts(scenario, body.qrToken.token)).result).toBe('ok');
});

describe('starting the exit', () => {
  async function startExit({ seeker, fair }: Pick<ExitScenario, 'seeker' | 'fair'>) {
    return (await seeker.api.post(`/fairs/${fair.id}/exit`)).body;
  }

  test('returns an exit token at once with zero units', async ({ server }) => {
    const scenario = await createExitScenario(server, 300);

    const { qrToken } = await startExit(scenario);

    expect((await issueGifts(scenario, qrToken.token)).result).toBe('ok');
  });

  test('requests nothing while there are gifts to choose', async ({ server }) => {
    const scenario = await createExitScenario(server, 500);

    expect(await startExit(scenario)).toMatchObject({ request: null, qrToken: null });
  });

  test('requests nothing before check-in', async ({ server }) => {
    const [seeker, fair] = [await createSeeker(server), await createFair(server)];
    await createReservation(server, seeker, fair);

    expect(await startExit({ seeker, fair })).toMatchObject({ request: null, qrToken: null });
  });

  test('keeps an earlier choice of gifts', async ({ server }) => {
    const scenario = await createExitScenario(server, 500);
    await requestExitToken(scenario);

    expect((await startExit(scenario)).request.brands).toEqual([scenario.brand.id]);
  });

  test('returns a recorded exit instead of requesting another', async ({ server }) => {
    const scenario = await createExitScenario(server, 500);
    await exitFair(scenario);

    expect(await startExit(scenario)).toMatchObject({
      request: { status: 'confirmed' },
      qrToken: null,
    });
  });
});
