import { runTransaction, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { issueQrToken, type QrToken } from '../../tokens/qrToken.ts';
import { isFairActive } from '../fairs/activity.ts';
import { getFairSummary } from '../fairs/fairSummary.ts';
import { lockReservation, type ReservationKey } from '../reservations/queries.ts';
import {
  findExitRequest,
  findLatestExitRequest,
  saveExitRequest,
  type ExitRequestRow,
} from './exitQueries.ts';
import type { ExitRequest, ExitState, ExitStateWithToken, GiftOptions } from './schemas.ts';
import { findRedemptionOfExit } from './seekerQueries.ts';
import { findSelectionRefusal, getGiftOptions } from './selection.ts';

async function describeExitRequest(
  database: Database,
  { id, userId, brands, confirmedAt }: ExitRequestRow,
  options: GiftOptions,
): Promise<ExitRequest> {
  if (confirmedAt) {
    const redemption = (await findRedemptionOfExit(database, userId, id)) ?? null;
    return { id, brands, confirmedAt, redemption, status: 'confirmed' };
  }
  const status = findSelectionRefusal(options, brands) ? 'outdated' : 'open';
  return { id, brands, confirmedAt, redemption: null, status };
}

export function getExitState(
  { pool, clock }: Dependencies,
  key: ReservationKey,
): Promise<ExitState> {
  return runTransaction(pool, async (transaction) => {
    // One snapshot: a confirmation between two statements would pair a request with the wrong balance.
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const fair = await getFairSummary(transaction, key.fairId);

    const options = await getGiftOptions(transaction, key);
    const request = await findLatestExitRequest(transaction, key);
    return {
      ...options,
      canEarnPoints: isFairActive(fair, clock.now()),
      request: request ? await describeExitRequest(transaction, request, options) : null,
    };
  });
}

export async function getExitStateWithToken(
  dependencies: Dependencies,
  key: ReservationKey,
): Promise<ExitStateWithToken> {
  const state = await getExitState(dependencies, key);
  const { request } = state;
  const isOpen = request?.status === 'open';
  return { ...state, qrToken: isOpen ? issueQrToken(dependencies, 'exit', request.id) : null };
}

/** Creates the first exit request of a checked-in seeker who has no gift to choose. */
export async function startExit({ pool, clock }: Dependencies, key: ReservationKey): Promise<void> {
  await runTransaction(pool, async (transaction) => {
    await lockReservation(transaction, key);
    if (await findLatestExitRequest(transaction, key)) return;
    if (findSelectionRefusal(await getGiftOptions(transaction, key), [])) return;
    await saveExitRequest(transaction, key, [], clock.now());
  });
}

export async function requestExit(
  { pool, clock }: Dependencies,
  key: ReservationKey,
  brandIds: string[],
): Promise<void> {
  await runTransaction(pool, async (transaction) => {
    await lockReservation(transaction, key);
    const options = await getGiftOptions(transaction, key);
    const refusal = findSelectionRefusal(options, brandIds);
    if (refusal === 'not_checked_in') {
      throw new ApiError(refusal, `The seeker has not checked in at fair ${key.fairId}`);
    }
    if (refusal === 'selection_outdated') {
      throw new ApiError(refusal, `brands must hold ${options.giftUnitCount} active brand ids`);
    }
    await saveExitRequest(transaction, key, brandIds, clock.now());
  });
}

export async function issueExitToken(
  dependencies: Dependencies,
  userId: string,
  exitRequestId: string,
): Promise<QrToken> {
  const request = await findExitRequest(dependencies.pool, exitRequestId);
  if (request?.userId !== userId || request.confirmedAt) {
    throw new ApiError('not_found', `No unconfirmed exit request has id ${exitRequestId}`);
  }
  return issueQrToken(dependencies, 'exit', request.id);
}
