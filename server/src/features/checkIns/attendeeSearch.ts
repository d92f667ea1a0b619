import { queryRows, type Database } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toSearchKey } from '../../text/normalize.ts';
import { LISTED_ATTENDEE_COLUMNS } from './attendeeQueries.ts';
import { formatAttendeeCursor, type AttendeeSearch, type ListedAttendee } from './schemas.ts';

const PAGE_SIZE = 50;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const LAST_CODE_POINT = '\u{10FFFF}';

// In a reservation number or an address, Japanese keyboards type the hyphen as ー or as a dash.
const HYPHEN_VARIANTS = /(?<=[a-z0-9])[\u2010-\u2015\u2212ー]/g;

const FILTER_CONDITIONS = {
  all: 'true',
  not_arrived: "status = 'reserved'",
  checked_in: "status = 'checked_in'",
  with_question: "note <> ''",
};

// The keys from $2 to $3 start with the term. Of those of one reservation, only the first passes.
const IS_FIRST_MATCH = 'key BETWEEN $2 AND $3 AND NOT starts_with(previous_key, $2)';

function selectAttendees(
  database: Database,
  fairId: string,
  { filter = 'all', cursor }: AttendeeSearch,
) {
  return queryRows<ListedAttendee>(
    database,
    `SELECT ${LISTED_ATTENDEE_COLUMNS} FROM reservations JOIN profiles USING (user_id)
     WHERE fair_id = $1 AND status <> 'cancelled' AND ${FILTER_CONDITIONS[filter]}
       AND (sort_name, id) > ($2, $3)
     ORDER BY sort_name, id LIMIT ${PAGE_SIZE + 1}`,
    [fairId, cursor?.nameKana ?? '', cursor?.reservationId ?? NIL_UUID],
  );
}

function selectMatchingAttendees(
  database: Database,
  fairId: string,
  searchKey: string,
  { filter = 'all', cursor }: AttendeeSearch,
) {
  // The cursor's key is looked up because it can be an address, which staff must not receive.
  // LIMIT 1 keeps the planner from joining all matches before it takes the first page.
  return queryRows<ListedAttendee>(
    database,
    `SELECT attendee.* FROM attendee_search_keys, LATERAL (
       SELECT ${LISTED_ATTENDEE_COLUMNS} FROM reservations JOIN profiles USING (user_id)
       WHERE id = reservation_id AND ${FILTER_CONDITIONS[filter]} LIMIT 1
     ) AS attendee
     WHERE fair_id = $1 AND ${IS_FIRST_MATCH} AND (key, reservation_id) > (
       coalesce((SELECT key FROM attendee_search_keys
                 WHERE reservation_id = $4 AND ${IS_FIRST_MATCH}), $2), $4)
     ORDER BY key, reservation_id LIMIT ${PAGE_SIZE + 1}`,
    [fairId, searchKey, searchKey + LAST_CODE_POINT, cursor?.reservationId ?? NIL_UUID],
  );
}

function compareNameKana(first: ListedAttendee, second: ListedAttendee): number {
  if (first.nameKana === second.nameKana) return 0;
  return first.nameKana < second.nameKana ? -1 : 1;
}

/**
 * Lists attendees in kana order. `term` matches any part of a name, or the start of an e-mail
 * address or a reservation number. Its matches are split into pages in the order of the matched
 * text, so kana order holds within each page. A cancelled reservation appears only as a match.
 */
export async function searchAttendees(
  database: Database,
  fairId: string,
  search: AttendeeSearch,
): Promise<Page<ListedAttendee>> {
  const searchKey = toSearchKey(search.term ?? '').replace(HYPHEN_VARIANTS, '-');
  const rows = searchKey
    ? await selectMatchingAttendees(database, fairId, searchKey, search)
    : await selectAttendees(database, fairId, search);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, formatAttendeeCursor);
  return { items: items.sort(compareNameKana), nextCursor };
}
