import { queryRows, type Transaction } from '../../db/query.ts';
import { lockUserReservations } from '../reservations/queries.ts';
import { appendPointEntry, getBalance, POINTS_PER_GIFT } from './ledger.ts';

/**
 * Lapses each remainder below one gift at the fair and returns the ids of the affected users.
 * A repeated call finds no remainder and writes nothing.
 */
export async function expirePoints(
  transaction: Transaction,
  fairId: string,
  now: Date,
): Promise<string[]> {
  // A separate statement, so that the sums below include the writes that this lock waited for.
  await queryRows(
    transaction,
    'SELECT FROM reservations WHERE fair_id = $1 ORDER BY id FOR UPDATE',
    [fairId],
  );
  const entries = await queryRows<{ userId: string }>(
    transaction,
    `SELECT user_id AS "userId",
       append_point_entry(user_id, $1, 'expiration', -remainder, reservation_id, $3)
     FROM (SELECT user_id, reservations.id AS reservation_id, sum(amount)::int % $2 AS remainder
           FROM reservations JOIN point_entries USING (user_id, fair_id)
           WHERE fair_id = $1 GROUP BY user_id, reservations.id) AS balances
     WHERE remainder > 0`,
    [fairId, POINTS_PER_GIFT, now],
  );
  return entries.map(({ userId }) => userId);
}

/** Brings the user's balance at every fair to zero. */
export async function voidPoints(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id, fairId } of await lockUserReservations(transaction, userId)) {
    const balance = await getBalance(transaction, userId, fairId);
    if (balance === 0) continue;
    await appendPointEntry(transaction, {
      userId,
      fairId,
      reason: 'void',
      amount: -balance,
      refId: id,
      createdAt: now,
    });
  }
}
