import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { issueQrToken, verifyQrToken, type QrToken } from '../../tokens/qrToken.ts';
import { isFairActive } from '../fairs/activity.ts';
import {
  commitCheckIn,
  findActiveReservationId,
  findScannedReservation,
  type CheckInRequest,
  type ScannedReservation,
} from './queries.ts';
import type { CheckInOutcome, CheckInResult } from './schemas.ts';
import { dispatchCheckInUpdates } from './updates.ts';

type CheckInAttempt = CheckInRequest & { isTokenExpired: boolean };

export async function issueCheckInToken(
  dependencies: Dependencies,
  userId: string,
  fairId: string,
): Promise<QrToken> {
  const reservationId = await findActiveReservationId(dependencies.pool, userId, fairId);
  if (!reservationId) throw new ApiError('no_reservation', `No reservation for fair ${fairId}`);
  return issueQrToken(dependencies, 'check_in', reservationId);
}

/** Returns why an attempt wrote nothing, or undefined if it could check in now. */
function explainAttempt(
  { attendee, fair, hasScanSucceeded }: ScannedReservation,
  attempt: CheckInAttempt,
  now: Date,
): CheckInResult | undefined {
  // After an undo, the retry must not check in again. Its `attendee.status` reveals the undo.
  if (hasScanSucceeded) return 'ok';
  if (attempt.isTokenExpired) return 'code_expired';
  if (attendee.status === 'cancelled') return 'no_reservation';
  if (fair.id !== attempt.fairId) return 'fair_mismatch';
  if (!isFairActive(fair, now)) return 'fair_not_active';
  if (attendee.status === 'checked_in') return 'already_checked_in';
  return undefined;
}

/** Writes first, because most attempts succeed. Only the others need a read to find their result. */
async function attemptCheckIn(
  dependencies: Dependencies,
  attempt: CheckInAttempt,
): Promise<CheckInOutcome> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const checkIn = attempt.isTokenExpired ? undefined : await commitCheckIn(pool, attempt, now);
  if (checkIn) {
    await dispatchCheckInUpdates(dependencies, checkIn.userId, attempt.fairId);
    return { result: 'ok', attendee: checkIn.attendee };
  }

  const reservation = await findScannedReservation(pool, attempt.reservationId, attempt.scanId);
  if (!reservation) {
    return { result: attempt.isTokenExpired ? 'code_expired' : 'no_reservation', attendee: null };
  }
  const result = explainAttempt(reservation, attempt, now);
  // An undo or a reactivation committed between the two statements.
  if (!result) return attemptCheckIn(dependencies, attempt);

  const { id, format, date, venueName } = reservation.fair;
  const otherFair = id === attempt.fairId ? undefined : { format, date, venueName };
  return { result, attendee: reservation.attendee, otherFair };
}

export async function checkInByScan(
  dependencies: Dependencies,
  { token, ...request }: Omit<CheckInRequest, 'action' | 'reservationId'> & { token: string },
): Promise<CheckInOutcome> {
  const verifiedToken = verifyQrToken(dependencies, token);
  if (!verifiedToken) return { result: 'invalid_code', attendee: null };
  if (verifiedToken.purpose !== 'check_in') {
    return {
      result: 'token_purpose_mismatch',
      attendee: null,
      tokenPurpose: verifiedToken.purpose,
    };
  }
  return attemptCheckIn(dependencies, {
    ...request,
    action: 'scan',
    reservationId: verifiedToken.id,
    isTokenExpired: verifiedToken.isExpired,
  });
}

export function checkInManually(
  dependencies: Dependencies,
  request: Omit<CheckInRequest, 'action'>,
): Promise<CheckInOutcome> {
  return attemptCheckIn(dependencies, { ...request, action: 'manual', isTokenExpired: false });
}
