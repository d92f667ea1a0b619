import { queryOptionalRow, queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { getFairSummary } from '../fairs/fairSummary.ts';
import type { CompanyDetail, Exhibit } from './schemas.ts';
import {
  buildReadableCompanyCondition,
  buildVisibleExhibitCondition,
  VISIBLE_SINCE,
} from './visibility.ts';

// $1 is the array of the region's prefectures. to_json of a row is faster than json_build_object,
// which looks up the type of each argument for every row.
const COMPANY_DETAIL_COLUMNS = `
  (SELECT to_json(company) FROM (
     SELECT companies.id, name, name_kana AS "nameKana", industry, hq_prefecture AS "hqPrefecture",
       hq_city AS "hqCity", employees, summary, hq_prefecture = ANY($1::text[]) AS "isLocal",
       founded_year AS "foundedYear", local_site_count AS "localSiteCount",
       local_employee_percent AS "localEmployeePercent", has_no_relocation AS "hasNoRelocation",
       has_return_support AS "hasReturnSupport", local_ties AS "localTies"
   ) AS company) AS company,
  (SELECT coalesce(json_agg(posting), '[]') FROM (
     SELECT id, title, job_type AS "jobType", prefecture, location, salary_min AS "salaryMin",
       salary_max AS "salaryMax", requirements, updated_at AS "updatedAt"
     FROM job_postings WHERE company_id = companies.id AND NOT is_withdrawn
     ORDER BY updated_at DESC, title, id
   ) AS posting) AS "jobPostings"`;

export async function listExhibits(
  { pool, clock, config }: Dependencies,
  userId: string,
  fairId: string,
): Promise<Exhibit[]> {
  await getFairSummary(pool, fairId);

  return queryRows<Exhibit>(
    pool,
    `SELECT exhibits.id, booth_no AS "boothNo",
       to_json(${VISIBLE_SINCE}) AS "publishedAt",
       exhibits.id IN (SELECT exhibit_id FROM interviews WHERE user_id = $2) AS "isMet",
       ${COMPANY_DETAIL_COLUMNS}
     FROM exhibits
     JOIN fairs ON fairs.id = exhibits.fair_id
     JOIN companies ON companies.id = exhibits.company_id
     WHERE fairs.id = $3 AND ${buildVisibleExhibitCondition('$4')}
     ORDER BY booth_no, exhibits.id`,
    [config.REGION_PREFECTURES, userId, fairId, clock.now()],
  );
}

/** A hidden company gets the same 404 as one that does not exist. */
export async function getCompanyDetail(
  { pool, clock, config }: Dependencies,
  userId: string,
  companyId: string,
): Promise<CompanyDetail> {
  const detail = await queryOptionalRow<CompanyDetail>(
    pool,
    `SELECT ${COMPANY_DETAIL_COLUMNS} FROM companies
     WHERE companies.id = $2 AND ${buildReadableCompanyCondition('$3', '$4')}`,
    [config.REGION_PREFECTURES, companyId, userId, clock.now()],
  );
  if (!detail) throw new ApiError('not_found', `Company ${companyId} does not exist`);
  return detail;
}
