import { queryOptionalRow, queryRow, queryRows, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { appendPointEntry, POINTS_PER_GIFT } from '../points/ledger.ts';
import type { ExitRequestRow } from './exitQueries.ts';
import { fulfillRedemption } from './fulfillment.ts';
import type { ExitResult } from './schemas.ts';
import { getStaffExit } from './staffQueries.ts';
import { dispatchExitUpdates } from './updates.ts';

/** Who confirms an exit, and the key that identifies a retry of that confirmation. */
export interface Confirmation {
  staffId: string;
  idempotencyKey: string;
}

/** An exit that is committed. `isRetry` is true if an earlier request recorded it. */
export interface RecordedExit {
  request: ExitRequestRow;
  isRetry: boolean;
}

/**
 * Confirms `request` and, unless it has zero units, writes the debit and the pending redemption.
 * The caller holds the reservation's lock and has validated the selection under it.
 */
export async function recordExit(
  transaction: Transaction,
  { id, userId, fairId, brands }: ExitRequestRow,
  { staffId, idempotencyKey }: Confirmation,
  now: Date,
): Promise<void> {
  await queryRows(
    transaction,
    'UPDATE exit_requests SET confirmed_at = $2, confirmed_by = $3, idempotency_key = $4 WHERE id = $1',
    [id, now, staffId, idempotencyKey],
  );
  if (brands.length === 0) return;

  const redemption = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO gift_redemptions
       (exit_request_id, user_id, fair_id, units, brands, status, issued_by, created_at)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6, $7) RETURNING id`,
    [id, userId, fairId, brands.length, brands, staffId, now],
  );
  await appendPointEntry(transaction, {
    userId,
    fairId,
    reason: 'redemption',
    amount: -brands.length * POINTS_PER_GIFT,
    refId: redemption.id,
    createdAt: now,
  });
}

/** Runs after the commit: announces the exit, calls the provider and returns the current outcome. */
export async function completeExit(
  dependencies: Dependencies,
  { request, isRetry }: RecordedExit,
): Promise<ExitResult> {
  const { pool } = dependencies;
  if (!isRetry) {
    await dispatchExitUpdates(dependencies, request, { hasPush: request.brands.length > 0 });
  }
  const redemption = await queryOptionalRow<{ id: string }>(
    pool,
    'SELECT id FROM gift_redemptions WHERE exit_request_id = $1',
    [request.id],
  );
  const exit = redemption
    ? await fulfillRedemption(dependencies, redemption.id)
    : await getStaffExit(pool, request.id);
  return { result: 'ok', exit };
}
