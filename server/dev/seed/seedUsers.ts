import { queryRow, type Transaction } from '../../src/db/query.ts';
import type { Role } from '../../src/enums.ts';
import { findProfile, upsertProfile } from '../../src/features/profiles/queries.ts';
import type { Profile } from '../../src/features/profiles/schemas.ts';

interface SeedUser {
  role: Role;
  email: string;
  displayName?: string;
  companyId?: string;
}

const TEST_SEEKER_PROFILE: Profile = {
  name: 'Haruka Mizuno',
  nameKana: 'ミズノ ハルカ',
  birthYear: 1995,
  prefecture: 'aichi',
  currentJobType: 'quality_control',
  yearsExperience: 6,
  desiredJobTypes: ['mechanical_engineering'],
  desiredAreas: ['aichi', 'gifu'],
  skills: 'Process audits, 3D CAD, statistical process control',
  education: 'B.Eng., mechanical engineering',
};

async function seedUser(transaction: Transaction, user: SeedUser, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO users (role, email, display_name, company_id, language, created_at)
     VALUES ($1, $2, $3, $4, 'en', $5)
     ON CONFLICT (email) DO UPDATE SET email = $2
     RETURNING id`,
    [user.role, user.email, user.displayName, user.companyId, now],
  );
  return id;
}

/** Returns the seeker's id. A profile that was edited in the app is kept. */
export async function seedSeeker(
  transaction: Transaction,
  { email, profile }: { email: string; profile: Profile },
  now: Date,
): Promise<string> {
  const userId = await seedUser(transaction, { role: 'seeker', email }, now);
  const storedProfile = await findProfile(transaction, userId);
  if (!storedProfile) await upsertProfile(transaction, userId, profile, now);
  return userId;
}

export async function seedTestLogins(transaction: Transaction, companyId: string, now: Date) {
  await seedSeeker(
    transaction,
    { email: 'seeker@example.test', profile: TEST_SEEKER_PROFILE },
    now,
  );
  await seedUser(
    transaction,
    { role: 'recruiter', email: 'recruiter@example.test', displayName: 'Kato, HR', companyId },
    now,
  );
  const staffId = await seedUser(
    transaction,
    { role: 'staff', email: 'staff@example.test', displayName: 'Suzuki' },
    now,
  );
  return { staffId };
}
