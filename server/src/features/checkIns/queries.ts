import type { Pool } from 'pg';
import { queryOptionalRow, queryRows, type Database, type Transaction } from '../../db/query.ts';

import { FAIR_SUMMARY_JSON, type FairSummary } from '../fairs/fairSummary.ts';
import { CHECK_IN_POINTS } from '../points/ledger.ts';
import type { Attendee, CheckInAction } from './schemas.ts';

export const ATTENDEE_COLUMNS = `reservations.id AS "reservationId", number, name,
  name_kana AS "nameKana", note, reservations.status, checked_in_at AS "checkedInAt"`;

export interface ScannedReservation {
  attendee: Attendee;
  userId: string;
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
    `SELECT ${ATTENDEE_COLUMNS}, user_id AS "userId",
       ${FAIR_SUMMARY_JSON} AS fair,
       EXISTS (SELECT FROM check_in_actions WHERE reservation_id = $1 AND scan_id = $2)
         AS "hasScanSucceeded"
     FROM reservations JOIN profiles USING (user_id) JOIN fairs ON fairs.id = fair_id
     WHERE reservations.id = $1`,
    [reservationId, scanId],
  );
  if (!row) return undefined;
  const { userId, fair, hasScanSucceeded, ...attendee } = row;
  return { attendee, userId, fair, hasScanSucceeded };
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
 * Returns false, and writes nothing, if the reservation is no longer `reserved` or the fair has ended.
 */
export async function commitCheckIn(
  pool: Pool,
  { reservationId, action, scanId, staffId }: CheckInRequest,
  now: Date,
): Promise<boolean> {
  // FOR SHARE waits for a fair that is closing, whose expiration of points would miss this award.
  const awardedRows = await queryRows(
    pool,
    `WITH checked_in AS (
       UPDATE reservations SET status = 'checked_in', checked_in_at = $5
       WHERE id = $1 AND status = 'reserved' AND EXISTS (
         SELECT FROM fairs WHERE id = fair_id AND status IN ('scheduled', 'open') FOR SHARE)
       RETURNING id, user_id, fair_id
     ), recorded AS (
       INSERT INTO check_in_actions (reservation_id, action, scan_id, staff_id, created_at)
       SELECT id, $2, $3, $4, $5 FROM checked_in
     )
     SELECT append_point_entry(user_id, fair_id, 'reserved_attendance', $6, id, $5) FROM checked_in`,
    [reservationId, action, scanId, staffId, now, CHECK_IN_POINTS],
  );
  return awardedRows.length > 0;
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
