import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildVisibleExhibitCondition } from '../exhibits/visibility.ts';

import { FAIR_SUMMARY_JSON } from '../fairs/fairSummary.ts';
import type { Candidate, CandidateNoteInput, CandidateStatus, CompanyExhibit } from './schemas.ts';

// $1 is the company's id. The snapshot of a deleted seeker is null.
const IS_COMPANY_CANDIDATE = `exhibits.id = interviews.exhibit_id AND exhibits.company_id = $1
  AND interviews.profile_snapshot IS NOT NULL`;

// $2 is the fair's id and $3 the search keys, all of which must occur.
const MATCHES_FILTER = `exhibits.fair_id = $2 AND NOT EXISTS (
  SELECT FROM unnest($3::text[]) AS term WHERE strpos(coalesce(search_key, ''), term) = 0)`;

const SELECT_CANDIDATES = `
  SELECT interviews.id AS "interviewId", ${FAIR_SUMMARY_JSON} AS fair, profile_snapshot AS "profileSnapshot",
    candidate_status AS status, coalesce(recruiter_note, '') AS note,
    conversations.id AS "conversationId", interviews.created_at AS "createdAt"
  FROM interviews
  JOIN exhibits ON ${IS_COMPANY_CANDIDATE}
  JOIN fairs ON fairs.id = exhibits.fair_id
  JOIN conversations
    ON conversations.user_id = interviews.user_id AND conversations.company_id = $1`;

/** Returns the company's exhibits by date. A withdrawn one stays only if it has candidates. */
export function selectCompanyExhibits(database: Database, companyId: string, now: Date) {
  return queryRows<CompanyExhibit>(
    database,
    `SELECT ${FAIR_SUMMARY_JSON} AS fair, booth_no AS "boothNo",
       ${buildVisibleExhibitCondition('$2')} AS "isVisible", candidate_count AS "candidateCount",
       (SELECT json_build_object('id', id, 'createdAt', created_at) FROM interviews
        WHERE ${IS_COMPANY_CANDIDATE} ORDER BY created_at DESC, id DESC LIMIT 1)
         AS "latestInterview"
     FROM exhibits
     JOIN fairs ON fairs.id = exhibits.fair_id
     CROSS JOIN LATERAL (SELECT count(*)::int AS candidate_count FROM interviews
                         WHERE ${IS_COMPANY_CANDIDATE}) AS counts
     WHERE company_id = $1 AND (NOT is_withdrawn OR candidate_count > 0)
     ORDER BY fairs.date, fairs.open_at, fairs.format DESC, fairs.id`,
    [companyId, now],
  );
}

interface CandidateFilter {
  companyId: string;
  fairId: string;
  searchKeys: string[];
}

/** Returns the matching candidates, newest first. */
export function selectCandidates(
  database: Database,
  { companyId, fairId, searchKeys }: CandidateFilter,
  { status, cursor, limit }: { status?: CandidateStatus; cursor?: TimeCursor; limit: number },
) {
  return queryRows<Candidate>(
    database,
    `${SELECT_CANDIDATES}
     WHERE ${MATCHES_FILTER} AND ($4::text IS NULL OR candidate_status = $4)
       AND ($5::timestamptz IS NULL OR (interviews.created_at, interviews.id) < ($5, $6::uuid))
     ORDER BY interviews.created_at DESC, interviews.id DESC LIMIT $7`,
    [companyId, fairId, searchKeys, status, cursor?.time, cursor?.id, limit],
  );
}

export function countCandidatesByStatus(
  database: Database,
  { companyId, fairId, searchKeys }: CandidateFilter,
) {
  return queryRows<{ status: CandidateStatus; count: number }>(
    database,
    `SELECT candidate_status AS status, count(*)::int
     FROM interviews JOIN exhibits ON ${IS_COMPANY_CANDIDATE}
     WHERE ${MATCHES_FILTER} GROUP BY candidate_status`,
    [companyId, fairId, searchKeys],
  );
}

export interface CandidateKey {
  companyId: string;
  interviewId: string;
}

export function findCandidate(database: Database, { companyId, interviewId }: CandidateKey) {
  return queryOptionalRow<Candidate>(database, `${SELECT_CANDIDATES} WHERE interviews.id = $2`, [
    companyId,
    interviewId,
  ]);
}

export async function updateCandidateStatus(
  database: Database,
  { companyId, interviewId }: CandidateKey,
  status: CandidateStatus,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE interviews SET candidate_status = $3
     FROM exhibits WHERE ${IS_COMPANY_CANDIDATE} AND interviews.id = $2`,
    [companyId, interviewId, status],
  );
}

/** Writes `note` only if the stored note is still `previousNote`. */
export async function updateCandidateNote(
  database: Database,
  { companyId, interviewId }: CandidateKey,
  { note, previousNote }: CandidateNoteInput,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE interviews SET recruiter_note = nullif($3, '')
     FROM exhibits
     WHERE ${IS_COMPANY_CANDIDATE} AND interviews.id = $2 AND coalesce(recruiter_note, '') = $4`,
    [companyId, interviewId, note, previousNote],
  );
}
