import { queryRow, queryRows, type Database } from '../../db/query.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { buildVisibleExhibitCondition } from '../exhibits/visibility.ts';
import { EXITED_AT } from '../reservations/queries.ts';
import type { Fair, Reservation } from './schemas.ts';

export type FairRow = Omit<Fair, 'isReservable' | 'isCurrent'>;

const RESERVATION_JSON = `json_build_object(
  'id', id, 'number', number, 'note', note, 'status', status, 'checkedInAt', checked_in_at,
  'exitedAt', ${EXITED_AT})`;

// $1 is the user's id and $2 the current instant.
const SELECT_FAIRS = `
  SELECT fairs.id, format, date, to_char(open_at, 'HH24:MI') AS "openAt",
    to_char(close_at, 'HH24:MI') AS "closeAt", venue_name AS "venueName",
    venue_address AS "venueAddress", exhibitor_publish_from AS "exhibitorPublishFrom", fairs.status,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'title', title, 'startAt', start_at, 'durationMinutes', duration_minutes,
       'room', room) ORDER BY start_at, room), '[]')
     FROM seminars WHERE fair_id = fairs.id) AS seminars,
    (SELECT count(*)::int FROM exhibits
     WHERE fair_id = fairs.id AND ${buildVisibleExhibitCondition('$2')}) AS "exhibitorCount",
    (SELECT ${RESERVATION_JSON}
     FROM reservations WHERE fair_id = fairs.id AND user_id = $1) AS reservation,
    (SELECT coalesce(sum(amount), 0)::int FROM point_entries
     WHERE fair_id = fairs.id AND user_id = $1) AS "pointBalance"
  FROM fairs`;

export function selectUpcomingFairs(database: Database, userId: string, now: Date) {
  return queryRows<FairRow>(
    database,
    `${SELECT_FAIRS} WHERE date >= $3 ORDER BY date, open_at, format DESC, id`,
    [userId, now, getJapanDate(now)],
  );
}

/** Returns the past fairs at which the user checked in, newest first. */
export function selectAttendedPastFairs(database: Database, userId: string, now: Date) {
  return queryRows<FairRow>(
    database,
    `${SELECT_FAIRS}
     WHERE date < $3
       AND id IN (SELECT fair_id FROM reservations WHERE user_id = $1 AND checked_in_at IS NOT NULL)
     ORDER BY date DESC, open_at, id`,
    [userId, now, getJapanDate(now)],
  );
}

export async function selectReservation(
  database: Database,
  reservationId: string,
): Promise<Reservation> {
  const { reservation } = await queryRow<{ reservation: Reservation }>(
    database,
    `SELECT ${RESERVATION_JSON} AS reservation FROM reservations WHERE id = $1`,
    [reservationId],
  );
  return reservation;
}
