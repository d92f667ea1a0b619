import { queryRows, type Database } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toSearchKey } from '../../text/normalize.ts';
import { toShortCodePrefix } from '../../tokens/shortCode.ts';
import { LISTED_ATTENDEE_COLUMNS } from './attendeeQueries.ts';
import { formatAttendeeCursor, type AttendeeSearch, type ListedAttendee } from './schemas.ts';

const PAGE_SIZE = 50;

const FILTER_CONDITIONS = {
  all: 'true',
  not_arrived: "status = 'reserved'",
  checked_in: "status = 'checked_in'",
  with_question: "note <> ''",
};

// $1 is the fair's id, $4 the search key and $5 the start of a reservation number. Each of the three
// lookups has an index. Addresses and numbers are ASCII, so chr(127) ends the range of a prefix.
// Sorting here lets the join with the reservations stop after one page.
const MATCHING_PROFILES = `(
  SELECT DISTINCT ON (name_kana, user_id) user_id, name, name_kana FROM (
    SELECT user_id, name, name_kana FROM profiles
    WHERE string_to_array(search_key, NULL) @> string_to_array($4, NULL)
      AND strpos(search_key, $4) > 0
    UNION ALL
    SELECT user_id, name, name_kana FROM profiles JOIN users ON users.id = user_id
    WHERE email BETWEEN $4 AND $4 || chr(127)
    UNION ALL
    SELECT user_id, name, name_kana FROM profiles JOIN reservations USING (user_id)
    WHERE fair_id = $1 AND number BETWEEN $5 AND $5 || chr(127)
  ) AS matches
  ORDER BY name_kana, user_id
) AS profiles`;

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
  const scope = searchKey
    ? {
        profiles: MATCHING_PROFILES,
        condition: 'true',
        values: [searchKey, toShortCodePrefix(searchKey)],
      }
    : { profiles: 'profiles', condition: "status <> 'cancelled'", values: [] };

  // The cursor names a reservation because staff must not receive a seeker's user id.
  const rows = await queryRows<ListedAttendee>(
    database,
    `SELECT ${LISTED_ATTENDEE_COLUMNS}
     FROM ${scope.profiles} JOIN reservations USING (user_id)
     WHERE fair_id = $1 AND ${scope.condition} AND ${FILTER_CONDITIONS[filter]}
       AND name_kana >= $2
       AND (name_kana > $2 OR profiles.user_id > (SELECT user_id FROM reservations WHERE id = $3))
     ORDER BY name_kana, profiles.user_id
     LIMIT ${PAGE_SIZE + 1}`,
    [fairId, cursor?.nameKana ?? '', cursor?.reservationId, ...scope.values],
  );
  return createPage(rows, PAGE_SIZE, formatAttendeeCursor);
}
