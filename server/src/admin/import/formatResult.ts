import { SHEETS } from '../workbook/sheets.ts';
import type { Change, Fault } from './context.ts';

const MAX_LISTED_CREATION_COUNT = 20;
const MAX_VALUE_LENGTH = 60;

function formatFault({ sheetName, rowNumber, header, value, message }: Fault): string {
  const location = [
    `Sheet "${sheetName}"`,
    rowNumber && `row ${rowNumber}`,
    header && `column ${JSON.stringify(header)}`,
    value && `value ${JSON.stringify(value.slice(0, MAX_VALUE_LENGTH))}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${message}.`;
}

/** Lists the faults sheet by sheet, in row order. */
export function formatFaults(faults: Fault[]): string[] {
  const sheetNames = new Set(faults.map(({ sheetName }) => sheetName));
  return [...sheetNames].flatMap((sheetName) =>
    faults
      .filter((fault) => fault.sheetName === sheetName)
      .sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0))
      .map(formatFault),
  );
}

function formatSheetChanges(sheetName: string, changes: Change[]): string[] {
  const countChanges = (action: Change['action']) =>
    changes.filter((change) => change.action === action).length;
  const counts = (['created', 'updated', 'removed'] as const)
    .filter((action) => countChanges(action) > 0)
    .map((action) => `${countChanges(action)} ${action}`);

  const listsCreations = countChanges('created') <= MAX_LISTED_CREATION_COUNT;
  const rowLines = changes
    .filter(({ key, action }) => key && (action !== 'created' || listsCreations))
    .map(
      ({ key, action, details }) => `  ${action} ${key}${details ? `: ${details.join('; ')}` : ''}`,
    );
  return [`${sheetName}: ${counts.join(', ')}`, ...rowLines];
}

export function formatChanges(changes: Change[]): string[] {
  return SHEETS.flatMap((sheet) => {
    const sheetChanges = changes.filter((change) => change.sheet === sheet);
    return sheetChanges.length > 0 ? formatSheetChanges(sheet.name.en, sheetChanges) : [];
  });
}
