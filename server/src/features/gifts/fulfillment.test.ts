import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import {
  createExitScenario,
  createGiftBrand,
  createPendingRedemption,
  exitFair,
  getPoints,
  getRedemptions,
  issueGifts,
  requestExitToken,
  retryRedemption,
} from '../../../test/fixtures/gifts.ts';
import { test } from '../../../test/test.ts';
import { runTransaction } from '../../db/query.ts';
import { findLatestExitRequest } from './exitQueries.ts';
import { recordExit } from './exitRecording.ts';
import { OutOfStockError } from './giftProvider.ts';

test("passes the units, the brands and the redemption's id to the provider", async ({ server }) => {
  const scenario = await createExitScenario(server, 1000);
  const brandIds = [(await createGiftBrand(server, 'Atsuta Card')).id, scenario.brand.id];
  const issueSpy = vi.spyOn(server.giftProvider, 'issue');

  const { exit } = await exitFair(scenario, brandIds);

  expect(issueSpy.mock.calls).toEqual([[2, brandIds, exit.redemption.id]]);
});

test('commits the debit and the redemption before it calls the provider', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);
  let stateDuringCall;
  vi.spyOn(server.giftProvider, 'issue').mockImplementation(async () => {
    stateDuringCall = [await getPoints(scenario), await getRedemptions(scenario)];
    return ['KISO-1'];
  });

  await exitFair(scenario);

  expect(stateDuringCall).toMatchObject([{ balance: 100 }, [{ status: 'pending' }]]);
});

test('keeps the debit and a pending redemption when the provider fails', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);

  await createPendingRedemption(server, scenario);

  expect(await getRedemptions(scenario)).toMatchObject([{ status: 'pending', codes: [] }]);
  expect((await getPoints(scenario)).balance).toBe(100);
});

test('lists a pending redemption with the brand that is out of stock', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  vi.spyOn(server.giftProvider, 'issue').mockRejectedValue(new OutOfStockError(scenario.brand.id));
  await exitFair(scenario);

  expect((await scenario.staff.api.get('/redemptions/pending')).body).toMatchObject({
    totalCount: 1,
    items: [{ redemption: { pendingReason: 'out_of_stock', outOfStockBrandName: 'Kiso Pay' } }],
  });
});

test('pages through the pending redemptions without a gap', async ({ server }) => {
  const { staff, seeker, fair, brand } = await createExitScenario(server, 300);
  await server.pool.query(
    `WITH exits AS (
       INSERT INTO exit_requests (user_id, fair_id, brands, created_at, confirmed_at, confirmed_by)
       SELECT $1, $2, $3, $4, $4, $5 FROM generate_series(1, 51) RETURNING id)
     INSERT INTO gift_redemptions
       (exit_request_id, user_id, fair_id, units, brands, status, issued_by, created_at)
     SELECT id, $1, $2, 1, $3, 'pending', $5, $4 FROM exits`,
    [seeker.id, fair.id, [brand.id], server.clock.now(), staff.id],
  );

  const first = (await staff.api.get('/redemptions/pending')).body;
  const second = (await staff.api.get(`/redemptions/pending?cursor=${first.nextCursor}`)).body;

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
});

test('issues a pending redemption on retry without a second debit', async ({ server }) => {
  const scenario = await createExitScenario(server, 600);
  const redemptionId = await createPendingRedemption(server, scenario);

  const exit = await retryRedemption(scenario, redemptionId);

  expect(exit.redemption).toMatchObject({ status: 'issued', pendingReason: null });
  expect((await getPoints(scenario)).balance).toBe(100);
});

test('enqueues a push when a retry delivers the codes', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const redemptionId = await createPendingRedemption(server, scenario);
  await server.runJobs();

  await retryRedemption(scenario, redemptionId);

  const { rows } = await server.pool.query('SELECT task_identifier FROM graphile_worker.jobs');
  expect(rows).toEqual([{ task_identifier: 'send_push' }]);
});

test('does not call the provider for a retry of an issued redemption', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const { exit } = await exitFair(scenario);
  const issueSpy = vi.spyOn(server.giftProvider, 'issue');

  await retryRedemption(scenario, exit.redemption.id);

  expect(issueSpy).not.toHaveBeenCalled();
});

test('ends with one set of codes when the provider issues and then times out', async ({
  server,
}) => {
  const scenario = await createExitScenario(server, 1100);
  const provider = server.giftProvider;
  const issueCodes = provider.issue.bind(provider);
  provider.timeoutMs = 1;
  vi.spyOn(provider, 'issue').mockImplementationOnce(async (...parameters) => {
    await issueCodes(...parameters);
    return new Promise(() => {});
  });
  const { redemption } = (await exitFair(scenario)).exit;
  const firstCodes = provider.codesByRedemptionId.get(redemption.id);

  await retryRedemption(scenario, redemption.id);

  expect(redemption).toMatchObject({ status: 'pending', pendingReason: 'timeout' });
  expect(await getRedemptions(scenario)).toMatchObject([{ status: 'issued', codes: firstCodes }]);
  expect(provider.codesByRedemptionId.size).toBe(1);
});

test('ends with one set of codes when the server stops after the debit', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);
  const token = await requestExitToken(scenario);
  const confirmation = { staffId: scenario.staff.id, idempotencyKey: randomUUID() };
  // This transaction is all that a server has done if it stops before the provider call.
  await runTransaction(server.pool, async (transaction) => {
    const key = { userId: scenario.seeker.id, fairId: scenario.fair.id };
    const request = await findLatestExitRequest(transaction, key);
    expect.assert(request);
    await recordExit(transaction, request, confirmation, server.clock.now());
  });
  const [pendingExit] = (await scenario.staff.api.get('/redemptions/pending')).body.items;

  await Promise.all([
    issueGifts(scenario, token, confirmation.idempotencyKey),
    retryRedemption(scenario, pendingExit.redemption.id),
  ]);

  const [redemption] = await getRedemptions(scenario);
  expect([...server.giftProvider.codesByRedemptionId.values()]).toEqual([redemption.codes]);
  expect((await getPoints(scenario)).balance).toBe(100);
});

test('stays pending when the provider returns too few codes', async ({ server }) => {
  const scenario = await createExitScenario(server, 1000);
  vi.spyOn(server.giftProvider, 'issue').mockResolvedValue(['KISO-1']);

  const { exit } = await exitFair(scenario);

  expect(exit.redemption).toMatchObject({ status: 'pending', pendingReason: 'provider_error' });
});

test("keeps codes out of staff's responses and the log", async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const token = await requestExitToken(scenario);

  const issueResponse = await issueGifts(scenario, token);
  const responses = [
    issueResponse,
    await scenario.staff.api.post('/exits/preview', { token }),
    await retryRedemption(scenario, issueResponse.exit.redemption.id),
  ];

  const [{ codes }] = await getRedemptions(scenario);
  expect(JSON.stringify([responses, server.logLines])).not.toContain(codes[0]);
});

test("totals a fair's issued gifts by brand, without the pending ones", async ({ server }) => {
  const scenario = await createExitScenario(server, 1000);
  const { fair, brand, staff } = scenario;
  const otherBrand = await createGiftBrand(server, 'Atsuta Card');
  await exitFair(scenario);
  await exitFair(await createExitScenario(server, 500, { brand }));
  await createPendingRedemption(
    server,
    await createExitScenario(server, 500, { fair, brand: otherBrand }),
  );

  expect((await staff.api.get(`/fairs/${fair.id}/gift-totals`)).body).toEqual({
    exitCount: 2,
    items: [
      { brand, issuedCount: 2 },
      { brand: otherBrand, issuedCount: 0 },
    ],
  });
});
