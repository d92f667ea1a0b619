import type { CellType } from './cellType.ts';
import type { Label } from './label.ts';
import { KEY_CELL } from './textCells.ts';

export interface Column<Value = unknown> {
  header: Label;
  type: CellType<Value>;
  isRequired: boolean;
  /** The value of an empty cell in an optional column. */
  emptyValue?: Value;
  /** Explains the column in the template, after the hint of its type. */
  note?: Label;
  /** The sheet whose key the column holds. The import replaces the key with the row's id. */
  referencedSheet?: SheetDefinition;
}

/** `columns` is keyed by the column names of `table`, where the table has such a column. */
export interface SheetDefinition<Values = Record<string, unknown>> {
  name: Label;
  table: string;
  /** The columns whose values identify a row. */
  keyColumns: string[];
  columns: { [Name in keyof Values]: Column<Values[Name]> };
}

export function defineSheet<Values>(sheet: SheetDefinition<Values>): SheetDefinition<Values> {
  return sheet;
}

export function defineRequired<Value>(
  en: string,
  ja: string,
  type: CellType<Value>,
): Column<Value> {
  return { header: { en, ja }, type, isRequired: true };
}

/** The value is undefined if the sheet lacks the column, which leaves the stored value as it is. */
export function defineOptional<Value, EmptyValue>(
  en: string,
  ja: string,
  type: CellType<Value>,
  emptyValue: EmptyValue,
  note?: Label,
): Column<Value | EmptyValue | undefined> {
  return { header: { en, ja }, type, isRequired: false, emptyValue, note };
}

export function defineReference(
  referencedSheet: SheetDefinition<{ import_key: string }>,
): Column<string> {
  const { name, columns } = referencedSheet;
  const hint = { en: `A key from the sheet "${name.en}"`, ja: `「${name.ja}」シートのID` };
  return { ...columns.import_key, type: { ...KEY_CELL, hint }, referencedSheet };
}
