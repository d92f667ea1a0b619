import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.ts';
import type { FairStatus } from '../../enums.ts';
import { ApiError } from '../../http/errors.ts';
import { EXITED_AT } from '../reservations/queries.ts';
import { ATTENDEE_COLUMNS } from './queries.ts';
import { type AttendeeCounts, type CheckInAction, type ListedAttendee } from './schemas.ts';

export const LISTED_ATTENDEE_COLUMNS = `${ATTENDEE_COLUMNS}, ${EXITED_AT} AS "exitedAt"`;

export function countAttendees(database: Database, fairId: string): Promise<AttendeeCounts> {
  return queryRow<AttendeeCounts>(
    database,
    `SELECT coalesce(sum(reserved_count), 0)::int AS reserved,
       coalesce(sum(checked_in_count), 0)::int AS "checkedIn",
       coalesce(sum(exited_seeker_count), 0)::int AS exited
     FROM attendance_totals WHERE fair_id = $1`,
    [fairId],
  );
}

export interface Attendance {
  attendee: ListedAttendee;
  userId: string;
  fairStatus: FairStatus;
  hasInterview: boolean;
}

export async function getAttendance(
  database: Database,
  fairId: string,
  reservationId: string,
): Promise<Attendance> {
  const row = await queryOptionalRow<ListedAttendee & Omit<Attendance, 'attendee'>>(
    database,
    `SELECT ${LISTED_ATTENDEE_COLUMNS}, user_id AS "userId", fairs.status AS "fairStatus",
       EXISTS (SELECT FROM interviews JOIN exhibits ON exhibits.id = exhibit_id
               WHERE interviews.user_id = reservations.user_id AND exhibits.fair_id = $1)
         AS "hasInterview"
     FROM reservations JOIN profiles USING (user_id) JOIN fairs ON fairs.id = fair_id
     WHERE fair_id = $1 AND reservations.id = $2`,
    [fairId, reservationId],
  );
  if (!row) throw new ApiError('not_found', `Fair ${fairId} has no reservation ${reservationId}`);
  const { userId, fairStatus, hasInterview, ...attendee } = row;
  return { attendee, userId, fairStatus, hasInterview };
}

/** Returns the reservation's latest audit records, newest first. */
export function listCheckInActions(database: Database, reservationId: string) {
  return queryRows<CheckInAction>(
    database,
    `SELECT action, display_name AS "staffName", check_in_actions.created_at AS "createdAt"
     FROM check_in_actions JOIN users ON users.id = staff_id
     WHERE reservation_id = $1 ORDER BY check_in_actions.id DESC LIMIT 10`,
    [reservationId],
  );
}
