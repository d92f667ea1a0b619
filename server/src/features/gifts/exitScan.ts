import { runTransaction, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { verifyQrToken } from '../../tokens/qrToken.ts';
import { lockReservation } from '../reservations/queries.ts';
import { findExitRequest, type ExitRequestRow } from './exitQueries.ts';
import { completeExit, recordExit, type Confirmation, type RecordedExit } from './exitRecording.ts';
import type { ExitResult } from './schemas.ts';
import { findSelectionRefusal, getGiftOptions } from './selection.ts';
import { getStaffExit } from './staffQueries.ts';

async function lockExitRequest(transaction: Transaction, exitRequestId: string) {
  const request = await findExitRequest(transaction, exitRequestId);
  if (!request) return undefined;
  await lockReservation(transaction, request);
  // The holder of the lock may have confirmed or replaced the request.
  return findExitRequest(transaction, exitRequestId);
}

/** Returns a refusal, or the locked request: either confirmed already or valid for confirmation. */
async function validateScan(
  dependencies: Dependencies,
  transaction: Transaction,
  scannedText: string,
): Promise<ExitResult | ExitRequestRow> {
  const token = verifyQrToken(dependencies, scannedText);
  if (!token) return { result: 'invalid_code' };
  if (token.purpose !== 'exit') {
    return { result: 'token_purpose_mismatch', tokenPurpose: token.purpose };
  }

  const request = await lockExitRequest(transaction, token.id);
  if (request?.confirmedAt) return request;
  if (token.isExpired) return { result: 'code_expired' };
  if (!request) return { result: 'selection_outdated' };

  const refusal = findSelectionRefusal(await getGiftOptions(transaction, request), request.brands);
  return refusal ? { result: refusal } : request;
}

export function previewExit(dependencies: Dependencies, scannedText: string): Promise<ExitResult> {
  return runTransaction(dependencies.pool, async (transaction) => {
    const request = await validateScan(dependencies, transaction, scannedText);
    if ('result' in request) return request;
    const exit = await getStaffExit(transaction, request.id);
    return { result: request.confirmedAt ? 'already_used' : 'ready', exit };
  });
}

export async function confirmExit(
  dependencies: Dependencies,
  scannedText: string,
  confirmation: Confirmation,
): Promise<ExitResult> {
  const outcome = await runTransaction<ExitResult | RecordedExit>(
    dependencies.pool,
    async (transaction) => {
      const request = await validateScan(dependencies, transaction, scannedText);
      if ('result' in request) return request;
      if (request.idempotencyKey === confirmation.idempotencyKey) return { request, isRetry: true };
      if (request.confirmedAt) {
        return { result: 'already_used', exit: await getStaffExit(transaction, request.id) };
      }
      await recordExit(transaction, request, confirmation, dependencies.clock.now());
      return { request, isRetry: false };
    },
  );
  return 'result' in outcome ? outcome : completeExit(dependencies, outcome);
}
