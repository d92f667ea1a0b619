import { queryOptionalRow, queryRow, queryRows } from '../../db/query.ts';
import type { Database, Transaction } from '../../db/query.ts';

interface SignInCode {
  codeHash: Buffer;
  failedAttemptCount: number;
  expiresAt: Date;
}

export async function replaceSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, failed_attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

export function lockSignInCode(
  transaction: Transaction,
  email: string,
): Promise<SignInCode | undefined> {
  return queryOptionalRow<SignInCode>(
    transaction,
    `SELECT code_hash AS "codeHash", failed_attempt_count AS "failedAttemptCount",
       expires_at AS "expiresAt"
     FROM sign_in_codes WHERE email = $1 FOR UPDATE`,
    [email],
  );
}

export async function countFailedAttempt(transaction: Transaction, email: string): Promise<void> {
  await queryRows(
    transaction,
    'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE email = $1',
    [email],
  );
}

export async function deleteSignInCode(transaction: Transaction, email: string): Promise<void> {
  await queryRows(transaction, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

/** Returns the account of `email`, which is created as a seeker if none exists. */
export function findOrCreateAccount(
  database: Database,
  email: string,
  now: Date,
): Promise<{ id: string; isDeactivated: boolean }> {
  return queryRow(
    database,
    `INSERT INTO users (role, email, created_at) VALUES ('seeker', $1, $2)
     ON CONFLICT (email) DO UPDATE SET email = $1
     RETURNING id, deactivated_at IS NOT NULL AS "isDeactivated"`,
    [email, now],
  );
}
