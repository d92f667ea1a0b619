import { queryRow, queryRows, type Transaction } from '../../src/db/query.ts';
import type { FairFormat } from '../../src/enums.ts';
import { addDays, getJapanInstant } from '../../src/time/japanTime.ts';
import type { StoredCompany } from './seedCompanies.ts';
import { PROGRAMS } from './seedData.ts';

const PUBLISHING_DAY_COUNT = 14;
const UPCOMING_FAIR_COUNT = 4;
const SATURDAY = 6;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

interface FairPlan {
  format: FairFormat;
  date: string;
  closeAt: string;
}

/**
 * Plans a fair on each of the next Saturdays. The format alternates by calendar week, so a run on a
 * later day plans the same fairs again instead of adding others between them.
 */
export function planUpcomingFairs(today: string): FairPlan[] {
  const daysUntilSaturday = SATURDAY - new Date(today).getUTCDay() || 7;
  return Array.from({ length: UPCOMING_FAIR_COUNT }, (_value, index) => {
    const date = addDays(today, daysUntilSaturday + 7 * index);
    const isEvenWeek = Math.floor(Date.parse(date) / WEEK_MS) % 2 === 0;
    return { format: isEvenWeek ? 'general' : 'engineer', date, closeAt: '17:00' };
  });
}

function hasEngineeringPosting({ jobPostings }: StoredCompany): boolean {
  return jobPostings.some(({ jobType }) => /engineering|infrastructure|research/.test(jobType));
}

async function seedSeminars(transaction: Transaction, fairId: string, { format, date }: FairPlan) {
  for (const { title, startTime, room } of PROGRAMS[format].seminars) {
    await queryRows(
      transaction,
      `INSERT INTO seminars (import_key, fair_id, title, start_at, room) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (import_key) DO NOTHING`,
      [
        `seed-${format}-${date}-${startTime}`,
        fairId,
        title,
        getJapanInstant(date, startTime),
        room,
      ],
    );
  }
}

/** Returns the fair's id. Its exhibits are published on different days of the publishing window. */
export async function seedFair(
  transaction: Transaction,
  plan: FairPlan,
  companies: StoredCompany[],
): Promise<string> {
  const { format, date, closeAt } = plan;
  const { venueName, venueAddress } = PROGRAMS[format];
  const publishFrom = addDays(date, -PUBLISHING_DAY_COUNT);
  const fair = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO fairs (import_key, format, date, open_at, close_at, venue_name, venue_address,
       exhibitor_publish_from)
     VALUES ($1, $2, $3, '11:00', $4, $5, $6, $7)
     ON CONFLICT (import_key) DO UPDATE SET close_at = $4
     RETURNING id`,
    [`seed-${format}-${date}`, format, date, closeAt, venueName, venueAddress, publishFrom],
  );
  await seedSeminars(transaction, fair.id, plan);

  const exhibitors = format === 'general' ? companies : companies.filter(hasEngineeringPosting);
  for (const [index, { id, boothNo }] of exhibitors.entries()) {
    const publishDate = addDays(publishFrom, (index * 13) % PUBLISHING_DAY_COUNT);
    await queryRows(
      transaction,
      `INSERT INTO exhibits (fair_id, company_id, booth_no, published_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (fair_id, company_id) DO NOTHING`,
      [fair.id, id, boothNo, getJapanInstant(publishDate)],
    );
  }
  return fair.id;
}
