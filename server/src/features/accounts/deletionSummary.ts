import { z } from '@hono/zod-openapi';
import { queryRow, type Database } from '../../db/query.ts';

export const DeletionSummarySchema = z
  .object({ pointBalance: z.int(), giftCodeCount: z.int(), pendingGiftCount: z.int() })
  .openapi('DeletionSummary');
type DeletionSummary = z.infer<typeof DeletionSummarySchema>;

/** Returns the points and gifts, of all fairs, that the seeker would lose by a deletion. */
export function getDeletionSummary(database: Database, userId: string): Promise<DeletionSummary> {
  return queryRow<DeletionSummary>(
    database,
    `SELECT
       (SELECT coalesce(sum(amount), 0)::int FROM point_entries WHERE user_id = $1) AS "pointBalance",
       coalesce(sum(units) FILTER (WHERE status = 'issued'), 0)::int AS "giftCodeCount",
       coalesce(sum(units) FILTER (WHERE status = 'pending'), 0)::int AS "pendingGiftCount"
     FROM gift_redemptions WHERE user_id = $1`,
    [userId],
  );
}
