import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import readExcelFile from 'read-excel-file/node';
import writeExcelFile, { type Cell, type Sheet } from 'write-excel-file/node';
import { markUnreadableCells, type InputSheet } from './unreadableCells.ts';

export const MAX_WORKBOOK_MEGABYTES = 10;

export type OutputSheet = Sheet<Buffer>;

export function createHeaderCell(value: string): Cell {
  return { value, fontWeight: 'bold', backgroundColor: '#e8edf2', bottomBorderStyle: 'thin' };
}

export async function readWorkbookFile(path: string): Promise<InputSheet[]> {
  if (!existsSync(path)) throw new Error(`${path} does not exist.`);
  const { size } = await stat(path);
  if (size > MAX_WORKBOOK_MEGABYTES * 1024 * 1024) {
    throw new Error(`${path} is larger than ${MAX_WORKBOOK_MEGABYTES} MB. Split the workbook.`);
  }
  try {
    const file = await readFile(path);
    return markUnreadableCells(file, await readExcelFile(file));
  } catch (cause) {
    throw new Error(
      `${path} is not a readable .xlsx workbook. Save it from Excel as .xlsx, without a password.`,
      { cause },
    );
  }
}

/** Writes a new file that only its owner can read, since it may hold names or gift codes. */
export async function writeWorkbookFile(path: string, sheets: OutputSheet[]): Promise<void> {
  if (existsSync(path)) throw new Error(`${path} already exists. Name another file.`);
  await writeFile(path, await writeExcelFile(sheets).toBuffer(), { flag: 'wx', mode: 0o600 });
}
