import { queryOptionalRow, queryRow, queryRows, type Transaction } from '../../src/db/query.ts';
import { unlockConversation } from '../../src/features/chat/conversations.ts';
import { insertInterview } from '../../src/features/interviews/queries.ts';
import {
  appendPointEntry,
  CHECK_IN_POINTS,
  INTERVIEW_POINTS,
} from '../../src/features/points/ledger.ts';
import { addSeconds } from '../../src/time/clock.ts';
import { addDays, getJapanDate, getJapanInstant } from '../../src/time/japanTime.ts';
import { generateShortCode } from '../../src/tokens/shortCode.ts';
import { ATTENDEES, type SeedAttendee } from './seedData.ts';
import { seedSeeker } from './seedUsers.ts';

interface FairDay {
  fairId: string;
  /** The test recruiter's company. */
  companyId: string;
  staffId: string;
}

type StoredAttendee = SeedAttendee & { userId: string; reservationId: string };

/** Returns the instant `minuteCount` before `now`, but not before the start of today in Japan. */
function getEarlierInstant(now: Date, minuteCount: number): Date {
  const startOfDay = getJapanInstant(getJapanDate(now));
  const instant = addSeconds(now, -60 * minuteCount);
  return instant < startOfDay ? startOfDay : instant;
}

async function seedCheckIn(
  transaction: Transaction,
  { fairId, staffId }: FairDay,
  { userId, reservationId }: StoredAttendee,
  createdAt: Date,
): Promise<void> {
  await queryRows(
    transaction,
    "UPDATE reservations SET status = 'checked_in', checked_in_at = $2 WHERE id = $1",
    [reservationId, createdAt],
  );
  await queryRows(
    transaction,
    `INSERT INTO check_in_actions (reservation_id, action, staff_id, created_at)
     VALUES ($1, 'manual', $2, $3)`,
    [reservationId, staffId, createdAt],
  );
  await appendPointEntry(transaction, {
    userId,
    fairId,
    reason: 'reserved_attendance',
    amount: CHECK_IN_POINTS,
    refId: reservationId,
    createdAt,
  });
}

async function seedInterview(
  transaction: Transaction,
  { fairId, companyId }: FairDay,
  { userId, profile, candidateStatus }: StoredAttendee,
  createdAt: Date,
): Promise<void> {
  const { exhibitId } = await queryRow<{ exhibitId: string }>(
    transaction,
    'SELECT id AS "exhibitId" FROM exhibits WHERE fair_id = $1 AND company_id = $2',
    [fairId, companyId],
  );
  const interviewId = await insertInterview(transaction, { userId, exhibitId, profile, createdAt });
  await queryRows(transaction, 'UPDATE interviews SET candidate_status = $2 WHERE id = $1', [
    interviewId,
    candidateStatus,
  ]);
  await appendPointEntry(transaction, {
    userId,
    fairId,
    reason: 'interview',
    amount: INTERVIEW_POINTS,
    refId: interviewId,
    createdAt,
  });
  await unlockConversation(transaction, { userId, companyId, now: createdAt });
}

/** Fills today's fair with attendees. One who already has a reservation is left unchanged. */
export async function seedAttendees(transaction: Transaction, fairDay: FairDay, now: Date) {
  const reservedAt = getJapanInstant(addDays(getJapanDate(now), -3));

  for (const [index, values] of ATTENDEES.entries()) {
    const userId = await seedSeeker(transaction, values, now);
    const reservation = await queryOptionalRow<{ id: string }>(
      transaction,
      `INSERT INTO reservations (user_id, fair_id, number, note, status, created_at)
       VALUES ($1, $2, $3, $4, 'reserved', $5)
       ON CONFLICT DO NOTHING RETURNING id`,
      [userId, fairDay.fairId, generateShortCode(), values.question, reservedAt],
    );
    if (!reservation || !values.isCheckedIn) continue;

    const attendee = { ...values, userId, reservationId: reservation.id };
    await seedCheckIn(transaction, fairDay, attendee, getEarlierInstant(now, 45 + 17 * index));
    if (attendee.candidateStatus) {
      await seedInterview(transaction, fairDay, attendee, getEarlierInstant(now, 10 + 17 * index));
    }
  }
}
