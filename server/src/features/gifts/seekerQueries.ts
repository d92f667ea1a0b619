import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import type { GiftRedemption } from './schemas.ts';
import { buildBrandArray, GIFT_FAIR_JSON } from './sqlFragments.ts';

const SELECT_REDEMPTIONS = `
  SELECT gift_redemptions.id, ${GIFT_FAIR_JSON} AS fair, units,
    ${buildBrandArray('gift_redemptions.brands')} AS brands, codes, gift_redemptions.status,
    created_at AS "createdAt", issued_at AS "issuedAt"
  FROM gift_redemptions JOIN fairs ON fairs.id = fair_id`;

export function listRedemptions(database: Database, userId: string): Promise<GiftRedemption[]> {
  return queryRows<GiftRedemption>(
    database,
    `${SELECT_REDEMPTIONS} WHERE user_id = $1 ORDER BY created_at DESC, gift_redemptions.id`,
    [userId],
  );
}

export function findRedemptionOfExit(database: Database, userId: string, exitRequestId: string) {
  return queryOptionalRow<GiftRedemption>(
    database,
    `${SELECT_REDEMPTIONS} WHERE user_id = $1 AND exit_request_id = $2`,
    [userId, exitRequestId],
  );
}
