import { runTransaction, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { lockReservation } from '../reservations/queries.ts';
import { findAttendee, findExitByIdempotencyKey, saveExitRequest } from './exitQueries.ts';
import { completeExit, recordExit, type Confirmation, type RecordedExit } from './exitRecording.ts';
import type { ExitResult, ManualExitPreview } from './schemas.ts';
import { findSelectionRefusal, getGiftOptions } from './selection.ts';

async function getAttendee(database: Database, reservationId: string) {
  const attendee = await findAttendee(database, reservationId);
  if (!attendee) throw new ApiError('not_found', `Reservation ${reservationId} does not exist`);
  return attendee;
}

export async function previewManualExit(
  { pool }: Dependencies,
  reservationId: string,
): Promise<ManualExitPreview> {
  const { userId, fairId, ...attendee } = await getAttendee(pool, reservationId);
  return { ...attendee, ...(await getGiftOptions(pool, { userId, fairId })) };
}

/** Records an exit without the seeker's phone. Staff choose `brandIds`. */
export async function confirmManualExit(
  dependencies: Dependencies,
  reservationId: string,
  brandIds: string[],
  confirmation: Confirmation,
): Promise<ExitResult> {
  const { pool, clock } = dependencies;
  const attendee = await getAttendee(pool, reservationId);

  const outcome = await runTransaction<ExitResult | RecordedExit>(pool, async (transaction) => {
    await lockReservation(transaction, attendee);
    const { idempotencyKey } = confirmation;
    const earlierExit = await findExitByIdempotencyKey(transaction, attendee, idempotencyKey);
    if (earlierExit) return { request: earlierExit, isRetry: true };

    const refusal = findSelectionRefusal(await getGiftOptions(transaction, attendee), brandIds);
    if (refusal) return { result: refusal };

    const now = clock.now();
    const request = await saveExitRequest(transaction, attendee, brandIds, now);
    await recordExit(transaction, request, confirmation, now);
    return { request, isRetry: false };
  });
  return 'result' in outcome ? outcome : completeExit(dependencies, outcome);
}
