import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.ts';
import type { FairStatus, ReservationStatus } from '../../enums.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { toSearchKey } from '../../text/normalize.ts';
import { buildVisibleExhibitCondition } from '../exhibits/visibility.ts';
import { FAIR_SUMMARY_JSON } from '../fairs/fairSummary.ts';
import type { Profile } from '../profiles/schemas.ts';
import type { Booth, Interview } from './schemas.ts';

const BOOTH_COLUMN = `json_build_object('companyId', companies.id, 'companyName', companies.name,
  'boothNo', exhibits.booth_no, 'fair', ${FAIR_SUMMARY_JSON}) AS booth`;

const BOOTH_TABLES = `exhibits
  JOIN fairs ON fairs.id = exhibits.fair_id
  JOIN companies ON companies.id = exhibits.company_id`;

export function findVisibleExhibit(
  database: Database,
  companyId: string,
  fairId: string,
  now: Date,
) {
  return queryOptionalRow<{ id: string; date: string; status: FairStatus }>(
    database,
    `SELECT exhibits.id, fairs.date, fairs.status
     FROM exhibits JOIN fairs ON fairs.id = exhibits.fair_id
     WHERE company_id = $1 AND fair_id = $2 AND ${buildVisibleExhibitCondition('$3')}`,
    [companyId, fairId, now],
  );
}

export function findExhibit(database: Database, exhibitId: string) {
  return queryOptionalRow<{ fairId: string }>(
    database,
    'SELECT fair_id AS "fairId" FROM exhibits WHERE id = $1',
    [exhibitId],
  );
}

/** Everything that decides one seeker's scan of one exhibit, apart from the profile. */
export interface ScanState {
  booth: Booth;
  isVisible: boolean;
  reservationStatus: ReservationStatus | null;
  hasCheckInOnFairDate: boolean;
  /** Null unless the seeker already has an interview at this exhibit. */
  interviewConversationId: string | null;
  hasAliasedMessages: boolean;
  isCompanyBlocked: boolean;
}

export function findScanState(database: Database, userId: string, exhibitId: string, now: Date) {
  return queryOptionalRow<ScanState>(
    database,
    `SELECT ${BOOTH_COLUMN}, ${buildVisibleExhibitCondition('$3')} AS "isVisible",
       (SELECT status FROM reservations
        WHERE user_id = $1 AND fair_id = fairs.id) AS "reservationStatus",
       EXISTS (SELECT FROM reservations JOIN fairs AS reserved_fairs ON reserved_fairs.id = fair_id
               WHERE user_id = $1 AND reservations.status = 'checked_in'
                 AND reserved_fairs.date = fairs.date) AS "hasCheckInOnFairDate",
       (SELECT conversations.id FROM interviews
        WHERE user_id = $1 AND exhibit_id = exhibits.id) AS "interviewConversationId",
       (conversations.origin = 'interest' AND conversations.last_sequence > 0)
         IS TRUE AS "hasAliasedMessages",
       conversations.blocked_at IS NOT NULL AS "isCompanyBlocked"
     FROM ${BOOTH_TABLES}
     LEFT JOIN conversations
       ON conversations.user_id = $1 AND conversations.company_id = companies.id
     WHERE exhibits.id = $2`,
    [userId, exhibitId, now],
  );
}

interface NewInterview {
  userId: string;
  exhibitId: string;
  profile: Profile;
  createdAt: Date;
}

/** Returns the id of the new interview. */
export async function insertInterview(
  database: Database,
  { userId, exhibitId, profile, createdAt }: NewInterview,
): Promise<string> {
  // A search key has no white space, so no search matches across two fields.
  const searchKey = [profile.name, profile.nameKana, profile.skills].map(toSearchKey).join(' ');
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO interviews (user_id, exhibit_id, profile_snapshot, search_key, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [userId, exhibitId, JSON.stringify(profile), searchKey, createdAt],
  );
  return id;
}

/** Returns the seeker's interviews, newest first. */
export function selectInterviews(
  database: Database,
  userId: string,
  cursor: TimeCursor | undefined,
  limit: number,
) {
  return queryRows<Interview>(
    database,
    `SELECT interviews.id, ${BOOTH_COLUMN}, profile_snapshot AS "profileSnapshot",
       conversations.id AS "conversationId", interviews.created_at AS "createdAt"
     FROM ${BOOTH_TABLES}
     JOIN interviews ON interviews.exhibit_id = exhibits.id
     JOIN conversations
       ON conversations.user_id = interviews.user_id AND conversations.company_id = companies.id
     WHERE interviews.user_id = $1
       AND ($2::timestamptz IS NULL OR (interviews.created_at, interviews.id) < ($2, $3::uuid))
     ORDER BY interviews.created_at DESC, interviews.id DESC LIMIT $4`,
    [userId, cursor?.time, cursor?.id, limit],
  );
}
