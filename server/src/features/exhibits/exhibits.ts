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

// $1 is the array of the region's prefectures.
const COMPANY_DETAIL_COLUMNS = `
  json_build_object(
    'id', companies.id, 'name', name, 'nameKana', name_kana, 'industry', industry,
    'hqPrefecture', hq_prefecture, 'hqCity', hq_city, 'employees', employees, 'summary', summary,
    'isLocal', hq_prefecture = ANY($1::text[]), 'foundedYear', founded_year,
    'localSiteCount', local_site_count, 'localEmployeePercent', local_employee_percent,
    'hasNoRelocation', has_no_relocation, 'hasReturnSupport', has_return_support,
    'localTies', local_ties) AS company,
  (SELECT coalesce(json_agg(json_build_object(
     'id', id, 'title', title, 'jobType', job_type, 'prefecture', prefecture, 'location', location,
     'salaryMin', salary_min, 'salaryMax', salary_max, 'requirements', requirements,
     'updatedAt', updated_at) ORDER BY updated_at DESC, title, id), '[]')
   FROM job_postings WHERE company_id = companies.id AND NOT is_withdrawn) AS "jobPostings"`;

export async function listExhibits(
  { pool, clock, config }: Dependencies,
  userId: string,
  fairId: string,
): Promise<Exhibit[]> {
  await getFairSummary(pool, fairId);

  return queryRows<Exhibit>(
    pool,
    `SELECT exhibits.id, booth_no AS "boothNo",
       to_json(${VISIBLE_SINCE})
         AS "publishedAt",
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
