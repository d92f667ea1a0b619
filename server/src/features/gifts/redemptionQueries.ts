import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import { ApiError } from '../../http/errors.ts';
import type { ReservationKey } from '../reservations/queries.ts';
import type { GiftRedemption, PendingReason } from './schemas.ts';

export interface RedemptionRow extends ReservationKey {
  id: string;
  exitRequestId: string;
  units: number;
  brands: string[];
  status: GiftRedemption['status'];
}

export async function getRedemption(
  database: Database,
  redemptionId: string,
): Promise<RedemptionRow> {
  const redemption = await queryOptionalRow<RedemptionRow>(
    database,
    `SELECT id, exit_request_id AS "exitRequestId", user_id AS "userId", fair_id AS "fairId",
       units, brands, status
     FROM gift_redemptions WHERE id = $1`,
    [redemptionId],
  );
  if (!redemption) throw new ApiError('not_found', `Redemption ${redemptionId} does not exist`);
  return redemption;
}

/** Returns true if this call issued a redemption whose earlier provider call had failed. */
export async function saveIssuedCodes(
  database: Database,
  redemptionId: string,
  codes: string[],
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow<{ wasDelayed: boolean }>(
    database,
    `UPDATE gift_redemptions SET status = 'issued', codes = $2, issued_at = $3
     WHERE id = $1 AND status = 'pending'
     RETURNING pending_reason <> 'no_response' AS "wasDelayed"`,
    [redemptionId, codes, now],
  );
  return row?.wasDelayed ?? false;
}

export interface ProviderFailure {
  pendingReason: PendingReason;
  outOfStockBrandId?: string;
}

export async function saveProviderFailure(
  database: Database,
  redemptionId: string,
  { pendingReason, outOfStockBrandId }: ProviderFailure,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE gift_redemptions SET pending_reason = $2, out_of_stock_brand_id = $3
     WHERE id = $1 AND status = 'pending'`,
    [redemptionId, pendingReason, outOfStockBrandId],
  );
}
