import type { CellValue } from 'read-excel-file/node';
import type { Transaction } from '../../db/query.ts';
import { formatDateCell } from '../workbook/dateCells.ts';
import type { SheetDefinition } from '../workbook/sheetDefinition.ts';
import type { InputSheet } from '../workbook/unreadableCells.ts';

export interface Fault {
  sheetName: string;
  rowNumber?: number;
  header?: string;
  value?: string;
  message: string;
}

export interface Change {
  sheet: SheetDefinition;
  action: 'created' | 'updated' | 'removed';
  /** The key of the row, or undefined where the key is a gift code. */
  key?: string;
  details?: string[];
}

export interface ImportResult {
  faults: Fault[];
  changes: Change[];
  /** Describes what does not stop the import but may be a mistake, such as an unknown column. */
  warnings: string[];
}

/** The state that the importers of all sheets share during one import. */
export interface ImportContext extends ImportResult {
  transaction: Transaction;
  now: Date;
  workbook: InputSheet[];
  /** The keys in each sheet that has been read, including those of rows with faults. */
  listedKeys: Map<SheetDefinition, Set<string>>;
}

export interface SheetRow<Values = Record<string, unknown>> {
  /** The values of the key columns as the workbook has them, such as "f-01 / c-12". */
  key: string;
  values: Values;
  /** Records a fault in the row's cell of `columnName`. */
  addFault(columnName: string, message: string): void;
}

export function formatCell(cell: CellValue): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell);
}
