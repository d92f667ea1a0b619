import { queryRows } from '../../db/query.ts';
import type { FairStatus } from '../../enums.ts';
import {
  enqueueDateChangeNotices,
  enqueueFairAnnouncement,
} from '../../features/notifications/fairNotices.ts';
import { addDays, getJapanDate, getJapanInstant } from '../../time/japanTime.ts';
import { FAIRS_SHEET, SEMINARS_SHEET } from '../workbook/sheets.ts';
import type { ImportContext } from './context.ts';
import { readRows } from './readRows.ts';
import { loadStoredRows, saveRows } from './saveRows.ts';

const DEFAULT_PUBLISHING_LEAD_DAYS = 14;

const HAS_CHECK_INS_COLUMN = `EXISTS (
  SELECT FROM reservations WHERE fair_id = fairs.id AND status = 'checked_in') AS has_check_ins`;

interface StoredFair {
  date: string;
  exhibitor_publish_from: string;
  status: FairStatus;
  has_check_ins: boolean;
}

function getDefaultPublishDate(fairDate: string): string {
  return addDays(fairDate, -DEFAULT_PUBLISHING_LEAD_DAYS);
}

/** Without the column, a date that the organizer chose stays and a default one follows the fair. */
function getPublishDate(date: string, cellValue: string | null | undefined, stored?: StoredFair) {
  if (cellValue) return cellValue;
  const hasChosenDate =
    stored && stored.exhibitor_publish_from !== getDefaultPublishDate(stored.date);
  return cellValue === undefined && hasChosenDate
    ? stored.exhibitor_publish_from
    : getDefaultPublishDate(date);
}

function findDateFault(date: string, stored: StoredFair | undefined, today: string) {
  if (!stored || stored.date === date) return undefined;
  const consequence = `so its date stays ${stored.date}. A new fair needs a new key`;
  if (stored.status !== 'scheduled') return `The fair is ${stored.status}, ${consequence}`;
  if (stored.has_check_ins) return `The fair has check-ins, ${consequence}`;
  return date < today ? 'Is in the past, which would close the fair for good' : undefined;
}

/** Puts each seminar on its fair's date, at the same time of day. */
async function moveSeminarsToFairDates({ transaction, changes }: ImportContext, fairIds: string[]) {
  const movedSeminars = await queryRows<{ key: string; date: string }>(
    transaction,
    `UPDATE seminars
     SET start_at = (date + (start_at AT TIME ZONE 'Asia/Tokyo')::time) AT TIME ZONE 'Asia/Tokyo'
     FROM fairs
     WHERE fairs.id = fair_id AND fair_id = ANY($1)
       AND (start_at AT TIME ZONE 'Asia/Tokyo')::date <> date
     RETURNING coalesce(seminars.import_key, title) AS key, date`,
    [fairIds],
  );
  for (const { key, date } of movedSeminars) {
    changes.push({ sheet: SEMINARS_SHEET, action: 'updated', key, details: [`moved to ${date}`] });
  }
}

export async function importFairs(context: ImportContext): Promise<void> {
  const today = getJapanDate(context.now);
  const columnNames = [...Object.keys(FAIRS_SHEET.columns), 'status', HAS_CHECK_INS_COLUMN];
  const storedFairs = await loadStoredRows<StoredFair>(context, FAIRS_SHEET, columnNames);

  const updates = [];
  for (const { key, values, addFault } of await readRows(context, FAIRS_SHEET)) {
    const stored = storedFairs.get(key);
    const publishDate = getPublishDate(values.date, values.exhibitor_publish_from, stored);
    const dateFault = findDateFault(values.date, stored, today);
    if (dateFault) addFault('date', dateFault);
    if (!stored && values.date < today) {
      context.warnings.push(
        `The new fair "${key}" is dated ${values.date}, in the past, so it will close for good.`,
      );
    }
    if (publishDate > values.date) {
      addFault('exhibitor_publish_from', `${publishDate} is after the fair's date`);
    }
    if (values.close_at <= values.open_at) addFault('close_at', 'Must be after the opening time');
    else updates.push({ key, stored, values: { ...values, exhibitor_publish_from: publishDate } });
  }

  const fairs = await saveRows(context, FAIRS_SHEET, updates);
  await moveSeminarsToFairDates(
    context,
    fairs.map(({ id }) => id),
  );
  for (const { id, stored, values } of fairs) {
    if (values.date < today || values.date === stored?.date) continue;
    if (stored) await enqueueDateChangeNotices(context.transaction, id);
    else await enqueueFairAnnouncement(context.transaction, id);
  }
}

export async function importSeminars(context: ImportContext): Promise<void> {
  const { transaction, changes } = context;
  const columnNames = Object.keys(SEMINARS_SHEET.columns).filter((name) => name !== 'is_withdrawn');
  const storedSeminars = await loadStoredRows(context, SEMINARS_SHEET, columnNames);
  const fairs = await queryRows<{ id: string; date: string }>(
    transaction,
    'SELECT id, date FROM fairs',
  );
  const datesByFairId = new Map(fairs.map(({ id, date }) => [id, date]));

  const updates = [];
  const withdrawnIds = [];
  for (const { key, values: allValues } of await readRows(context, SEMINARS_SHEET)) {
    const { is_withdrawn: isWithdrawn, ...values } = allValues;
    const stored = storedSeminars.get(key);
    if (!isWithdrawn) {
      const startAt = getJapanInstant(String(datesByFairId.get(values.fair_id)), values.start_at);
      updates.push({ key, stored, values: { ...values, start_at: startAt } });
    } else if (stored) {
      withdrawnIds.push(stored.id);
      changes.push({ sheet: SEMINARS_SHEET, action: 'removed', key });
    }
  }
  await saveRows(context, SEMINARS_SHEET, updates);
  await queryRows(transaction, 'DELETE FROM seminars WHERE id = ANY($1)', [withdrawnIds]);
}
