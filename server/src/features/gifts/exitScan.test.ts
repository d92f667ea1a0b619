import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createCheckedInReservation, createFair } from '../../../test/fixtures/fairs.ts';
import {
  createExitScenario,
  createGiftBrand,
  exitFair,
  getExitState,
  getPoints,
  getRedemptions,
  issueGifts,
  meetCompany,
  requestExitToken,
} from '../../../test/fixtures/gifts.ts';
import { test } from '../../../test/test.ts';
import { issueQrToken } from '../../tokens/qrToken.ts';
import { changeFairStatus } from '../fairs/lifecycle.ts';

test('previews the name, units and chosen gifts without a debit', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);
  const otherBrand = await createGiftBrand(server, 'Atsuta Card');
  const token = await requestExitToken(scenario, [scenario.brand.id, otherBrand.id]);

  const response = await scenario.staff.api.post('/exits/preview', { token });

  expect(response.body).toMatchObject({
    result: 'ready',
    exit: { name: 'Haruka Mizuno', units: 2, brands: [scenario.brand, otherBrand] },
  });
  expect((await getPoints(scenario)).balance).toBe(1100);
});

test('issues 2 codes for 1,100 points and leaves 100', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);

  await exitFair(scenario);

  expect(await getRedemptions(scenario)).toMatchObject([
    { status: 'issued', units: 2, codes: [expect.any(String), expect.any(String)] },
  ]);
  expect((await getPoints(scenario)).balance).toBe(100);
});

test('records an exit with zero units and debits nothing', async ({ server }) => {
  const scenario = await createExitScenario(server, 400);

  const { exit } = await exitFair(scenario);

  expect(exit).toMatchObject({ confirmedAt: server.clock.now().toISOString(), redemption: null });
  expect((await getPoints(scenario)).balance).toBe(400);
});

test('lets a seeker who returns earn points and exit again', async ({ server }) => {
  const scenario = await createExitScenario(server, 900);
  await exitFair(scenario);
  await meetCompany(server, scenario.seeker, scenario.fair);

  await exitFair(scenario);

  expect(await getRedemptions(scenario)).toMatchObject([{ units: 1 }, { units: 1 }]);
});

test('gives one debit and one set of codes for twenty simultaneous requests', async ({
  server,
}) => {
  const scenario = await createExitScenario(server, 1100);
  const token = await requestExitToken(scenario);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => issueGifts(scenario, token)),
  );

  expect(responses.map(({ result }) => result).sort()).toEqual([
    ...Array(19).fill('already_used'),
    'ok',
  ]);
  expect((await getPoints(scenario)).balance).toBe(100);
  expect(server.giftProvider.codesByRedemptionId.size).toBe(1);
});

test('answers ok to twenty simultaneous retries of one request', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);
  const [token, idempotencyKey] = [await requestExitToken(scenario), randomUUID()];

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => issueGifts(scenario, token, idempotencyKey)),
  );

  expect(responses.map(({ result }) => result)).toEqual(Array(20).fill('ok'));
  expect(await getRedemptions(scenario)).toHaveLength(1);
});

test('repeats the outcome for a retry after the token expired', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const [token, idempotencyKey] = [await requestExitToken(scenario), randomUUID()];
  const firstResponse = await issueGifts(scenario, token, idempotencyKey);
  server.clock.advanceSeconds(601);

  expect(await issueGifts(scenario, token, idempotencyKey)).toEqual(firstResponse);
});

test('previews a used token as already used, with its redemption', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);
  await issueGifts(scenario, token);

  expect((await scenario.staff.api.post('/exits/preview', { token })).body).toMatchObject({
    result: 'already_used',
    exit: { redemption: { status: 'issued' } },
  });
});

test.for([
  [600, 'ok'],
  [601, 'code_expired'],
] as const)(
  'answers a token that is %i seconds old with %s',
  async ([seconds, result], { server }) => {
    const scenario = await createExitScenario(server, 500);
    const token = await requestExitToken(scenario);
    server.clock.advanceSeconds(seconds);

    expect((await issueGifts(scenario, token)).result).toBe(result);
  },
);

test('names the purpose of another kind of token', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const { token } = issueQrToken(server, 'check_in', scenario.reservation.id);

  expect(await issueGifts(scenario, token)).toEqual({
    result: 'token_purpose_mismatch',
    tokenPurpose: 'check_in',
  });
});

test('answers text that is no token with invalid_code', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);

  expect(await issueGifts(scenario, 'Lunch coupon')).toEqual({ result: 'invalid_code' });
});

test('debits nothing when an interview changed the units after the choice', async ({ server }) => {
  const scenario = await createExitScenario(server, 900);
  const token = await requestExitToken(scenario);
  await meetCompany(server, scenario.seeker, scenario.fair);

  expect(await issueGifts(scenario, token)).toEqual({ result: 'selection_outdated' });
  expect(await getExitState(scenario)).toMatchObject({
    balance: 1000,
    request: { status: 'outdated' },
  });
});

test('issues after an interview that left the units unchanged', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);
  await meetCompany(server, scenario.seeker, scenario.fair);

  expect((await issueGifts(scenario, token)).result).toBe('ok');
});

test('debits nothing when a chosen brand is no longer active', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);
  await server.pool.query('UPDATE gift_brands SET active = false');

  expect(await issueGifts(scenario, token)).toEqual({ result: 'selection_outdated' });
  expect((await getPoints(scenario)).balance).toBe(500);
});

test('rejects the token of a choice that the seeker replaced', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);
  await requestExitToken(scenario, [(await createGiftBrand(server, 'Atsuta Card')).id]);

  expect(await issueGifts(scenario, token)).toEqual({ result: 'selection_outdated' });
});

test('publishes the exit to the seeker and to staff', async ({ server }) => {
  const scenario = await createExitScenario(server, 300);
  const [user, fairId] = [`user:${scenario.seeker.id}`, scenario.fair.id];

  expect(await recordEvents(server, () => exitFair(scenario))).toEqual([
    { audiences: [user, 'staff'], event: { type: 'exit.changed', fairId } },
    { audiences: [user], event: { type: 'points.changed', fairId } },
  ]);
});

test.for(['closed', 'cancelled'] as const)(
  'redeems the whole units of a past fair that is %s',
  async (status, { server }) => {
    const scenario = await createExitScenario(server, 700);
    await changeFairStatus(server, scenario.fair.id, status);
    server.clock.setJapanTime('2027-02-20', '12:00');

    await exitFair(scenario);

    expect(await getRedemptions(scenario)).toMatchObject([{ status: 'issued', units: 1 }]);
    expect((await getPoints(scenario)).balance).toBe(0);
  },
);

test("debits the request's fair and not the one that the seeker attends today", async ({
  server,
}) => {
  const scenario = await createExitScenario(server, 500);
  server.clock.setJapanTime('2027-02-20', '12:00');
  const todayFair = await createFair(server);
  await createCheckedInReservation(server, scenario.seeker, todayFair);

  await exitFair(scenario);

  expect((await getPoints(scenario)).balance).toBe(0);
  expect((await getPoints({ ...scenario, fair: todayFair })).balance).toBe(300);
});

test('rejects the token of a check-in that was undone', async ({ server }) => {
  const scenario = await createExitScenario(server, 300);
  const { staff, fair, reservation } = scenario;
  const token = await requestExitToken(scenario);
  await staff.api.delete(`/fairs/${fair.id}/attendees/${reservation.id}/check-in`);

  expect(await issueGifts(scenario, token)).toEqual({ result: 'not_checked_in' });
});

test('issues nothing for the token of a deleted account', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);
  await scenario.seeker.api.delete('/me');

  expect((await issueGifts(scenario, token)).result).not.toBe('ok');
  expect(server.giftProvider.codesByRedemptionId.size).toBe(0);
});
