import { z } from '@hono/zod-openapi';
import { queryRows, type Database } from '../../db/query.ts';
import { getFairSummary } from '../fairs/fairSummary.ts';
import { countGiftUnits, PointReasonSchema } from './ledger.ts';

const PointEntrySchema = z
  .object({
    id: z.string(),
    reason: PointReasonSchema,
    amount: z.int(),
    createdAt: z.date(),
    /** The company met, for an `interview` entry. */
    company: z.object({ id: z.uuid(), name: z.string() }).nullable(),
  })
  .openapi('PointEntry');

export const PointSummarySchema = z
  .object({ balance: z.int(), giftUnitCount: z.int(), entries: z.array(PointEntrySchema) })
  .openapi('PointSummary');

export async function getPointSummary(
  database: Database,
  userId: string,
  fairId: string,
): Promise<z.infer<typeof PointSummarySchema>> {
  await getFairSummary(database, fairId);

  const entries = await queryRows<z.infer<typeof PointEntrySchema>>(
    database,
    `SELECT id, reason, amount, created_at AS "createdAt",
       (SELECT json_build_object('id', companies.id, 'name', companies.name)
        FROM interviews JOIN exhibits ON exhibits.id = exhibit_id
        JOIN companies ON companies.id = company_id
        WHERE interviews.id = ref_id) AS company
     FROM point_entries WHERE user_id = $1 AND fair_id = $2 ORDER BY id DESC`,
    [userId, fairId],
  );
  const balance = entries.reduce((sum, { amount }) => sum + amount, 0);
  return { balance, giftUnitCount: countGiftUnits(balance), entries };
}
