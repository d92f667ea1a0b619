import { queryOptionalRow, queryRows, type Database } from '../db/query.ts';
import type { FairFormat, FairStatus } from '../enums.ts';

export interface ListedFair {
  id: string;
  /** The organizer's key, or the id of a fair that was not imported. */
  key: string;
  date: string;
  format: FairFormat;
  status: FairStatus;
  venue: string;
  reservations: number;
  checkIns: number;
}

const SELECT_FAIRS = `
  SELECT fairs.id, coalesce(import_key, fairs.id::text) AS key, date, format, fairs.status,
    venue_name AS venue,
    count(*) FILTER (WHERE reservations.status <> 'cancelled')::int AS reservations,
    count(*) FILTER (WHERE reservations.status = 'checked_in')::int AS "checkIns"
  FROM fairs LEFT JOIN reservations ON reservations.fair_id = fairs.id`;

export function listFairs(database: Database): Promise<ListedFair[]> {
  return queryRows(database, `${SELECT_FAIRS} GROUP BY fairs.id ORDER BY date, open_at, key`);
}

export async function getFair(database: Database, key: string): Promise<ListedFair> {
  const fair = await queryOptionalRow<ListedFair>(
    database,
    `${SELECT_FAIRS} WHERE $1 IN (import_key, fairs.id::text) GROUP BY fairs.id`,
    [key],
  );
  if (!fair) throw new Error(`No fair has the key "${key}". list-fairs shows the keys.`);
  return fair;
}
