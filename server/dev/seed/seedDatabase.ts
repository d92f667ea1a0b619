import { queryRows, runTransaction, type Transaction } from '../../src/db/query.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { getJapanDate } from '../../src/time/japanTime.ts';
import { seedAttendees } from './seedAttendees.ts';
import { seedCompanies } from './seedCompanies.ts';
import { planUpcomingFairs, seedFair } from './seedFairs.ts';
import { seedTestLogins } from './seedUsers.ts';

const GIFT_BRAND_NAMES = ['Tokai Pay', 'Sakura Coffee Card', 'Hon-no-Mori Books', 'Minato Mart'];

async function seedGiftBrands(transaction: Transaction): Promise<void> {
  await queryRows(
    transaction,
    `INSERT INTO gift_brands (import_key, name)
     SELECT 'seed-' || position, name FROM unnest($1::text[]) WITH ORDINALITY AS brands (name, position)
     ON CONFLICT (import_key) DO NOTHING`,
    [GIFT_BRAND_NAMES],
  );
}

/** Adds the fictional data that is missing for today, and keeps what earlier sessions changed. */
export function seedDatabase({ pool, clock }: Pick<Dependencies, 'pool' | 'clock'>): Promise<void> {
  const now = clock.now();
  const today = getJapanDate(now);

  return runTransaction(pool, async (transaction) => {
    await seedGiftBrands(transaction);
    const companies = await seedCompanies(transaction, now);
    const companyId = companies[0]?.id;
    if (!companyId) throw new Error('companies.json must contain at least one company');
    const { staffId } = await seedTestLogins(transaction, companyId, now);

    // Reservations end at closeAt, so today's fair lasts until midnight.
    const todayPlan = { format: 'general', date: today, closeAt: '24:00' } as const;
    const fairId = await seedFair(transaction, todayPlan, companies);
    await seedAttendees(transaction, { fairId, companyId, staffId }, now);

    for (const plan of planUpcomingFairs(today)) await seedFair(transaction, plan, companies);
  });
}
