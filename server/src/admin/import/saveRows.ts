import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { queryRows } from '../../db/query.ts';
import { formatInstant } from '../format.ts';
import type { SheetDefinition } from '../workbook/sheetDefinition.ts';
import type { ImportContext } from './context.ts';

const MAX_PRINTED_LENGTH = 40;
const PRINTED_CONTEXT_LENGTH = 10;

type Values = Record<string, unknown>;
export type StoredRow<Columns = unknown> = Values & Columns & { id: string };

interface RowUpdate {
  key: string;
  stored: StoredRow | undefined;
  /** The same columns for every row of a sheet. */
  values: Values;
}

type SavedRow<Update> = Update & { id: string };

/** Loads the rows that earlier imports stored for `sheet`, by their key. */
export async function loadStoredRows<Columns>(
  { transaction }: ImportContext,
  sheet: SheetDefinition,
  columnNames = Object.keys(sheet.columns),
): Promise<Map<string, StoredRow<Columns>>> {
  const rows = await queryRows<StoredRow<Columns>>(
    transaction,
    `SELECT id, ${columnNames.join()} FROM ${sheet.table} WHERE import_key IS NOT NULL`,
  );
  return new Map(rows.map((row) => [String(row.import_key), row]));
}

function formatValue(value: unknown, startIndex: number): string {
  if (value === null) return 'empty';
  if (value instanceof Date) return formatInstant(value);
  if (typeof value !== 'string') return String(value);
  const characters = [...value];
  const endIndex = startIndex + MAX_PRINTED_LENGTH;
  const excerpt = characters.slice(startIndex, endIndex).join('');
  return JSON.stringify(
    `${startIndex > 0 ? '…' : ''}${excerpt}${characters.length > endIndex ? '…' : ''}`,
  );
}

/** Returns the index from which excerpts of the two values show their first difference. */
function findExcerptIndex(before: unknown, after: unknown): number {
  if (typeof before !== 'string' || typeof after !== 'string') return 0;
  const [first, second] = [[...before], [...after]];
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return index < MAX_PRINTED_LENGTH ? 0 : index - PRINTED_CONTEXT_LENGTH;
}

function formatDifference(before: unknown, after: unknown): string {
  const startIndex = findExcerptIndex(before, after);
  return `${formatValue(before, startIndex)} → ${formatValue(after, startIndex)}`;
}

function describeDifferences(sheet: SheetDefinition, stored: Values, values: Values): string[] {
  return Object.entries(sheet.columns)
    .filter(([name]) => name in values && !isDeepStrictEqual(values[name], stored[name]))
    .map(([name, { header, referencedSheet }]) =>
      referencedSheet
        ? `${header.en} changed`
        : `${header.en}: ${formatDifference(stored[name], values[name])}`,
    );
}

/** Writes the new and the changed rows with one statement, records them and returns them. */
export async function saveRows<Update extends RowUpdate>(
  { transaction, changes }: ImportContext,
  sheet: SheetDefinition,
  updates: Update[],
): Promise<SavedRow<Update>[]> {
  const savedRows: SavedRow<Update>[] = [];
  for (const update of updates) {
    const { key, stored, values } = update;
    const details = stored && describeDifferences(sheet, stored, values);
    if (details?.length === 0) continue;
    changes.push({ sheet, action: stored ? 'updated' : 'created', key, details });
    savedRows.push({ ...update, id: stored?.id ?? randomUUID() });
  }
  if (!savedRows[0]) return [];

  const columnNames = Object.keys(savedRows[0].values);
  await queryRows(
    transaction,
    `INSERT INTO ${sheet.table} (id, ${columnNames.join()})
     SELECT id, ${columnNames.join()} FROM json_populate_recordset(NULL::${sheet.table}, $1)
     ON CONFLICT (id) DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join()}`,
    [JSON.stringify(savedRows.map(({ id, values }) => ({ id, ...values })))],
  );
  return savedRows;
}
