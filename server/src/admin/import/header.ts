import type { Row, Sheet } from 'read-excel-file/node';
import { matchesLabel } from '../workbook/label.ts';
import type { SheetDefinition } from '../workbook/sheetDefinition.ts';
import type { ImportResult } from './context.ts';

const MAX_HEADER_ROW_NUMBER = 50;

export interface Header {
  rowIndex: number;
  cells: Row;
  indexesByColumnName: Map<string, number>;
  isComplete: boolean;
}

function findColumnName(definition: SheetDefinition, cell: Row[number]): string | undefined {
  if (typeof cell !== 'string') return undefined;
  return Object.entries(definition.columns).find(([, { header }]) =>
    matchesLabel(cell, header),
  )?.[0];
}

/** Returns the index of the first row with the most known headers, or -1 if no row has any. */
function findHeaderRowIndex(definition: SheetDefinition, sheet: Sheet): number {
  const matchCounts = sheet.data
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((row) => row.filter((cell) => findColumnName(definition, cell)).length);
  return matchCounts.indexOf(Math.max(1, ...matchCounts));
}

/** Locates the header of `sheet`, and records its missing, repeated and unknown columns. */
export function readHeader(
  { faults, warnings }: ImportResult,
  definition: SheetDefinition,
  sheet: Sheet,
): Header | undefined {
  const sheetName = sheet.sheet;
  const rowIndex = findHeaderRowIndex(definition, sheet);
  const cells = sheet.data[rowIndex];
  if (!cells) {
    const message = `None of the first ${MAX_HEADER_ROW_NUMBER} rows has the template's headers`;
    faults.push({ sheetName, message });
    return undefined;
  }

  const rowNumber = rowIndex + 1;
  const indexesByColumnName = new Map<string, number>();
  for (const [index, cell] of cells.entries()) {
    if (cell === null) continue;
    const columnName = findColumnName(definition, cell);
    if (!columnName) {
      warnings.push(`Ignored the column "${cell}" of the sheet "${sheetName}".`);
    } else if (indexesByColumnName.has(columnName)) {
      const firstCell = cells.find((other) => findColumnName(definition, other) === columnName);
      const message = `Is a second column for ${JSON.stringify(firstCell)}. Rename or remove one`;
      faults.push({ sheetName, rowNumber, header: String(cell), message });
    } else {
      indexesByColumnName.set(columnName, index);
    }
  }

  const missingColumns = Object.entries(definition.columns).filter(
    ([columnName, { isRequired }]) => isRequired && !indexesByColumnName.has(columnName),
  );
  for (const [, { header }] of missingColumns) {
    const message = `The column "${header.en}" (${header.ja}) is missing`;
    faults.push({ sheetName, rowNumber, message });
  }
  return { rowIndex, cells, indexesByColumnName, isComplete: missingColumns.length === 0 };
}
