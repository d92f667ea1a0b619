import type { Database } from '../../db/query.ts';
import { ApiError } from '../../http/errors.ts';
import type { VerifiedQrToken } from '../../tokens/qrToken.ts';
import { isFairActive } from '../fairs/activity.ts';
import { getBalance } from '../points/ledger.ts';
import { findProfile } from '../profiles/queries.ts';
import { findScanState, type ScanState } from './queries.ts';
import type { BoothScanRefusal, InterviewPreview } from './schemas.ts';

export interface Scan {
  userId: string;
  token: VerifiedQrToken;
  now: Date;
}

function findRefusal(state: ScanState, { token, now }: Scan): BoothScanRefusal | undefined {
  if (token.isExpired) return { result: 'code_expired' };
  if (!state.isVisible) return { result: 'exhibit_not_visible' };
  if (!isFairActive(state.booth.fair, now)) return { result: 'fair_not_active' };
  if (state.reservationStatus === 'checked_in') return undefined;
  return {
    result: state.hasCheckInOnFairDate ? 'fair_mismatch' : 'not_checked_in',
    booth: state.booth,
    hasReservation: state.reservationStatus === 'reserved',
  };
}

/** Runs the checks of a booth scan in order, and writes nothing. */
export async function checkScan(database: Database, scan: Scan): Promise<InterviewPreview> {
  const { userId, token, now } = scan;
  if (token.purpose !== 'booth') {
    return { result: 'token_purpose_mismatch', purpose: token.purpose };
  }

  const state = await findScanState(database, userId, token.id, now);
  if (!state) return { result: 'invalid_code' };

  // This precedes the expiry check, so that a retry after a lost response still succeeds.
  const { booth, interviewConversationId: conversationId } = state;
  if (conversationId) {
    const balance = await getBalance(database, userId, booth.fair.id);
    return { result: 'already_interviewed', booth, conversationId, balance };
  }

  const refusal = findRefusal(state, scan);
  if (refusal) return refusal;

  const profile = await findProfile(database, userId);
  if (!profile) throw new ApiError('profile_required', 'An interview requires a profile');
  return {
    result: 'ok',
    booth,
    profile,
    revealsEarlierMessages: state.hasAliasedMessages,
    unblocksCompany: state.isCompanyBlocked,
  };
}
