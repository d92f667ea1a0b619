import { runTransaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { addSeconds } from '../../time/clock.ts';
import { hasFairEnded } from '../fairs/activity.ts';
import { appendPointEntry, CHECK_IN_POINTS } from '../points/ledger.ts';
import { lockReservation } from '../reservations/queries.ts';
import { getAttendance, type Attendance } from './attendeeQueries.ts';
import { markCheckInUndone } from './queries.ts';
import { dispatchCheckInUpdates } from './updates.ts';

const UNDO_WINDOW_SECONDS = 15 * 60;

/** Returns the last instant at which the check-in can be undone, or null if it cannot be at `now`. */
export function getUndoDeadline(
  { attendee, fairStatus, hasInterview }: Attendance,
  now: Date,
): Date | null {
  if (attendee.status !== 'checked_in' || !attendee.checkedInAt) return null;
  if (hasInterview || attendee.exitedAt) return null;
  if (hasFairEnded(fairStatus)) return null;
  const deadline = addSeconds(attendee.checkedInAt, UNDO_WINDOW_SECONDS);
  return now <= deadline ? deadline : null;
}

interface UndoRequest {
  fairId: string;
  reservationId: string;
  staffId: string;
}

export async function undoCheckIn(
  dependencies: Dependencies,
  { fairId, reservationId, staffId }: UndoRequest,
): Promise<void> {
  const now = dependencies.clock.now();
  const { userId } = await getAttendance(dependencies.pool, fairId, reservationId);
  await runTransaction(dependencies.pool, async (transaction) => {
    await lockReservation(transaction, { userId, fairId });
    // This second read sees an interview or an exit that committed during the wait for the lock.
    const attendance = await getAttendance(transaction, fairId, reservationId);
    if (attendance.attendee.status !== 'checked_in') {
      throw new ApiError('not_checked_in', `Reservation ${reservationId} is not checked in`);
    }
    if (!getUndoDeadline(attendance, now)) {
      throw new ApiError(
        'undo_not_allowed',
        `Undo requires a check-in of the last ${UNDO_WINDOW_SECONDS} seconds, no interview, no exit and a fair that has not ended`,
      );
    }

    await markCheckInUndone(transaction, reservationId, staffId, now);
    await appendPointEntry(transaction, {
      userId,
      fairId,
      reason: 'reversal',
      amount: -CHECK_IN_POINTS,
      refId: reservationId,
      createdAt: now,
    });
  });
  await dispatchCheckInUpdates(dependencies, userId, fairId);
}
