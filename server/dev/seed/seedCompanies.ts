import { queryRow, queryRows, type Transaction } from '../../src/db/query.ts';
import { addDays, getJapanDate, getJapanInstant } from '../../src/time/japanTime.ts';
import { COMPANIES, type SeedCompany } from './seedData.ts';

export type StoredCompany = SeedCompany & { id: string };

async function seedCompany(transaction: Transaction, company: SeedCompany): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO companies (import_key, name, name_kana, industry, hq_prefecture, hq_city,
       employees, summary, founded_year, local_site_count, local_employee_percent,
       has_no_relocation, has_return_support, local_ties)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (import_key) DO UPDATE SET import_key = $1
     RETURNING id`,
    [
      `seed-${company.boothNo}`,
      company.name,
      company.nameKana,
      company.industry,
      company.hqPrefecture,
      company.hqCity,
      company.employees,
      company.summary,
      company.foundedYear,
      company.localSiteCount,
      company.localEmployeePercent,
      company.hasNoRelocation,
      company.hasReturnSupport,
      company.localTies,
    ],
  );
  return id;
}

async function seedJobPostings(transaction: Transaction, company: StoredCompany, today: string) {
  for (const [index, posting] of company.jobPostings.entries()) {
    await queryRows(
      transaction,
      `INSERT INTO job_postings (import_key, company_id, title, job_type, prefecture, location,
         salary_min, salary_max, requirements, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (import_key) DO NOTHING`,
      [
        `seed-${company.boothNo}-${index + 1}`,
        company.id,
        posting.title,
        posting.jobType,
        posting.prefecture,
        posting.location,
        posting.salaryMin,
        posting.salaryMax,
        posting.requirements,
        getJapanInstant(addDays(today, -4 * (index + 1)), '10:00'),
      ],
    );
  }
}

export async function seedCompanies(transaction: Transaction, now: Date): Promise<StoredCompany[]> {
  const companies: StoredCompany[] = [];
  for (const values of COMPANIES) {
    const company = { ...values, id: await seedCompany(transaction, values) };
    await seedJobPostings(transaction, company, getJapanDate(now));
    companies.push(company);
  }
  return companies;
}
