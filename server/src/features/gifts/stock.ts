import { queryRows, type Database } from '../../db/query.ts';

interface GiftStock {
  brandId: string;
  importKey: string | null;
  name: string;
  active: boolean;
  availableCount: number;
  allocatedCount: number;
  /** The units of this brand in pending redemptions. */
  pendingCount: number;
}

export function listGiftStock(database: Database): Promise<GiftStock[]> {
  return queryRows<GiftStock>(
    database,
    `SELECT gift_brands.id AS "brandId", import_key AS "importKey", name, active,
       (count(gift_codes.id) - count(redemption_id))::int AS "availableCount",
       count(redemption_id)::int AS "allocatedCount",
       (SELECT count(*)::int FROM gift_redemptions, unnest(brands) AS unit (brand_id)
        WHERE status = 'pending' AND unit.brand_id = gift_brands.id) AS "pendingCount"
     FROM gift_brands LEFT JOIN gift_codes ON gift_codes.brand_id = gift_brands.id
     GROUP BY gift_brands.id ORDER BY name, gift_brands.id`,
  );
}
