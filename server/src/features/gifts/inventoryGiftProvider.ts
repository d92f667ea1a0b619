import type { Pool } from 'pg';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  runTransaction,
  type Transaction,
} from '../../db/query.ts';
import { OutOfStockError, type GiftProvider } from './giftProvider.ts';

const TIMEOUT_MS = 8000;

/** Serializes the calls for one redemption and returns the codes that it already holds. */
async function lockAllocation(transaction: Transaction, redemptionId: string): Promise<string[]> {
  // Not a row lock: after a timeout, the caller updates the redemption while this call continues.
  await queryRow(transaction, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    redemptionId,
  ]);
  const rows = await queryRows<{ code: string }>(
    transaction,
    'SELECT code FROM gift_codes WHERE redemption_id = $1 ORDER BY unit_index',
    [redemptionId],
  );
  return rows.map(({ code }) => code);
}

async function allocateCodes(
  transaction: Transaction,
  brandIds: string[],
  redemptionId: string,
): Promise<string[]> {
  const allocatedCodes = await lockAllocation(transaction, redemptionId);
  if (allocatedCodes.length > 0) return allocatedCodes;

  const cancellation = await queryOptionalRow(
    transaction,
    'SELECT redemption_id FROM gift_cancellations WHERE redemption_id = $1',
    [redemptionId],
  );
  if (cancellation) throw new Error(`Redemption ${redemptionId} is cancelled`);

  // SKIP LOCKED on the codes would report a brand as out of stock while another allocation, which
  // may still roll back, holds its last codes. Locking the brands in id order cannot deadlock.
  await queryRows(
    transaction,
    'SELECT FROM gift_brands WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [brandIds],
  );

  const codes: string[] = [];
  for (const [unitIndex, brandId] of brandIds.entries()) {
    const row = await queryOptionalRow<{ code: string }>(
      transaction,
      `UPDATE gift_codes SET redemption_id = $1, unit_index = $2
       WHERE id = (SELECT id FROM gift_codes WHERE brand_id = $3 AND redemption_id IS NULL
                   ORDER BY id LIMIT 1)
       RETURNING code`,
      [redemptionId, unitIndex, brandId],
    );
    if (!row) throw new OutOfStockError(brandId);
    codes.push(row.code);
  }
  return codes;
}

async function cancelAllocation(transaction: Transaction, redemptionId: string): Promise<boolean> {
  const allocatedCodes = await lockAllocation(transaction, redemptionId);
  if (allocatedCodes.length > 0) return false;
  await queryRows(
    transaction,
    'INSERT INTO gift_cancellations (redemption_id) VALUES ($1) ON CONFLICT DO NOTHING',
    [redemptionId],
  );
  return true;
}

/** The production provider. It allocates all of a redemption's codes from gift_codes, or none. */
export function createInventoryGiftProvider(pool: Pool): GiftProvider {
  return {
    timeoutMs: TIMEOUT_MS,
    issue: (_units, brands, redemptionId) =>
      runTransaction(pool, (transaction) => allocateCodes(transaction, brands, redemptionId)),
    cancel: (redemptionId) =>
      runTransaction(pool, (transaction) => cancelAllocation(transaction, redemptionId)),
  };
}
