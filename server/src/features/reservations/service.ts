import { runTransaction, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import { generateShortCode } from '../../tokens/shortCode.ts';
import { isFairReservable } from '../fairs/activity.ts';
import { selectReservation } from '../fairs/queries.ts';
import type { Reservation } from '../fairs/schemas.ts';
import { findProfile } from '../profiles/queries.ts';
import {
  insertReservation,
  lockFairStatus,
  lockReservation,
  markCancelled,
  markReserved,
  type ReservationKey,
} from './queries.ts';

function dispatchReservationChange(dependencies: Dependencies, { userId, fairId }: ReservationKey) {
  return dispatchUpdates(dependencies, {
    events: [
      { audiences: ['staff'], event: { type: 'checkIn.changed', fairId } },
      { audiences: [`user:${userId}`], event: { type: 'fairs.changed' } },
    ],
  });
}

async function saveReservation(
  transaction: Transaction,
  key: ReservationKey,
  note: string | null,
  now: Date,
): Promise<Reservation> {
  const fair = await lockFairStatus(transaction, key.fairId);
  if (!fair) throw new ApiError('not_found', `No fair has id ${key.fairId}`);

  let reservation = await lockReservation(transaction, key);
  const isActive = reservation !== undefined && reservation.status !== 'cancelled';
  if (!isActive && !isFairReservable(fair, now)) {
    throw new ApiError(
      'fair_not_reservable',
      `Fair has status ${fair.status} and closeAt ${fair.date} ${fair.closeAt}`,
    );
  }

  // The loop repeats only when the generated number is already taken in this fair.
  while (!reservation) {
    await insertReservation(transaction, key, generateShortCode(), now);
    reservation = await lockReservation(transaction, key);
  }
  if (reservation.status !== 'checked_in') await markReserved(transaction, reservation.id, note);
  return selectReservation(transaction, reservation.id);
}

/**
 * Creates or reactivates the user's reservation. For an active one it replaces `note` until
 * check-in, also after reservations have ended, so that a retried request succeeds.
 */
export async function reserveFair(
  dependencies: Dependencies,
  key: ReservationKey,
  note: string | null,
): Promise<Reservation> {
  const { pool, clock } = dependencies;
  if (!(await findProfile(pool, key.userId))) {
    throw new ApiError('profile_required', 'A reservation requires a profile');
  }
  const reservation = await runTransaction(pool, (transaction) =>
    saveReservation(transaction, key, note, clock.now()),
  );
  await dispatchReservationChange(dependencies, key);
  return reservation;
}

export async function cancelReservation(
  dependencies: Dependencies,
  key: ReservationKey,
): Promise<void> {
  await runTransaction(dependencies.pool, async (transaction) => {
    const reservation = await lockReservation(transaction, key);
    if (!reservation) {
      throw new ApiError('no_reservation', `User has no reservation for fair ${key.fairId}`);
    }
    if (reservation.status === 'checked_in') {
      throw new ApiError('already_checked_in', 'A checked-in reservation cannot be cancelled');
    }
    await markCancelled(transaction, reservation.id);
  });
  await dispatchReservationChange(dependencies, key);
}
