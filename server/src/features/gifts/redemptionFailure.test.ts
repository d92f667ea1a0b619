import { expect, vi } from 'vitest';
import {
  createExitScenario,
  createPendingRedemption,
  exitFair,
  getPoints,
  getRedemptions,
  retryRedemption,
} from '../../../test/fixtures/gifts.ts';
import { test } from '../../../test/test.ts';
import { changeFairStatus } from '../fairs/lifecycle.ts';
import { getBalance } from '../points/ledger.ts';
import { markRedemptionFailed } from './redemptionFailure.ts';

test('refunds a failed redemption with a reversal entry', async ({ server }) => {
  const scenario = await createExitScenario(server, 1100);

  await markRedemptionFailed(server, await createPendingRedemption(server, scenario));

  expect(await getRedemptions(scenario)).toMatchObject([{ status: 'failed' }]);
  expect((await getPoints(scenario)).entries[0]).toMatchObject({
    reason: 'reversal',
    amount: 1000,
  });
});

test('refunds once for simultaneous calls', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const redemptionId = await createPendingRedemption(server, scenario);

  await Promise.allSettled(
    Array.from({ length: 5 }, () => markRedemptionFailed(server, redemptionId)),
  );

  expect((await getPoints(scenario)).balance).toBe(500);
});

test('refuses an issued redemption', async ({ server }) => {
  const { exit } = await exitFair(await createExitScenario(server, 500));

  await expect(markRedemptionFailed(server, exit.redemption.id)).rejects.toThrow('is issued');
});

test('refuses a pending redemption for which the provider holds codes', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const redemptionId = await createPendingRedemption(server, scenario);
  await server.giftProvider.issue(1, [scenario.brand.id], redemptionId);

  await expect(markRedemptionFailed(server, redemptionId)).rejects.toThrow('holds codes');
});

test('gives no codes to a retry that was in progress during the refund', async ({ server }) => {
  const scenario = await createExitScenario(server, 500);
  const redemptionId = await createPendingRedemption(server, scenario);
  const provider = server.giftProvider;
  const issueCodes = provider.issue.bind(provider);
  vi.spyOn(provider, 'issue').mockImplementation(async (...parameters) => {
    await markRedemptionFailed(server, redemptionId);
    return issueCodes(...parameters);
  });

  const exit = await retryRedemption(scenario, redemptionId);

  expect(exit.redemption.status).toBe('failed');
  expect(provider.codesByRedemptionId.size).toBe(0);
});

test('refunds whole units, and not the lapsed remainder, at a closed fair', async ({ server }) => {
  const scenario = await createExitScenario(server, 700);
  const redemptionId = await createPendingRedemption(server, scenario);
  await changeFairStatus(server, scenario.fair.id, 'closed');

  await markRedemptionFailed(server, redemptionId);

  expect((await getPoints(scenario)).balance).toBe(500);
});

test('voids the refund of a deleted account', async ({ server }) => {
  const scenario = await createExitScenario(server, 700);
  const redemptionId = await createPendingRedemption(server, scenario);
  await scenario.seeker.api.delete('/me');

  await markRedemptionFailed(server, redemptionId);

  expect(await getBalance(server.pool, scenario.seeker.id, scenario.fair.id)).toBe(0);
});
