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

/** Returns the result of an attempt that must write nothing, or undefined if it may check in. */
function findEarlyResult(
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

/**
 * Reads without a lock and writes only if the reservation is still `reserved`. An attempt that loses
 * to a concurrent scan, cancellation or closing runs again, and the checks then see that change.
 */
async function attemptCheckIn(
  dependencies: Dependencies,
  attempt: CheckInAttempt,
): Promise<CheckInOutcome> {
  const { pool, clock } = dependencies;
  const reservation = await findScannedReservation(pool, attempt.reservationId, attempt.scanId);
  if (!reservation) {
    return { result: attempt.isTokenExpired ? 'code_expired' : 'no_reservation', attendee: null };
  }

  const now = clock.now();
  const { attendee, userId, fair } = reservation;
  const result = findEarlyResult(reservation, attempt, now);
  if (result) {
    const { format, date, venueName } = fair;
    const otherFair = fair.id === attempt.fairId ? undefined : { format, date, venueName };
    return { result, attendee, otherFair };
  }

  const isCommitted = await commitCheckIn(pool, attempt, now);
  if (!isCommitted) return attemptCheckIn(dependencies, attempt);

  await dispatchCheckInUpdates(dependencies, userId, fair.id);
  return { result: 'ok', attendee: { ...attendee, status: 'checked_in', checkedInAt: now } };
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
