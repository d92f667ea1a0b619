import { z } from '@hono/zod-openapi';
import { queryRow, type Database, type Transaction } from '../../db/query.ts';

export const CHECK_IN_POINTS = 300;
export const INTERVIEW_POINTS = 100;
export const POINTS_PER_GIFT = 500;

export const PointReasonSchema = z
  .enum(['reserved_attendance', 'interview', 'redemption', 'expiration', 'void', 'reversal'])
  .openapi('PointReason');

interface NewPointEntry {
  userId: string;
  fairId: string;
  reason: z.infer<typeof PointReasonSchema>;
  amount: number;
  /** The id of the reservation, interview or redemption that caused the entry. */
  refId: string;
  createdAt: Date;
}

/** Appends one entry and locks the reservation row until `transaction` ends. */
export async function appendPointEntry(
  transaction: Transaction,
  { userId, fairId, reason, amount, refId, createdAt }: NewPointEntry,
): Promise<void> {
  await queryRow(transaction, 'SELECT append_point_entry($1, $2, $3, $4, $5, $6)', [
    userId,
    fairId,
    reason,
    amount,
    refId,
    createdAt,
  ]);
}

export async function getBalance(
  database: Database,
  userId: string,
  fairId: string,
): Promise<number> {
  const { balance } = await queryRow<{ balance: number }>(
    database,
    `SELECT coalesce(sum(amount), 0)::int AS balance
     FROM point_entries WHERE user_id = $1 AND fair_id = $2`,
    [userId, fairId],
  );
  return balance;
}

export function countGiftUnits(balance: number): number {
  return Math.floor(balance / POINTS_PER_GIFT);
}
