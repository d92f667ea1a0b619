import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.ts';
import type { FairStatus } from '../../enums.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toSearchKey } from '../../text/normalize.ts';
import { EXITED_AT } from '../reservations/queries.ts';
import { ATTENDEE_COLUMNS } from './queries.ts';
import {
  formatAttendeeCursor,
  type AttendeeCounts,
  type AttendeeSearch,
  type CheckInAction,
  type ListedAttendee,
} from './schemas.ts';

const PAGE_SIZE = 50;
// Japanese keyboards type the hyphen of a reservation number as ー or as one of several dashes.
const DASHES = /[-\u2010-\u2015\u2212ー]/g;

const LISTED_ATTENDEE_COLUMNS = `${ATTENDEE_COLUMNS}, ${EXITED_AT} AS "exitedAt"`;

const FILTER_CONDITIONS = {
  all: 'true',
  not_arrived: "status = 'reserved'",
  checked_in: "status = 'checked_in'",
  with_question: "note <> ''",
};

export function countAttendees(database: Database, fairId: string): Promise<AttendeeCounts> {
  return queryRow<AttendeeCounts>(
    database,
    `SELECT count(*)::int AS reserved,
       count(*) FILTER (WHERE status = 'checked_in')::int AS "checkedIn",
       (SELECT count(DISTINCT user_id)::int FROM exit_requests
        WHERE fair_id = $1 AND confirmed_at IS NOT NULL) AS exited
     FROM reservations WHERE fair_id = $1 AND status <> 'cancelled'`,
    [fairId],
  );
}

/**
 * Lists attendees in kana order. `term` matches any part of a name, or the start of an e-mail
 * address or a reservation number. A cancelled reservation appears only as a match of `term`.
 */
export async function searchAttendees(
  database: Database,
  fairId: string,
  { term = '', filter = 'all', cursor }: AttendeeSearch,
): Promise<Page<ListedAttendee>> {
  const searchKey = toSearchKey(term);
  const numberKey = searchKey.replace(DASHES, '').toUpperCase();
  const rows = await queryRows<ListedAttendee>(
    database,
    `SELECT ${LISTED_ATTENDEE_COLUMNS}
     FROM reservations JOIN profiles USING (user_id) JOIN users ON users.id = user_id
     WHERE fair_id = $1 AND ${FILTER_CONDITIONS[filter]}
       AND (status <> 'cancelled' OR $2 <> '')
       AND (strpos(search_key, $2) > 0 OR starts_with(email, $2)
            OR starts_with(replace(number, '-', ''), nullif($3, '')))
       AND ($4::text IS NULL OR (name_kana COLLATE "C", reservations.id) > ($4, $5))
     ORDER BY name_kana COLLATE "C", reservations.id
     LIMIT ${PAGE_SIZE + 1}`,
    [fairId, searchKey, numberKey, cursor?.nameKana, cursor?.reservationId],
  );
  return createPage(rows, PAGE_SIZE, formatAttendeeCursor);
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
