import type { CellValue } from 'read-excel-file/node';
import { normalizeWidth } from '../../text/normalize.ts';
import type { Label } from './label.ts';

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
  return String(cell);
}

/** Returns the text of a cell with standard character width and no white space. */
export function getCompactText(cell: CellValue): string {
  return normalizeWidth(getCellText(cell)).replace(/[\s\p{Cf}]/gu, '');
}
