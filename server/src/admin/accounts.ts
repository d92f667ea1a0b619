import { queryOptionalRow, runTransaction, type Database } from '../db/query.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Role } from '../enums.ts';
import { createRevocationEvent, deleteSessions } from '../features/auth/sessions.ts';
import { dispatchUpdates } from '../realtime/dispatch.ts';

type ManagedRole = Exclude<Role, 'seeker'>;

interface NewAccount {
  email: string;
  role: ManagedRole;
  displayName: string;
  companyKey?: string;
}

export const SEEKER_ADDRESS_MESSAGE =
  "The address belongs to a job seeker's account. Use another address, or have its owner delete " +
  'that account in the app';

export function findCompanyFault(role: ManagedRole, hasCompany: boolean): string | undefined {
  if (role === 'recruiter' && !hasCompany) return 'A recruiter needs a company key';
  if (role === 'staff' && hasCompany) return 'Venue staff must not have a company key';
  return undefined;
}

async function getCompanyId(database: Database, companyKey: string): Promise<string> {
  const company = await queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM companies WHERE import_key = $1',
    [companyKey],
  );
  if (!company) throw new Error(`No company has the key "${companyKey}"`);
  return company.id;
}

/** Creates a staff or recruiter account, or reactivates a deactivated one with these values. */
export async function createAccount(
  { pool, clock }: Dependencies,
  { email, role, displayName, companyKey }: NewAccount,
): Promise<void> {
  const companyFault = findCompanyFault(role, companyKey !== undefined);
  if (companyFault) throw new Error(companyFault);
  const companyId = companyKey ? await getCompanyId(pool, companyKey) : null;

  const account = await queryOptionalRow(
    pool,
    `INSERT INTO users (email, role, display_name, company_id, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO UPDATE
       SET role = $2, display_name = $3, company_id = $4, deactivated_at = NULL
       WHERE users.role <> 'seeker' AND users.deactivated_at IS NOT NULL
     RETURNING id`,
    [email, role, displayName, companyId, clock.now()],
  );
  if (account) return;

  const existing = await queryOptionalRow<{ role: Role }>(
    pool,
    'SELECT role FROM users WHERE email = $1',
    [email],
  );
  throw new Error(
    existing?.role === 'seeker' ? SEEKER_ADDRESS_MESSAGE : `${email} already has an account`,
  );
}

/** Ends the access of a staff or recruiter account at once, open sockets included. */
export async function deactivateAccount(dependencies: Dependencies, email: string): Promise<void> {
  const userId = await runTransaction(dependencies.pool, async (transaction) => {
    const account = await queryOptionalRow<{ id: string }>(
      transaction,
      `UPDATE users SET deactivated_at = coalesce(deactivated_at, $2)
       WHERE email = $1 AND role <> 'seeker' RETURNING id`,
      [email, dependencies.clock.now()],
    );
    if (!account) throw new Error(`No staff or recruiter account has the address ${email}`);
    await deleteSessions(transaction, [account.id]);
    return account.id;
  });
  await dispatchUpdates(dependencies, { events: [createRevocationEvent(userId)] });
}
