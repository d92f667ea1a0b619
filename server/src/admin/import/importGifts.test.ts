import { expect } from 'vitest';
import { createExitScenario, createPendingRedemption } from '../../../test/fixtures/gifts.ts';
import { BRAND_ROW, GIFT_CODE_ROW, importRows } from '../../../test/fixtures/workbook.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { queryRow, queryRows } from '../../db/query.ts';
import { createInventoryGiftProvider } from '../../features/gifts/inventoryGiftProvider.ts';
import { formatChanges, formatFaults } from './formatResult.ts';

const GIFT_ROWS = { 'Gift brands': [BRAND_ROW], 'Gift codes': [GIFT_CODE_ROW] };
const WITHDRAWAL_ROWS = { 'Gift codes': [{ ...GIFT_CODE_ROW, Withdrawn: 'yes' }] };

async function importAndIssueCode(server: TestServer) {
  await importRows(server, GIFT_ROWS);
  const brand = await queryRow(server.pool, 'SELECT id FROM gift_brands');
  const redemptionId = await createPendingRedemption(server, await createExitScenario(server, 500));
  await createInventoryGiftProvider(server.pool).issue(1, [brand.id], redemptionId);
}

test('counts new codes without printing them', async ({ server }) => {
  const { changes } = await importRows(server, GIFT_ROWS);

  expect(formatChanges(changes).at(-1)).toBe('Gift codes: 1 created');
});

test('reports a repeated code without printing it', async ({ server }) => {
  const rows = { ...GIFT_ROWS, 'Gift codes': [GIFT_CODE_ROW, GIFT_CODE_ROW] };

  expect(formatFaults((await importRows(server, rows)).faults)).toEqual([
    'Sheet "Gift codes", row 3, column "Code": Repeats row 2.',
  ]);
});

test('refuses a stored code under a second brand', async ({ server }) => {
  await importRows(server, GIFT_ROWS);

  const { faults } = await importRows(server, {
    'Gift brands': [{ ...BRAND_ROW, 'Brand key': 'B2' }],
    'Gift codes': [{ ...GIFT_CODE_ROW, 'Brand key': 'B2' }],
  });

  expect(faults).toMatchObject([{ header: 'Brand key', value: 'B2' }]);
});

test('removes a withdrawn code from the stock', async ({ server }) => {
  await importRows(server, GIFT_ROWS);

  await importRows(server, WITHDRAWAL_ROWS);

  expect(await queryRows(server.pool, 'SELECT code FROM gift_codes')).toEqual([]);
});

test('does not restock an issued code', async ({ server }) => {
  await importAndIssueCode(server);

  expect(await importRows(server, GIFT_ROWS)).toMatchObject({ changes: [], faults: [] });
});

test('refuses to withdraw an issued code', async ({ server }) => {
  await importAndIssueCode(server);

  expect((await importRows(server, WITHDRAWAL_ROWS)).faults).toMatchObject([
    { header: 'Withdrawn' },
  ]);
});
