import { queryRows, type Transaction } from '../../db/query.ts';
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
  // One statement instead of appendPointEntry per user, because a fair has thousands of them.
  const entries = await queryRows<{ userId: string }>(
    transaction,
    `INSERT INTO point_entries (user_id, fair_id, reason, amount, ref_id, created_at)
     SELECT user_id, fair_id, 'expiration', -(sum(amount) % $2), reservations.id, $3
     FROM reservations JOIN point_entries USING (user_id, fair_id)
     WHERE fair_id = $1
     GROUP BY user_id, fair_id, reservations.id
     HAVING sum(amount) % $2 > 0
     RETURNING user_id AS "userId"`,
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
  const reservations = await queryRows<{ id: string; fairId: string }>(
    transaction,
    'SELECT id, fair_id AS "fairId" FROM reservations WHERE user_id = $1 ORDER BY id FOR UPDATE',
    [userId],
  );
  for (const { id, fairId } of reservations) {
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
