import type { CellValue } from 'read-excel-file/node';
import { z } from 'zod';
import { getJapanInstant } from '../../time/japanTime.ts';
import { CellError, type CellType } from './cellType.ts';

const MS_PER_MINUTE = 60_000;
const REIWA_YEAR_OFFSET = 2018;

const WEEKDAY = /\([^)\d]+\)|[日月火水木金土]曜日?/;
const REIWA_YEAR = /^(?:令和|R) ?(\d{1,2})/i;
const YEAR_FIRST_DATE =
  /^(20\d\d) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?日?[ T]*([\d午].*)?$/;
const YEAR_LAST_DATE = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}/;
const TIME = /^(午前|午後)?(\d{1,2})(?::(\d\d)(?::00)?|時(?:(\d{1,2})分|(半))?)(am|pm)?$/;

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/**
 * Returns a date cell as YYYY-MM-DD HH:MM, or as HH:MM if it holds only a time. Excel has no time
 * zones, so the UTC fields hold what the user typed, give or take a floating-point error.
 */
export function formatDateCell(cell: Date): string {
  // Excel shows the same for a date cell whose number is out of range.
  if (Number.isNaN(cell.getTime())) return '#####';
  const rounded = new Date(Math.round(cell.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const text = rounded.toISOString().slice(0, 16).replace('T', ' ');
  // A time alone falls on day zero of the workbook's calendar, in 1899 or 1904.
  return rounded.getUTCFullYear() <= 1904 ? text.slice(-5) : text;
}

function getText(cell: CellValue): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell).normalize('NFKC');
}

function parseTime(text: string): string {
  const match = TIME.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) throw new CellError('Must be a time of day, such as 13:30 or 13時30分');

  const [, prefix, hourText, colonMinute, kanjiMinute, half, suffix] = match;
  const period = prefix ?? suffix;
  let hour = Number(hourText);
  if ((period === '午後' || period === 'pm') && hour < 12) hour += 12;
  if (period === 'am' && hour === 12) hour = 0;
  const time = `${padNumber(hour)}:${padNumber(colonMinute ?? kanjiMinute ?? (half ? 30 : 0))}:00`;
  if (!z.iso.time().safeParse(time).success) throw new CellError('Is not a valid time of day');
  return time;
}

function parseDateTime(cell: CellValue): { date: string; time: string } {
  const text = getText(cell)
    .replace(WEEKDAY, ' ')
    .replace(REIWA_YEAR, (_era, year) => String(Number(year) + REIWA_YEAR_OFFSET))
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (YEAR_LAST_DATE.test(text)) {
    throw new CellError(
      'A date is ambiguous unless it starts with a four-digit year, as in 2027/1/23',
    );
  }
  const [, year, month = '', day = '', timeText] = YEAR_FIRST_DATE.exec(text) ?? [];
  if (!year && typeof cell === 'number') {
    throw new CellError('Excel stored this as a number. Give the cell the date format yyyy/m/d');
  }
  if (!year)
    throw new CellError('Must be one date with the year first: 2027/1/23 or 2027年1月23日');

  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  if (!z.iso.date().safeParse(date).success) throw new CellError('Is not a date in the calendar');
  return { date, time: timeText ? parseTime(timeText) : '00:00:00' };
}

/** Parses to YYYY-MM-DD. */
export const DATE_CELL: CellType<string> = {
  hint: { en: 'A date: 2027/1/23', ja: '例: 2027/1/23、2027年1月23日' },
  parseCell: (cell) => parseDateTime(cell).date,
};

/** Parses to HH:MM:SS. */
export const TIME_CELL: CellType<string> = {
  hint: { en: 'A time: 13:30', ja: '例: 13:30、13時30分' },
  parseCell: (cell) => parseTime(getText(cell)),
};

export const INSTANT_CELL: CellType<Date> = {
  hint: { en: 'Japan time: 2027/1/9 or 2027/1/9 10:00', ja: '例: 2027/1/9、2027/1/9 10:00' },
  parseCell(cell) {
    const { date, time } = parseDateTime(cell);
    return getJapanInstant(date, time);
  },
};
