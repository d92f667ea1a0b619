import { CellError, getCompactText, type CellType } from './cellType.ts';

const MIN_ANNUAL_SALARY = 1_000_000;
const MAX_ANNUAL_SALARY = 1_000_000_000;
const YEN_PER_MAN = 10_000;

const INTEGER = /^(\d+|\d{1,3}(,\d{3})+)(\.0{1,2})?$/;
const MAN_AMOUNT = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?万$/;

function parseInteger(text: string, min: number, max: number): number {
  const value = Number(text.replaceAll(',', ''));
  if (!INTEGER.test(text) || value < min || value > max) {
    throw new CellError(`Must be a whole number from ${min} to ${max}`);
  }
  return value;
}

function parseYen(text: string): number {
  const amount = parseFloat(text.replaceAll(',', ''));
  if (MAN_AMOUNT.test(text)) return Math.round(amount * YEN_PER_MAN);
  if (INTEGER.test(text)) return amount;
  throw new CellError('Must be one amount in yen, such as 4,000,000 or 400万, or empty');
}

/** A whole number, which may end with a match of `unit`. */
export function createIntegerCell(min: number, max: number, unit: RegExp): CellType<number> {
  return {
    hint: { en: `A whole number from ${min} to ${max}`, ja: `${min}〜${max}の整数` },
    parseCell: (cell) => parseInteger(getCompactText(cell).replace(unit, ''), min, max),
  };
}

export const SALARY_CELL: CellType<number> = {
  hint: { en: 'Annual yen: 4,000,000 or 400万', ja: '年収。例: 4,000,000、400万' },
  parseCell(cell) {
    const yen = parseYen(getCompactText(cell).replace(/^[¥\\]|(円|yen|jpy)$/gi, ''));
    if (yen < MIN_ANNUAL_SALARY) {
      throw new CellError(
        'Is below 1,000,000 yen, so it may be monthly or in units of 10,000 yen. ' +
          'Write the annual salary as 4,000,000 or 400万',
      );
    }
    if (yen > MAX_ANNUAL_SALARY) throw new CellError('Is above 1,000,000,000 yen');
    return yen;
  },
};

export const PERCENT_CELL: CellType<number> = {
  hint: { en: 'From 0 to 100: 85 or 85%', ja: '0〜100。例: 85、85%' },
  isTextFormatted: true,
  parseCell(cell) {
    // Excel stores a cell that shows 85% as 0.85, and one that shows 100% as 1.
    if (cell === 1) throw new CellError('Can mean 1% or 100%. Write 100, or 1% in a text cell');
    if (typeof cell === 'number' && cell > 0 && cell < 1) return Math.round(cell * 100);
    return parseInteger(getCompactText(cell).replace(/%$/, ''), 0, 100);
  },
};
