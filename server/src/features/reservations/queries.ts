import { queryOptionalRow, queryRow, queryRows, type Transaction } from '../../db/query.ts';
import type { FairStatus, ReservationStatus } from '../../enums.ts';

/** The seeker and the fair of one reservation, and so of one balance. */
export interface ReservationKey {
  userId: string;
  fairId: string;
}

/** A SQL expression on `reservations`: the time of the latest exit, or null. */
export const EXITED_AT = `(
  SELECT max(confirmed_at) FROM exit_requests
  WHERE fair_id = reservations.fair_id AND user_id = reservations.user_id
)`;

/** Holds the fair's status until `transaction` ends. Other reservations can proceed meanwhile. */
export function lockFairStatus(transaction: Transaction, fairId: string) {
  return queryOptionalRow<{ date: string; closeAt: string; status: FairStatus }>(
    transaction,
    'SELECT date, close_at AS "closeAt", status FROM fairs WHERE id = $1 FOR SHARE',
    [fairId],
  );
}

/** Every write to a seeker's check-in, interviews, exits or points takes this lock first. */
export function lockReservation(transaction: Transaction, { userId, fairId }: ReservationKey) {
  return queryOptionalRow<{ id: string; status: ReservationStatus }>(
    transaction,
    'SELECT id, status FROM reservations WHERE user_id = $1 AND fair_id = $2 FOR UPDATE',
    [userId, fairId],
  );
}

/** Locks all of the user's reservations, for a change that affects each of them. */
export function lockUserReservations(transaction: Transaction, userId: string) {
  return queryRows<{ id: string; fairId: string }>(
    transaction,
    'SELECT id, fair_id AS "fairId" FROM reservations WHERE user_id = $1 ORDER BY id FOR UPDATE',
    [userId],
  );
}

/** Inserts nothing if the user has a reservation for the fair, or if `number` is taken there. */
export async function insertReservation(
  transaction: Transaction,
  { userId, fairId }: ReservationKey,
  number: string,
  now: Date,
): Promise<void> {
  await queryRows(
    transaction,
    `INSERT INTO reservations (user_id, fair_id, number, status, created_at)
     VALUES ($1, $2, $3, 'reserved', $4) ON CONFLICT DO NOTHING`,
    [userId, fairId, number, now],
  );
}

export async function markReserved(
  transaction: Transaction,
  reservationId: string,
  note: string | null,
): Promise<void> {
  await queryRow(
    transaction,
    `UPDATE reservations SET status = 'reserved', note = $2 WHERE id = $1 RETURNING id`,
    [reservationId, note],
  );
}

export async function markCancelled(
  transaction: Transaction,
  reservationId: string,
): Promise<void> {
  await queryRow(
    transaction,
    `UPDATE reservations SET status = 'cancelled' WHERE id = $1 RETURNING id`,
    [reservationId],
  );
}
