import { runTransaction, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, formatTimeCursor, type Page, type TimeCursor } from '../../http/pagination.ts';
import { dispatchUpdates, type Updates } from '../../realtime/dispatch.ts';
import { issueQrToken, verifyQrToken, type QrToken } from '../../tokens/qrToken.ts';
import { unlockConversation } from '../chat/conversations.ts';
import { isFairActive } from '../fairs/activity.ts';
import { appendPointEntry, getBalance, INTERVIEW_POINTS } from '../points/ledger.ts';
import { lockReservation } from '../reservations/queries.ts';
import { findExhibit, findVisibleExhibit, insertInterview, selectInterviews } from './queries.ts';
import { checkScan, type Scan } from './scanChecks.ts';
import type { Booth, Interview, InterviewPreview, InterviewResult } from './schemas.ts';

const PAGE_SIZE = 50;

export async function issueBoothToken(
  dependencies: Dependencies,
  companyId: string,
  fairId: string,
): Promise<QrToken> {
  const now = dependencies.clock.now();
  const exhibit = await findVisibleExhibit(dependencies.pool, companyId, fairId, now);
  if (!exhibit) {
    throw new ApiError('not_found', `The company has no visible exhibit at fair ${fairId}`);
  }
  if (!isFairActive(exhibit, now)) {
    throw new ApiError('fair_not_active', `Fair ${fairId} is ${exhibit.status} on ${exhibit.date}`);
  }
  return issueQrToken(dependencies, 'booth', exhibit.id);
}

export async function previewInterview(
  dependencies: Dependencies,
  userId: string,
  scannedText: string,
): Promise<InterviewPreview> {
  const token = verifyQrToken(dependencies, scannedText);
  if (!token) return { result: 'invalid_code' };
  return checkScan(dependencies.pool, { userId, token, now: dependencies.clock.now() });
}

async function recordInterview(transaction: Transaction, scan: Scan): Promise<InterviewResult> {
  const { userId, token, now } = scan;
  const exhibit = await findExhibit(transaction, token.id);
  // The checks run in a later statement than the lock, so they see what the lock's previous holder
  // committed: a duplicate request, an undone check-in, a closed fair or a deleted account.
  if (exhibit) await lockReservation(transaction, { userId, fairId: exhibit.fairId });
  const preview = await checkScan(transaction, scan);
  if (preview.result !== 'ok') return preview;

  const { booth, profile } = preview;
  const interviewId = await insertInterview(transaction, {
    userId,
    exhibitId: token.id,
    profile,
    createdAt: now,
  });
  await appendPointEntry(transaction, {
    userId,
    fairId: booth.fair.id,
    reason: 'interview',
    amount: INTERVIEW_POINTS,
    refId: interviewId,
    createdAt: now,
  });
  const conversationId = await unlockConversation(transaction, {
    userId,
    companyId: booth.companyId,
    now,
  });
  const balance = await getBalance(transaction, userId, booth.fair.id);
  return { result: 'ok', booth, conversationId, balance };
}

function buildUpdates(userId: string, booth: Booth, conversationId: string): Updates {
  const seeker = `user:${userId}` as const;
  const company = `company:${booth.companyId}` as const;
  const fairId = booth.fair.id;
  return {
    events: [
      { audiences: [seeker, company], event: { type: 'conversation.unlocked', conversationId } },
      { audiences: [seeker], event: { type: 'points.changed', fairId } },
      { audiences: [company], event: { type: 'candidates.changed', fairId } },
    ],
    pushes: [{ kind: 'points_changed', userId, fairId }],
  };
}

export async function confirmInterview(
  dependencies: Dependencies,
  userId: string,
  scannedText: string,
): Promise<InterviewResult> {
  const token = verifyQrToken(dependencies, scannedText);
  if (!token) return { result: 'invalid_code' };

  const scan = { userId, token, now: dependencies.clock.now() };
  const outcome = await runTransaction(dependencies.pool, (transaction) =>
    recordInterview(transaction, scan),
  );
  if (outcome.result === 'ok') {
    const updates = buildUpdates(userId, outcome.booth, outcome.conversationId);
    await dispatchUpdates(dependencies, updates);
  }
  return outcome;
}

export async function listInterviews(
  { pool }: Dependencies,
  userId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<Interview>> {
  const rows = await selectInterviews(pool, userId, cursor, PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
}
