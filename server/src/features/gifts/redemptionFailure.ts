import { queryOptionalRow, queryRow, runTransaction, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { appendPointEntry, POINTS_PER_GIFT } from '../points/ledger.ts';
import { lockReservation } from '../reservations/queries.ts';
import { getRedemption, type RedemptionRow } from './redemptionQueries.ts';
import { dispatchExitUpdates } from './updates.ts';

/** The refund is whole units, so none of it lapses at a closed fair. */
async function refundPoints(
  transaction: Transaction,
  { id, userId, fairId, units }: RedemptionRow,
  now: Date,
): Promise<void> {
  const entry = { userId, fairId, refId: id, createdAt: now };
  const amount = units * POINTS_PER_GIFT;
  await appendPointEntry(transaction, { ...entry, reason: 'reversal', amount });

  const { isDeleted } = await queryRow<{ isDeleted: boolean }>(
    transaction,
    'SELECT deleted_at IS NOT NULL AS "isDeleted" FROM users WHERE id = $1',
    [userId],
  );
  if (isDeleted) await appendPointEntry(transaction, { ...entry, reason: 'void', amount: -amount });
}

/** Marks a pending redemption for which the provider holds no codes as failed, and refunds it. */
export async function markRedemptionFailed(
  dependencies: Dependencies,
  redemptionId: string,
): Promise<void> {
  const { pool, clock, giftProvider } = dependencies;
  const redemption = await getRedemption(pool, redemptionId);
  if (redemption.status !== 'pending') {
    throw new ApiError(
      'conflict',
      `Redemption ${redemptionId} is ${redemption.status}, not pending`,
    );
  }

  // The cancellation precedes the refund, so that a concurrent retry cannot obtain codes after it.
  if (!(await giftProvider.cancel(redemption.id))) {
    throw new ApiError(
      'conflict',
      `The provider holds codes for redemption ${redemptionId}: retry it to deliver them`,
    );
  }

  await runTransaction(pool, async (transaction) => {
    await lockReservation(transaction, redemption);
    const failedRow = await queryOptionalRow(
      transaction,
      `UPDATE gift_redemptions SET status = 'failed' WHERE id = $1 AND status = 'pending' RETURNING id`,
      [redemptionId],
    );
    if (!failedRow) {
      throw new ApiError('conflict', `Redemption ${redemptionId} is no longer pending`);
    }
    await refundPoints(transaction, redemption, clock.now());
  });
  await dispatchExitUpdates(dependencies, redemption, { hasPush: true });
}
