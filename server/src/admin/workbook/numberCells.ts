import { CellError, getCompactText, type CellType } from './cellType.ts';

const MIN_ANNUAL_SALARY = 1_000_000;
const MAX_ANNUAL_SALARY = 1_000_000_000;
const YEN_PER_MAN = 10_000;

const INTEGER = /^(\d+|\d{1,3}(,\d{3})+)(\.0{1,2})?$/;
const MAN_AMOUNT = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?万$/;

function parseInteger(text: string): number {
  if (!INTEGER.test(text)) throw new CellError('Must be a whole number, such as 1200 or 1,200');
  return Number(text.replaceAll(',', ''));
}

function checkRange(value: number, min: number, max: number): number {
  if (value < min || value > max) throw new CellError(`Must be between ${min} and ${max}`);
  return value;
}

/** A whole number, which may end with a match of `unit`. */
export function createIntegerCell(min: number, max: number, unit: RegExp): CellType<number> {
  return {
    hint: { en: `A whole number from ${min} to ${max}`, ja: `${min}〜${max}の整数` },
    parseCell: (cell) => checkRange(parseInteger(getCompactText(cell).replace(unit, '')), min, max),
  };
}

export const SALARY_CELL: CellType<number> = {
  hint: { en: 'Annual yen: 4,000,000 or 400万', ja: '年収。例: 4,000,000、400万' },
  parseCell(cell) {
    const text = getCompactText(cell).replace(/^[¥\\]|(円|yen|jpy)$/gi, '');
    const yen = MAN_AMOUNT.test(text)
      ? Math.round(parseFloat(text.replaceAll(',', '')) * YEN_PER_MAN)
      : parseInteger(text);
    if (yen < MIN_ANNUAL_SALARY) {
      throw new CellError(
        'Is below 1,000,000 yen, so it may be monthly or in units of 10,000 yen. ' +
          'Write the annual salary as 4,000,000 or 400万',
      );
    }
    return checkRange(yen, MIN_ANNUAL_SALARY, MAX_ANNUAL_SALARY);
  },
};

export const PERCENT_CELL: CellType<number> = {
  hint: { en: 'From 0 to 100: 85 or 85%', ja: '0〜100。例: 85、85%' },
  isTextFormatted: true,
  parseCell(cell) {
    // Excel stores a cell that shows 85% as 0.85, and one that shows 100% as 1.
    if (cell === 1) throw new CellError('Can mean 1% or 100%. Write 100, or 1% in a text cell');
    if (typeof cell === 'number' && cell > 0 && cell < 1) return Math.round(cell * 100);
    return checkRange(parseInteger(getCompactText(cell).replace(/%$/, '')), 0, 100);
  },
};
