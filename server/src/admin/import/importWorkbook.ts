import { runTransaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createRevocationEvent } from '../../features/auth/sessions.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import type { AddressedEvent } from '../../realtime/events.ts';

import { CHOICES_SHEET_NAME } from '../workbook/choiceCells.ts';
import { matchesLabel } from '../workbook/label.ts';
import { SHEETS } from '../workbook/sheets.ts';
import type { InputSheet } from '../workbook/unreadableCells.ts';
import type { Change, ImportContext, ImportResult } from './context.ts';
import { importAccounts } from './importAccounts.ts';
import { importCompanies, importExhibits, importJobPostings } from './importExhibitors.ts';
import { importFairs, importSeminars } from './importFairs.ts';
import { importGiftBrands, importGiftCodes } from './importGifts.ts';

const TABLES_BY_EVENT_TYPE = [
  ['fairs.changed', ['fairs', 'seminars', 'exhibits']],
  ['exhibits.changed', ['fairs', 'companies', 'job_postings', 'exhibits']],
] as const;

// The advisory lock makes a second import wait. A large workbook needs more than the pool's timeouts.
const BEGIN_IMPORT = `
  SET LOCAL statement_timeout = '5min';
  SET LOCAL idle_in_transaction_session_timeout = '5min';
  SELECT pg_advisory_xact_lock(hashtext('import_workbook'));
  SAVEPOINT before_import`;

function listUnknownSheetWarnings(workbook: InputSheet[]): string[] {
  const unknownNames = workbook
    .map(({ sheet }) => sheet)
    .filter((sheetName) => !SHEETS.some(({ name }) => matchesLabel(sheetName, name)));
  if (unknownNames.length === workbook.length) {
    const expectedNames = SHEETS.map(({ name }) => `${name.en} (${name.ja})`).join(', ');
    throw new Error(`The workbook has none of these sheets: ${expectedNames}`);
  }
  return unknownNames
    .filter((sheetName) => !matchesLabel(sheetName, CHOICES_SHEET_NAME))
    .map((sheetName) => `Ignored the sheet "${sheetName}".`);
}

function listChangeEvents(changes: Change[]): AddressedEvent[] {
  const changedTables = new Set(changes.map(({ sheet }) => sheet.table));
  return TABLES_BY_EVENT_TYPE.filter(([, tables]) =>
    tables.some((table) => changedTables.has(table)),
  ).map(([type]) => ({ audiences: ['everyone'], event: { type } }));
}

/** Each sheet comes after the sheets that it refers to. */
async function importSheets(context: ImportContext) {
  await importFairs(context);
  await importSeminars(context);
  await importCompanies(context);
  await importJobPostings(context);
  await importExhibits(context);
  const revokedUserIds = await importAccounts(context);
  await importGiftBrands(context);
  await importGiftCodes(context);
  return { revokedUserIds };
}

/** Imports `workbook` in one transaction, which is rolled back on a dry run or on any fault. */
export async function importWorkbook(
  dependencies: Dependencies,
  workbook: InputSheet[],
  { isDryRun = false } = {},
): Promise<ImportResult> {
  const warnings = listUnknownSheetWarnings(workbook);
  const result: ImportResult = { faults: [], changes: [], warnings };

  const committed = await runTransaction(dependencies.pool, async (transaction) => {
    await transaction.query(BEGIN_IMPORT);
    const now = dependencies.clock.now();
    const outcome = await importSheets({
      ...result,
      transaction,
      now,
      workbook,
      listedKeys: new Map(),
    });
    if (!isDryRun && result.faults.length === 0) return outcome;
    await transaction.query('ROLLBACK TO SAVEPOINT before_import');
    return undefined;
  });

  if (committed) {
    await dispatchUpdates(dependencies, {
      events: [
        ...listChangeEvents(result.changes),
        ...committed.revokedUserIds.map(createRevocationEvent),
      ],
    });
  }
  return result;
}
