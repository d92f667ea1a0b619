import type { Pool } from 'pg';
import { queryOptionalRow, queryRows, type Database, type Transaction } from '../../db/query.ts';

import { getJapanDate } from '../../time/japanTime.ts';
import { FAIR_SUMMARY_JSON, type FairSummary } from '../fairs/fairSummary.ts';
import { CHECK_IN_POINTS } from '../points/ledger.ts';
import type { Attendee, CheckInAction } from './schemas.ts';

export const ATTENDEE_COLUMNS = `reservations.id AS "reservationId", number, name,
  name_kana AS "nameKana", note, reservations.status, checked_in_at AS "checkedInAt"`;

export interface ScannedReservation {
  attendee: Attendee;
  fair: FairSummary;
  hasScanSucceeded: boolean;
}

export async function findActiveReservationId(
  database: Database,
  userId: string,
  fairId: string,
): Promise<string | undefined> {
  const reservation = await queryOptionalRow<{ id: string }>(
    database,
    "SELECT id FROM reservations WHERE user_id = $1 AND fair_id = $2 AND status <> 'cancelled'",
    [userId, fairId],
  );
  return reservation?.id;
}

/** Reads all that the check-in rules need, in one snapshot. A deleted account has no row. */
export async function findScannedReservation(
  database: Database,
  reservationId: string,
  scanId: string,
): Promise<ScannedReservation | undefined> {
  const row = await queryOptionalRow<Attendee & Omit<ScannedReservation, 'attendee'>>(
    database,
    `SELECT ${ATTENDEE_COLUMNS}, ${FAIR_SUMMARY_JSON} AS fair,
       EXISTS (SELECT FROM check_in_actions WHERE reservation_id = $1 AND scan_id = $2)
         AS "hasScanSucceeded"
     FROM reservations JOIN profiles USING (user_id) JOIN fairs ON fairs.id = fair_id
     WHERE reservations.id = $1`,
    [reservationId, scanId],
  );
  if (!row) return undefined;
  const { fair, hasScanSucceeded, ...attendee } = row;
  return { attendee, fair, hasScanSucceeded };
}

export interface CheckInRequest {
  fairId: string;
  reservationId: string;
  action: Exclude<CheckInAction['action'], 'undo'>;
  scanId: string;
  staffId: string;
}

/**
 * Checks in the reservation, records who did so and awards the points, all in one statement.
 * Returns undefined, and writes nothing, unless the reservation is `reserved` at the request's fair,
 * that fair is active and `scanId` is new.
 */
export async function commitCheckIn(
  pool: Pool,
  { fairId, reservationId, action, scanId, staffId }: CheckInRequest,
  now: Date,
): Promise<{ attendee: Attendee; userId: string } | undefined> {
  // FOR SHARE waits for a fair that is closing, whose expiration of points would miss this award.
  const row = await queryOptionalRow<Attendee & { userId: string }>(
    pool,
    `WITH checked_in AS (
       UPDATE reservations SET status = 'checked_in', checked_in_at = $6
       FROM profiles
       WHERE id = $1 AND fair_id = $2 AND status = 'reserved'
         AND profiles.user_id = reservations.user_id
         AND NOT EXISTS (SELECT FROM check_in_actions WHERE reservation_id = $1 AND scan_id = $4)
         AND EXISTS (
           SELECT FROM fairs WHERE id = $2 AND date = $7 AND status IN ('scheduled', 'open')
           FOR SHARE)
       RETURNING ${ATTENDEE_COLUMNS}, reservations.user_id AS "userId"
     ), recorded AS (
       INSERT INTO check_in_actions (reservation_id, action, scan_id, staff_id, created_at)
       SELECT $1, $3, $4, $5, $6 FROM checked_in
     )
     SELECT checked_in.*
     FROM checked_in, append_point_entry("userId", $2, 'reserved_attendance', $8, $1, $6)`,
    [reservationId, fairId, action, scanId, staffId, now, getJapanDate(now), CHECK_IN_POINTS],
  );
  if (!row) return undefined;
  const { userId, ...attendee } = row;
  return { attendee, userId };
}

export async function markCheckInUndone(
  transaction: Transaction,
  reservationId: string,
  staffId: string,
  now: Date,
): Promise<void> {
  await queryRows(
    transaction,
    `WITH undone AS (
       UPDATE reservations SET status = 'reserved', checked_in_at = NULL WHERE id = $1 RETURNING id
     )
     INSERT INTO check_in_actions (reservation_id, action, staff_id, created_at)
     SELECT id, 'undo', $2, $3 FROM undone`,
    [reservationId, staffId, now],
  );
}
