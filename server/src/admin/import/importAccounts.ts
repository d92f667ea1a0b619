import { queryRows } from '../../db/query.ts';
import type { Role } from '../../enums.ts';
import { deleteSessions } from '../../features/auth/sessions.ts';
import { findCompanyFault, SEEKER_ADDRESS_MESSAGE } from '../accounts.ts';
import { ACCOUNTS_SHEET } from '../workbook/sheets.ts';
import type { ImportContext } from './context.ts';
import { readRows } from './readRows.ts';
import { saveRows, type StoredRow } from './saveRows.ts';

interface StoredAccount {
  email: string;
  role: Role;
  company_id: string | null;
  created_at: Date;
  deactivated_at: Date | null;
}

/** Returns the ids of the accounts that were signed out because their access changed. */
export async function importAccounts(context: ImportContext): Promise<string[]> {
  const { transaction, now } = context;
  const rows = await readRows(context, ACCOUNTS_SHEET);
  const accounts = await queryRows<StoredRow<StoredAccount>>(
    transaction,
    `SELECT id, email, role, display_name, company_id, created_at, deactivated_at
     FROM users WHERE email = ANY($1) FOR NO KEY UPDATE`,
    [rows.map(({ key }) => key)],
  );
  const storedAccounts = new Map(accounts.map((account) => [account.email, account]));

  const updates = [];
  for (const { key, values, addFault } of rows) {
    const stored = storedAccounts.get(key);
    const account = {
      ...values,
      company_id:
        values.company_id === undefined ? (stored?.company_id ?? null) : values.company_id,
      created_at: stored?.created_at ?? now,
      deactivated_at: stored?.deactivated_at ?? (values.deactivated_at ? now : null),
    };
    const companyFault = findCompanyFault(account.role, account.company_id !== null);
    if (stored?.role === 'seeker') addFault('email', SEEKER_ADDRESS_MESSAGE);
    else if (companyFault) addFault('company_id', companyFault);
    else updates.push({ key, stored, values: account });
  }

  const revokedUserIds = (await saveRows(context, ACCOUNTS_SHEET, updates))
    .filter(
      // A change between the two roles always changes the company too.
      ({ stored, values }) =>
        stored && (values.deactivated_at !== null || values.company_id !== stored.company_id),
    )
    .map(({ id }) => id);
  await deleteSessions(transaction, revokedUserIds);
  return revokedUserIds;
}
