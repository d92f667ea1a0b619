// read-excel-file returns null for a formula error and for the covered cells of a merged range.
// An import would take that for an empty cell and clear the stored value.
import { posix } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { Sheet } from 'read-excel-file/node';
import sax from 'sax';

const FORMULA_ERROR = 'Holds a formula error such as #N/A. Correct the formula, or clear the cell';
const MERGED_CELL = 'Is merged with another cell. Unmerge them and fill in each one';

export interface InputSheet extends Sheet {
  /** The reason why a null cell of `data` is not empty, by `formatCellKey`. */
  unreadableCells?: Map<string, string>;
}

type Attributes = Record<string, string>;

export function formatCellKey(rowIndex: number, columnIndex: number): string {
  return `${rowIndex}:${columnIndex}`;
}

/** Converts a reference such as B7 to zero-based indexes. */
function parseCellReference(reference = ''): { rowIndex: number; columnIndex: number } {
  const letters = [...reference.replace(/\d/g, '')];
  const columnNumber = letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(reference.replace(/\D/g, '')) - 1, columnIndex: columnNumber - 1 };
}

function removeNamespace(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function visitElements(
  xml: Uint8Array | undefined,
  visit: (name: string, attributes: Attributes) => void,
): void {
  if (!xml) throw new Error('The workbook refers to a part that it does not contain');
  const parser = sax.parser(true);
  parser.onopentag = ({ name, attributes }) => {
    const entries = Object.entries(attributes).map(([key, value]) => [removeNamespace(key), value]);
    visit(removeNamespace(name), Object.fromEntries(entries));
  };
  parser.write(strFromU8(xml)).close();
}

function listSheetPaths(parts: Record<string, Uint8Array>): Map<string | undefined, string> {
  const pathsById = new Map<string | undefined, string>();
  visitElements(parts['xl/_rels/workbook.xml.rels'], (_name, { Id: id, Target: target = '' }) =>
    pathsById.set(id, posix.resolve('/xl', target).slice(1)),
  );

  const pathsBySheetName = new Map<string | undefined, string>();
  visitElements(parts['xl/workbook.xml'], (name, attributes) => {
    const path = name === 'sheet' && pathsById.get(attributes.id);
    if (path) pathsBySheetName.set(attributes.name, path);
  });
  return pathsBySheetName;
}

/** Returns the keys of the cells of `data` in `range`, such as A2:A5, unless that range is empty. */
function listMergedCellKeys({ data }: Sheet, range = ''): string[] {
  const [firstReference, lastReference] = range.split(':');
  const first = parseCellReference(firstReference);
  const last = parseCellReference(lastReference);
  if ((data[first.rowIndex]?.[first.columnIndex] ?? null) === null) return [];

  return data
    .slice(first.rowIndex, last.rowIndex + 1)
    .flatMap((row, rowOffset) =>
      [...row.keys()]
        .slice(first.columnIndex, last.columnIndex + 1)
        .map((columnIndex) => formatCellKey(first.rowIndex + rowOffset, columnIndex)),
    );
}

/** Adds `unreadableCells` to the `sheets` that were read from `file`. */
export function markUnreadableCells(file: Uint8Array, sheets: Sheet[]): InputSheet[] {
  const parts = unzipSync(file, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const sheetPaths = listSheetPaths(parts);

  return sheets.map((sheet) => {
    const unreadableCells = new Map<string, string>();
    visitElements(parts[sheetPaths.get(sheet.sheet) ?? ''], (name, attributes) => {
      if (name === 'c' && attributes.t === 'e') {
        const { rowIndex, columnIndex } = parseCellReference(attributes.r);
        unreadableCells.set(formatCellKey(rowIndex, columnIndex), FORMULA_ERROR);
      } else if (name === 'mergeCell') {
        for (const key of listMergedCellKeys(sheet, attributes.ref)) {
          unreadableCells.set(key, MERGED_CELL);
        }
      }
    });
    return { ...sheet, unreadableCells };
  });
}
