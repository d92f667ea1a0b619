import { queryRow, queryRows, type Database } from '../../db/query.ts';
import { createPage, formatTimeCursor, type Page, type TimeCursor } from '../../http/pagination.ts';
import type { GiftTotals, StaffExit } from './schemas.ts';
import { buildBrandArray, GIFT_FAIR_JSON } from './sqlFragments.ts';

const PAGE_SIZE = 50;

// Staff never see codes, so no statement in this file selects gift_redemptions.codes.
const SELECT_STAFF_EXITS = `
  SELECT exit_requests.id, profiles.name, profiles.name_kana AS "nameKana",
    reservations.number AS "reservationNumber", ${GIFT_FAIR_JSON} AS fair,
    cardinality(exit_requests.brands) AS units,
    ${buildBrandArray('exit_requests.brands')} AS brands,
    exit_requests.confirmed_at AS "confirmedAt",
    CASE WHEN redemptions.id IS NOT NULL THEN json_build_object(
      'id', redemptions.id, 'status', redemptions.status, 'createdAt', redemptions.created_at,
      'pendingReason', CASE WHEN redemptions.status = 'pending' THEN pending_reason END,
      'outOfStockBrandName', (SELECT name FROM gift_brands
                              WHERE id = out_of_stock_brand_id AND redemptions.status = 'pending')
    ) END AS redemption
  FROM exit_requests
  JOIN reservations USING (user_id, fair_id)
  JOIN fairs ON fairs.id = exit_requests.fair_id
  LEFT JOIN profiles ON profiles.user_id = exit_requests.user_id
  LEFT JOIN gift_redemptions AS redemptions ON redemptions.exit_request_id = exit_requests.id`;

export function getStaffExit(database: Database, exitRequestId: string): Promise<StaffExit> {
  return queryRow<StaffExit>(database, `${SELECT_STAFF_EXITS} WHERE exit_requests.id = $1`, [
    exitRequestId,
  ]);
}

type RedeemedExit = StaffExit & { redemption: NonNullable<StaffExit['redemption']> };

/** Returns the exits of all fairs whose redemption is pending, oldest first. */
export async function listPendingRedemptions(
  database: Database,
  cursor?: TimeCursor,
): Promise<Page<RedeemedExit>> {
  const rows = await queryRows<RedeemedExit>(
    database,
    `${SELECT_STAFF_EXITS}
     WHERE redemptions.status = 'pending'
       AND ($1::timestamptz IS NULL OR (redemptions.created_at, redemptions.id) > ($1, $2))
     ORDER BY redemptions.created_at, redemptions.id LIMIT $3`,
    [cursor?.time, cursor?.id, PAGE_SIZE + 1],
  );
  return createPage(rows, PAGE_SIZE, ({ redemption }) =>
    formatTimeCursor(new Date(redemption.createdAt), redemption.id),
  );
}

export async function countPendingRedemptions(database: Database): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int FROM gift_redemptions WHERE status = 'pending'`,
  );
  return count;
}

/** Returns the issued units per brand at the fair, most issued first. */
export function getGiftTotals(database: Database, fairId: string): Promise<GiftTotals> {
  return queryRow<GiftTotals>(
    database,
    `SELECT
       (SELECT coalesce(sum(exit_count), 0)::int FROM attendance_totals
        WHERE fair_id = $1) AS "exitCount",
       coalesce(json_agg(json_build_object(
         'brand', json_build_object('id', id, 'name', name),
         'issuedCount', coalesce(issued_count, 0)
       ) ORDER BY issued_count DESC NULLS LAST, name), '[]') AS items
     FROM gift_brands LEFT JOIN gift_totals ON brand_id = id AND fair_id = $1
     WHERE active OR issued_count > 0`,
    [fairId],
  );
}
