import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { describe, expect } from 'vitest';
import { test, type BackOffice } from '../../../test/adminCommand.ts';
import {
  createCheckedInReservation,
  createFair,
  createReservation,
} from '../../../test/fixtures/fairs.ts';
import { createExitScenario, exitFair } from '../../../test/fixtures/gifts.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { createWorkbook, FAIR_ROW, type WorkbookRows } from '../../../test/fixtures/workbook.ts';
import { TODAY } from '../../../test/testClock.ts';
import { readWorkbookFile, writeWorkbookFile } from '../workbook/files.ts';

function writeInput(admin: BackOffice, rows: WorkbookRows) {
  return writeWorkbookFile(join(admin.directory, 'input.xlsx'), createWorkbook(rows));
}

/** Returns the rows of a report's sheet below its title and header. */
async function exportSheet(admin: BackOffice, fair: { id: string }, sheetName: string) {
  await admin.run(['export-report', fair.id, 'report.xlsx', '--language', 'en']);
  return (await readSheet(join(admin.directory, 'report.xlsx'), sheetName)).slice(2);
}

describe('write-template', () => {
  test('writes one sheet per kind of row, and the allowed values', async ({ admin }) => {
    await admin.run(['write-template']);

    const sheets = await readWorkbookFile(join(admin.directory, 'meguri-template.xlsx'));
    expect(sheets.map(({ sheet }) => sheet).join(' ')).toBe(
      'フェア セミナー 企業 求人 出展 アカウント ギフトブランド ギフトコード 選択肢',
    );
  });

  test.for(['ja', 'en'])('the %s template imports as it is', async (language, { admin }) => {
    await admin.run(['write-template', 'input.xlsx', '--language', language]);

    const result = await admin.run(['import-workbook', 'input.xlsx']);

    expect(result).toEqual({ exitCode: 0, output: 'No changes.\n' });
  });

  test('does not overwrite a file', async ({ admin }) => {
    const path = join(admin.directory, 'plan.xlsx');
    await writeFile(path, 'a month of work');

    const result = await admin.run(['write-template', 'plan.xlsx']);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('already exists') });
    expect(await readFile(path, 'utf8')).toBe('a month of work');
  });
});

describe('import-workbook', () => {
  test('--dry-run prints the changes and saves nothing', async ({ admin }) => {
    await writeInput(admin, { Fairs: [FAIR_ROW] });

    const { output } = await admin.run(['import-workbook', 'input.xlsx', '--dry-run']);

    expect(output).toBe('Fairs: 1 created\n  created f1\nDry run: nothing was saved.\n');
    expect((await admin.run(['list-fairs'])).output).toContain('No fairs.');
  });

  test('prints the faults and fails', async ({ admin }) => {
    await writeInput(admin, { Fairs: [{ ...FAIR_ROW, Date: '01/02/2027' }] });

    const result = await admin.run(['import-workbook', 'input.xlsx']);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('value "01/02/2027"') });
  });

  test.for([
    { kind: 'a CSV file', content: 'key,date\n', cause: 'is not a readable .xlsx workbook' },
    { kind: 'an empty file', content: '', cause: 'is not a readable .xlsx workbook' },
    { kind: 'a cut-off archive', content: 'PK\x03\x04', cause: 'is not a readable .xlsx workbook' },
    { kind: 'a large file', content: Buffer.alloc(11 * 1024 * 1024), cause: 'larger than 10 MB' },
  ])('refuses $kind', async ({ content, cause }, { admin }) => {
    await writeFile(join(admin.directory, 'input.xlsx'), content);

    const result = await admin.run(['import-workbook', 'input.xlsx']);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(cause) });
  });
});

describe('export-report', () => {
  test('the roster lists active reservations in kana order', async ({ server, admin }) => {
    const fair = await createFair(server);
    for (const nameKana of ['ワタナベ', 'カワイ', 'ガモウ', 'アオキ']) {
      await createReservation(server, await createSeeker(server, { nameKana }), fair);
    }
    await createReservation(server, await createSeeker(server), fair, { status: 'cancelled' });

    const rows = await exportSheet(admin, fair, 'Reception roster');

    expect(rows.map(([nameKana]) => nameKana)).toEqual(['アオキ', 'ガモウ', 'カワイ', 'ワタナベ']);
  });

  test("a user's text stays text", async ({ server, admin }) => {
    const fair = await createFair(server);
    const seeker = await createSeeker(server, { name: '=1+1' });
    await createReservation(server, seeker, fair, { number: '012345', note: '@SUM(A1) <b>&' });

    expect(await exportSheet(admin, fair, 'Reservations')).toEqual([
      ['012345', '=1+1', 'Reserved', `${TODAY} 11:00`, null, '@SUM(A1) <b>&'],
    ]);
  });

  test('counts attendance by the hour in Japan', async ({ server, admin }) => {
    const fair = await createFair(server);
    for (const time of ['11:00', '11:59', '13:05']) {
      server.clock.setJapanTime(TODAY, time);
      await createCheckedInReservation(server, await createSeeker(server), fair);
    }

    expect(await exportSheet(admin, fair, 'Attendance by hour')).toEqual([
      [`${TODAY} 11:00`, 2, 0],
      [`${TODAY} 13:00`, 1, 0],
    ]);
  });

  test('counts interviews by company', async ({ server, admin }) => {
    const { fair } = await createExitScenario(server, 400);

    expect(await exportSheet(admin, fair, 'Interviews by company')).toEqual([
      ['Kisogawa Precision', 'A-04', 1],
    ]);
  });

  test('counts gifts by brand', async ({ server, admin }) => {
    const scenario = await createExitScenario(server, 1000);
    await exitFair(scenario);

    expect(await exportSheet(admin, scenario.fair, 'Gifts by brand')).toEqual([
      ['Kiso Pay', 2, 0, 0],
    ]);
  });
});
