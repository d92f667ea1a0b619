import { queryOptionalRow, queryRows, runTransaction, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { SavedCompany } from './schemas.ts';
import { buildReadableCompanyCondition } from './visibility.ts';

export const MAX_SAVED_COMPANY_COUNT = 500;

/** A company that is hidden again keeps its row and note, but is neither listed nor counted. */
export function listSavedCompanies(
  database: Database,
  userId: string,
  now: Date,
): Promise<SavedCompany[]> {
  return queryRows<SavedCompany>(
    database,
    `SELECT company_id AS "companyId", note
     FROM saved_companies JOIN companies ON companies.id = company_id
     WHERE user_id = $1 AND ${buildReadableCompanyCondition('$1', '$2')}
     ORDER BY created_at, company_id`,
    [userId, now],
  );
}

export function saveCompany(
  { pool, clock }: Dependencies,
  { userId, companyId, note }: { userId: string; companyId: string; note?: string },
): Promise<void> {
  const now = clock.now();
  return runTransaction(pool, async (transaction) => {
    // The lock on the user serializes the limit check.
    const company = await queryOptionalRow<{ id: string }>(
      transaction,
      `SELECT companies.id FROM users, companies
       WHERE users.id = $1 AND companies.id = $2 AND ${buildReadableCompanyCondition('$1', '$3')}
       FOR NO KEY UPDATE OF users`,
      [userId, companyId, now],
    );
    if (!company) throw new ApiError('not_found', `Company ${companyId} does not exist`);

    const savedCompanies = await listSavedCompanies(transaction, userId, now);
    const isSaved = savedCompanies.some((saved) => saved.companyId === company.id);
    if (!isSaved && savedCompanies.length >= MAX_SAVED_COMPANY_COUNT) {
      throw new ApiError(
        'limit_reached',
        `At most ${MAX_SAVED_COMPANY_COUNT} companies can be saved`,
      );
    }

    await queryRows(
      transaction,
      `INSERT INTO saved_companies (user_id, company_id, note, created_at)
       VALUES ($1, $2, nullif($3, ''), $4)
       ON CONFLICT (user_id, company_id)
       DO UPDATE SET note = nullif(coalesce($3, saved_companies.note), '')`,
      [userId, companyId, note, now],
    );
  });
}

export async function deleteSavedCompany(
  database: Database,
  userId: string,
  companyId: string,
): Promise<void> {
  await queryRows(database, 'DELETE FROM saved_companies WHERE user_id = $1 AND company_id = $2', [
    userId,
    companyId,
  ]);
}
