import { queryRows } from '../../db/query.ts';
import { COMPANIES_SHEET, EXHIBITS_SHEET, JOB_POSTINGS_SHEET } from '../workbook/sheets.ts';
import type { ImportContext } from './context.ts';
import { readRows } from './readRows.ts';
import { loadStoredRows, saveRows, type StoredRow } from './saveRows.ts';

interface SalaryRange {
  salary_min: number | null;
  salary_max: number | null;
}

interface StoredExhibit {
  fair_id: string;
  company_id: string;
  published_at: Date | null;
}

export async function importCompanies(context: ImportContext): Promise<void> {
  const storedCompanies = await loadStoredRows(context, COMPANIES_SHEET);
  const rows = await readRows(context, COMPANIES_SHEET);
  const updates = rows.map(({ key, values }) => ({
    key,
    stored: storedCompanies.get(key),
    values,
  }));
  await saveRows(context, COMPANIES_SHEET, updates);
}

export async function importJobPostings(context: ImportContext): Promise<void> {
  const storedPostings = await loadStoredRows<SalaryRange>(context, JOB_POSTINGS_SHEET);

  const updates = [];
  for (const { key, values, addFault } of await readRows(context, JOB_POSTINGS_SHEET)) {
    const stored = storedPostings.get(key);
    const { salary_min: min, salary_max: max } = { ...stored, ...values };
    if (min && max && min > max) addFault('salary_max', `Is below the minimum salary of ${min}`);
    else updates.push({ key, stored, values: { ...values, updated_at: context.now } });
  }
  await saveRows(context, JOB_POSTINGS_SHEET, updates);
}

/** An empty cell publishes the exhibit now, unless it is published already. */
function getPublishedAt(now: Date, cellValue: Date | null | undefined, stored?: StoredExhibit) {
  if (cellValue) return cellValue;
  if (!stored) return now;
  const isPublished = stored.published_at !== null && stored.published_at <= now;
  return cellValue === undefined || isPublished ? stored.published_at : now;
}

export async function importExhibits(context: ImportContext): Promise<void> {
  const exhibits = await queryRows<StoredRow<StoredExhibit>>(
    context.transaction,
    'SELECT id, fair_id, company_id, booth_no, published_at, is_withdrawn FROM exhibits',
  );
  const storedExhibits = new Map(exhibits.map((row) => [row.fair_id + row.company_id, row]));

  const rows = await readRows(context, EXHIBITS_SHEET);
  const updates = rows.map(({ key, values }) => {
    const stored = storedExhibits.get(values.fair_id + values.company_id);
    const publishedAt = getPublishedAt(context.now, values.published_at, stored);
    return { key, stored, values: { ...values, published_at: publishedAt } };
  });
  await saveRows(context, EXHIBITS_SHEET, updates);
}
