import type { CellValue } from 'read-excel-file/node';
import { normalizeWidth } from '../../text/normalize.ts';
import type { Label } from './label.ts';

const EXCEL_SIGNIFICANT_DIGIT_COUNT = 15;

export interface CellType<Value> {
  /** Explains the accepted values in the template. */
  hint: Label;
  /** Makes the template format the column as text, which stops Excel from converting input. */
  isTextFormatted?: boolean;
  /** Keeps the column's values out of all output. */
  isSecret?: boolean;
  /** Converts a non-empty cell, or throws a CellError. */
  parseCell(cell: CellValue): Value;
}

/** The reason for refusing a cell, with the correction if there is one. */
export class CellError extends Error {}

/** Returns the text of a text or number cell. */
export function getCellText(cell: CellValue): string {
  if (cell instanceof Date) {
    throw new CellError('Excel stored this as a date. Format the column as text and retype it');
  }
  // A formula's stored result has a floating-point error that Excel does not show.
  if (typeof cell === 'number' && !Number.isInteger(cell)) {
    return String(Number(cell.toPrecision(EXCEL_SIGNIFICANT_DIGIT_COUNT)));
  }
  return String(cell);
}

/** Returns the text of a cell with standard character width and no white space. */
export function getCompactText(cell: CellValue): string {
  return normalizeWidth(getCellText(cell)).replace(/[\s\p{Cf}]/gu, '');
}
