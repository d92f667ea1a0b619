import { queryOptionalRow, type Database } from '../../db/query.ts';
import { ApiError } from '../../http/errors.ts';
import type { Fair } from './schemas.ts';

const COLUMNS_BY_FIELD = {
  id: 'fairs.id',
  format: 'fairs.format',
  date: 'fairs.date',
  status: 'fairs.status',
  venueName: 'fairs.venue_name',
};

/** The fields of a fair that other features embed in their responses. */
export type FairSummary = Pick<Fair, keyof typeof COLUMNS_BY_FIELD>;

/** Returns a SQL expression on `fairs`: a JSON object with `fields`. */
export function buildFairJson(fields: (keyof FairSummary)[]): string {
  const pairs = fields.map((field) => `'${field}', ${COLUMNS_BY_FIELD[field]}`);
  return `json_build_object(${pairs.join(', ')})`;
}

export const FAIR_SUMMARY_JSON = buildFairJson(['id', 'format', 'date', 'status', 'venueName']);

export async function getFairSummary(database: Database, fairId: string): Promise<FairSummary> {
  const row = await queryOptionalRow<{ fair: FairSummary }>(
    database,
    `SELECT ${FAIR_SUMMARY_JSON} AS fair FROM fairs WHERE id = $1`,
    [fairId],
  );
  if (!row) throw new ApiError('not_found', `Fair ${fairId} does not exist`);
  return row.fair;
}
