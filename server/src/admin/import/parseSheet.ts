import type { Row } from 'read-excel-file/node';
import { CellError } from '../workbook/cellType.ts';
import type { Column, SheetDefinition } from '../workbook/sheetDefinition.ts';
import { formatCellKey, type InputSheet } from '../workbook/unreadableCells.ts';
import { formatCell, type ImportResult, type SheetRow } from './context.ts';
import { readHeader, type Header } from './header.ts';

/** A row whose `values` lack the cells that were refused. */
export interface ParsedRow extends SheetRow {
  isValid: boolean;
}

interface Source {
  result: ImportResult;
  definition: SheetDefinition;
  sheet: InputSheet;
  header: Header;
}

function parseCell(column: Column, cell: Row[number], unreadableReason?: string): unknown {
  if (cell !== null) return column.type.parseCell(cell);
  if (unreadableReason) throw new CellError(unreadableReason);
  if (column.isRequired) throw new CellError('Must not be empty');
  return column.emptyValue;
}

function parseRow(source: Source, cells: Row, rowNumber: number): ParsedRow {
  const { result, definition, sheet, header } = source;
  const getCell = (row: Row, columnName: string) =>
    row[header.indexesByColumnName.get(columnName) ?? -1] ?? null;

  const row: ParsedRow = {
    key: '',
    values: {},
    isValid: header.isComplete,
    addFault(columnName, message) {
      const column = definition.columns[columnName];
      const cell = getCell(cells, columnName);
      result.faults.push({
        sheetName: sheet.sheet,
        rowNumber,
        header: String(getCell(header.cells, columnName) ?? column?.header.en),
        value: cell === null || column?.type.isSecret ? undefined : formatCell(cell),
        message,
      });
      row.isValid = false;
    },
  };

  for (const [columnName, column] of Object.entries(definition.columns)) {
    const columnIndex = header.indexesByColumnName.get(columnName);
    if (columnIndex === undefined) continue;
    const unreadableReason = sheet.unreadableCells?.get(formatCellKey(rowNumber - 1, columnIndex));
    try {
      row.values[columnName] = parseCell(column, getCell(cells, columnName), unreadableReason);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      row.addFault(columnName, error.message);
    }
  }
  const keyValues = definition.keyColumns.map((columnName) => row.values[columnName]);
  if (!keyValues.includes(undefined)) row.key = keyValues.join(' / ');
  return row;
}

/**
 * Tells whether the known columns of `cells` are all empty, or all repeat the header. A column of
 * checkboxes stores false in its unused rows, so false counts as empty.
 */
function isFillerRow(header: Header, cells: Row): boolean {
  const indexes = [...header.indexesByColumnName.values()];
  return (
    indexes.every((index) => (cells[index] ?? false) === false) ||
    indexes.every((index) => cells[index] === header.cells[index])
  );
}

/** Converts the rows below the header of `sheet`, and records their faults in `result`. */
export function parseSheet(
  result: ImportResult,
  definition: SheetDefinition,
  sheet: InputSheet,
): ParsedRow[] {
  const header = readHeader(result, definition, sheet);
  if (!header) return [];

  const source = { result, definition, sheet, header };
  const rows: ParsedRow[] = [];
  const rowNumbersByKey = new Map<string, number>();
  for (const [index, cells] of sheet.data.entries()) {
    if (index <= header.rowIndex || isFillerRow(header, cells)) continue;
    const row = parseRow(source, cells, index + 1);
    const firstRowNumber = rowNumbersByKey.get(row.key);
    if (firstRowNumber) {
      row.addFault(String(definition.keyColumns.at(-1)), `Repeats row ${firstRowNumber}`);
    } else if (row.key) {
      rowNumbersByKey.set(row.key, index + 1);
    }
    rows.push(row);
  }
  return rows;
}
