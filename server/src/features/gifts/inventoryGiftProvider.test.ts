import { expect } from 'vitest';
import {
  addGiftCodes,
  createExitScenario,
  createGiftBrand,
  createPendingRedemption,
} from '../../../test/fixtures/gifts.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { OutOfStockError } from './giftProvider.ts';
import { createInventoryGiftProvider } from './inventoryGiftProvider.ts';
import { listGiftStock } from './stock.ts';

/** Creates a pending redemption of `brands` and returns the provider's calls for it. */
async function createAllocation(server: TestServer, brands: { id: string; name: string }[]) {
  const brandIds = brands.map(({ id }) => id);
  const scenario = await createExitScenario(server, brands.length * 500, { brand: brands[0] });
  const redemptionId = await createPendingRedemption(server, scenario, brandIds);
  const provider = createInventoryGiftProvider(server.pool);
  return {
    issue: () => provider.issue(brandIds.length, brandIds, redemptionId),
    cancel: () => provider.cancel(redemptionId),
  };
}

async function createStockedBrand(server: TestServer, name: string, codes: string[]) {
  const brand = await createGiftBrand(server, name);
  await addGiftCodes(server, brand, codes);
  return brand;
}

test('returns one code per brand, in the order of the brands', async ({ server }) => {
  const brandA = await createStockedBrand(server, 'A', ['A-1', 'A-2']);
  const brandB = await createStockedBrand(server, 'B', ['B-1']);
  const allocation = await createAllocation(server, [brandB, brandA, brandA]);

  expect(await allocation.issue()).toEqual(['B-1', 'A-1', 'A-2']);
});

test('returns the same codes to simultaneous calls for one redemption', async ({ server }) => {
  const brandA = await createStockedBrand(server, 'A', ['A-1', 'A-2']);
  const brandB = await createStockedBrand(server, 'B', ['B-1', 'B-2']);
  const allocation = await createAllocation(server, [brandB, brandA]);

  const results = await Promise.all(Array.from({ length: 20 }, allocation.issue));

  expect(results).toEqual(Array(20).fill(['B-1', 'A-1']));
});

test('allocates no code when one brand is out of stock', async ({ server }) => {
  const brandA = await createStockedBrand(server, 'A', ['A-1']);
  const brandB = await createStockedBrand(server, 'B', []);
  const allocation = await createAllocation(server, [brandA, brandB]);

  await expect(allocation.issue()).rejects.toEqual(new OutOfStockError(brandB.id));
  expect((await listGiftStock(server.pool))[0]).toMatchObject({ name: 'A', availableCount: 1 });
});

test('allocates after a restock', async ({ server }) => {
  const brand = await createStockedBrand(server, 'A', []);
  const allocation = await createAllocation(server, [brand]);
  await expect(allocation.issue()).rejects.toThrow(OutOfStockError);

  await addGiftCodes(server, brand, ['A-1']);

  expect(await allocation.issue()).toEqual(['A-1']);
});

test('gives each code to one of several simultaneous redemptions', async ({ server }) => {
  const brandA = await createStockedBrand(server, 'A', ['A-1', 'A-2', 'A-3']);
  const brandB = await createStockedBrand(server, 'B', ['B-1', 'B-2', 'B-3']);
  const allocations = [];
  for (let index = 0; index < 6; index++) {
    const brands = index % 2 === 0 ? [brandA, brandB] : [brandB, brandA];
    allocations.push(await createAllocation(server, brands));
  }

  const results = await Promise.allSettled(allocations.map(({ issue }) => issue()));

  const codes = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  expect(codes.sort()).toEqual(['A-1', 'A-2', 'A-3', 'B-1', 'B-2', 'B-3']);
});

test('refuses to cancel a redemption that holds codes', async ({ server }) => {
  const allocation = await createAllocation(server, [
    await createStockedBrand(server, 'A', ['A-1']),
  ]);
  await allocation.issue();

  expect(await allocation.cancel()).toBe(false);
});

test('allocates nothing to a cancelled redemption', async ({ server }) => {
  const allocation = await createAllocation(server, [
    await createStockedBrand(server, 'A', ['A-1']),
  ]);
  await allocation.cancel();

  await expect(allocation.issue()).rejects.toThrow('is cancelled');
});

test('counts the available, allocated and pending units of a brand', async ({ server }) => {
  const brand = await createStockedBrand(server, 'A', ['A-1', 'A-2', 'A-3']);
  await (await createAllocation(server, [brand])).issue();
  await createAllocation(server, [brand, brand]);

  expect(await listGiftStock(server.pool)).toMatchObject([
    { availableCount: 2, allocatedCount: 1, pendingCount: 3 },
  ]);
});
