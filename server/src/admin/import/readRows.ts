import { queryRows } from '../../db/query.ts';
import { matchesLabel } from '../workbook/label.ts';
import type { SheetDefinition } from '../workbook/sheetDefinition.ts';
import type { ImportContext, SheetRow } from './context.ts';
import { parseSheet, type ParsedRow } from './parseSheet.ts';

/** Replaces each row's key in `columnName` with the id of that row of `referencedSheet`. */
async function resolveReferences(
  { transaction, listedKeys }: ImportContext,
  rows: ParsedRow[],
  columnName: string,
  referencedSheet: SheetDefinition,
): Promise<void> {
  const storedRows = await queryRows<{ id: string; key: string }>(
    transaction,
    `SELECT id, import_key AS key FROM ${referencedSheet.table}`,
  );
  const idsByKey = new Map(storedRows.map(({ id, key }) => [key, id]));

  for (const row of rows) {
    const key = row.values[columnName];
    if (typeof key !== 'string') continue;
    if (idsByKey.has(key)) {
      row.values[columnName] = idsByKey.get(key);
    } else if (listedKeys.get(referencedSheet)?.has(key)) {
      // The referenced row has a fault of its own, which is already recorded.
      row.isValid = false;
    } else {
      const message = `No row of "${referencedSheet.name.en}" has this key, here or already imported`;
      row.addFault(columnName, message);
    }
  }
}

/** Returns the valid rows of the sheet for `definition`, and records the faults of the others. */
export async function readRows<Values extends Record<string, unknown>>(
  context: ImportContext,
  typedDefinition: SheetDefinition<Values>,
): Promise<SheetRow<Values>[]> {
  const definition = typedDefinition as SheetDefinition;
  const [sheet, ...repeatedSheets] = context.workbook.filter(
    ({ sheet: name, data }) => matchesLabel(name, definition.name) && data.length > 0,
  );
  if (!sheet) return [];
  for (const { sheet: sheetName } of repeatedSheets) {
    const message = `Is a second sheet for "${sheet.sheet}". Merge the two, or rename one`;
    context.faults.push({ sheetName, message });
  }

  const rows = parseSheet(context, definition, sheet);
  context.listedKeys.set(definition, new Set(rows.map(({ key }) => key)));
  for (const [columnName, { referencedSheet }] of Object.entries(definition.columns)) {
    if (referencedSheet) await resolveReferences(context, rows, columnName, referencedSheet);
  }
  return rows.filter((row) => row.isValid) as SheetRow[] as SheetRow<Values>[];
}
