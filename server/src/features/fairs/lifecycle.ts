import {
  queryOptionalRow,
  queryRow,
  queryRows,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FairStatus } from '../../enums.ts';
import { ApiError } from '../../http/errors.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { enqueueCancellationNotices } from '../notifications/fairNotices.ts';
import { expirePoints } from '../points/settlement.ts';
import { hasFairEnded } from './activity.ts';

type TargetStatus = Exclude<FairStatus, 'scheduled'>;

/** Returns the number of reservations that cancelling the fair would cancel. */
export async function countActiveReservations(database: Database, fairId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int FROM reservations WHERE fair_id = $1 AND status <> 'cancelled'`,
    [fairId],
  );
  return count;
}

async function cancelReservations(transaction: Transaction, fairId: string): Promise<void> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `UPDATE reservations SET status = 'cancelled' WHERE fair_id = $1 AND status <> 'cancelled'
     RETURNING user_id AS "userId"`,
    [fairId],
  );
  const userIds = rows.map(({ userId }) => userId);
  await enqueueCancellationNotices(transaction, { fairId, userIds });
}

/** Returns the users whose points expired, or undefined if the fair already has `status`. */
async function applyStatus(
  transaction: Transaction,
  fairId: string,
  status: TargetStatus,
  now: Date,
) {
  // FOR UPDATE would also block foreign-key checks, and so deadlock with a transaction that holds
  // a reservation row and inserts a row that references the fair.
  const fair = await queryOptionalRow<{ status: FairStatus }>(
    transaction,
    'SELECT status FROM fairs WHERE id = $1 FOR NO KEY UPDATE',
    [fairId],
  );
  if (!fair) throw new ApiError('not_found', `No fair has id ${fairId}`);
  if (fair.status === status) return undefined;
  if (hasFairEnded(fair.status)) {
    throw new ApiError(
      'conflict',
      `Fair status ${fair.status} is final and cannot become ${status}`,
    );
  }

  await queryRows(transaction, 'UPDATE fairs SET status = $2 WHERE id = $1', [fairId, status]);
  if (status === 'cancelled') await cancelReservations(transaction, fairId);
  return hasFairEnded(status) ? expirePoints(transaction, fairId, now) : [];
}

/** Moves a fair to `status` and tells the users. Repeating the current status does nothing. */
export async function changeFairStatus(
  dependencies: Dependencies,
  fairId: string,
  status: TargetStatus,
): Promise<void> {
  const expiredUserIds = await runTransaction(dependencies.pool, (transaction) =>
    applyStatus(transaction, fairId, status, dependencies.clock.now()),
  );
  if (!expiredUserIds) return;

  // Expired points get no push, because a fair usually closes at midnight.
  await dispatchUpdates(dependencies, {
    events: [
      { audiences: ['everyone'], event: { type: 'fairs.changed' } },
      { audiences: ['staff'], event: { type: 'checkIn.changed', fairId } },
      ...expiredUserIds.map((userId) => ({
        audiences: [`user:${userId}` as const],
        event: { type: 'points.changed' as const, fairId },
      })),
    ],
  });
}

/** Closes every fair that is still scheduled or open although its date has ended in Japan. */
export async function closeEndedFairs(dependencies: Dependencies): Promise<void> {
  const fairs = await queryRows<{ id: string }>(
    dependencies.pool,
    `SELECT id FROM fairs WHERE date < $1 AND status IN ('scheduled', 'open')`,
    [getJapanDate(dependencies.clock.now())],
  );
  for (const fair of fairs) await changeFairStatus(dependencies, fair.id, 'closed');
}
