import { describe, expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createSeeker } from '../../../test/fixtures/users.ts';
import {
  COMPANY_ROW,
  createWorkbook,
  FAIR_ROW,
  importRows,
  POSTING_ROW,
  SAMPLE_ROWS,
} from '../../../test/fixtures/workbook.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { queryRows } from '../../db/query.ts';
import { formatChanges, formatFaults } from './formatResult.ts';
import { importWorkbook } from './importWorkbook.ts';

function listCompanies(server: TestServer) {
  return queryRows(server.pool, 'SELECT name, hq_city FROM companies ORDER BY import_key');
}

describe('saving', () => {
  test('a seeker sees the imported exhibitor with its posting', async ({ server }) => {
    const seeker = await createSeeker(server);
    await importRows(server, SAMPLE_ROWS);

    const [fair] = (await seeker.api.get('/fairs')).body.items;
    const { body } = await seeker.api.get(`/fairs/${fair.id}/exhibits`);

    expect(body.items).toMatchObject([
      {
        boothNo: 'A-04',
        company: { name: 'Kisogawa Precision', hqPrefecture: 'aichi' },
        jobPostings: [{ jobType: 'mechanical_engineering', salaryMin: 4_400_000 }],
      },
    ]);
  });

  test('a second import changes nothing', async ({ server }) => {
    await importRows(server, SAMPLE_ROWS);
    server.clock.advanceSeconds(3600);

    expect(await importRows(server, SAMPLE_ROWS)).toEqual({
      faults: [],
      changes: [],
      warnings: [],
    });
  });

  test('updates a row by its key and reports the difference', async ({ server }) => {
    await importRows(server, SAMPLE_ROWS);

    const { changes } = await importRows(server, {
      Companies: [{ ...COMPANY_ROW, Employees: 350 }],
    });

    expect(formatChanges(changes)).toEqual([
      'Companies: 1 updated',
      '  updated c1: Employees: 320 → 350',
    ]);
  });

  test('reports the edited part of a long text', async ({ server }) => {
    const importSummary = (lastSentence: string) =>
      importRows(server, {
        Companies: [
          { ...COMPANY_ROW, 'Business summary': `${'Machines parts. '.repeat(9)}${lastSentence}` },
        ],
      });
    await importSummary('Two plants.');

    const { changes } = await importSummary('Three plants.');

    expect(formatChanges(changes).at(-1)).toMatch(/"….*Two plants\." → "….*Three plants\."$/);
  });

  test('a missing row deletes nothing', async ({ server }) => {
    await importRows(server, SAMPLE_ROWS);

    await importRows(server, { Companies: [{ ...COMPANY_ROW, 'Company key': 'C2' }] });

    expect(await listCompanies(server)).toHaveLength(2);
  });

  test('a missing column keeps the stored value', async ({ server }) => {
    await importRows(server, { Companies: [{ ...COMPANY_ROW, 'Head office city': 'Ichinomiya' }] });

    await importRows(server, { Companies: [{ ...COMPANY_ROW, 'Company name': 'Kisogawa' }] });

    expect(await listCompanies(server)).toEqual([{ name: 'Kisogawa', hq_city: 'Ichinomiya' }]);
  });

  test('an empty cell clears the stored value', async ({ server }) => {
    await importRows(server, { Companies: [{ ...COMPANY_ROW, 'Head office city': 'Ichinomiya' }] });

    await importRows(server, { Companies: [{ ...COMPANY_ROW, 'Head office city': null }] });

    expect(await listCompanies(server)).toMatchObject([{ hq_city: null }]);
  });

  test('two simultaneous imports create each row once', async ({ server }) => {
    await Promise.all([importRows(server, SAMPLE_ROWS), importRows(server, SAMPLE_ROWS)]);

    expect(await listCompanies(server)).toHaveLength(1);
  });

  test('tells open apps that fairs and exhibits changed', async ({ server }) => {
    const events = await recordEvents(server, () => importRows(server, SAMPLE_ROWS));

    expect(events).toEqual([
      { audiences: ['everyone'], event: { type: 'fairs.changed' } },
      { audiences: ['everyone'], event: { type: 'exhibits.changed' } },
    ]);
  });

  test('a dry run publishes no event', async ({ server }) => {
    const runDry = () => importWorkbook(server, createWorkbook(SAMPLE_ROWS), { isDryRun: true });

    expect(await recordEvents(server, runDry)).toEqual([]);
  });
});

describe('faults', () => {
  test('one fault imports nothing', async ({ server }) => {
    await importRows(server, { ...SAMPLE_ROWS, 'Gift codes': [{ 'Brand key': 'B1', Code: 12 }] });

    expect(await listCompanies(server)).toEqual([]);
  });

  test('lists every fault by sheet, row, column and value', async ({ server }) => {
    const { faults } = await importRows(server, {
      Companies: [COMPANY_ROW, COMPANY_ROW],
      'Job postings': [{ ...POSTING_ROW, 'Company key': 'C9', Title: null }],
    });

    expect(formatFaults(faults)).toEqual([
      'Sheet "Companies", row 3, column "Company key", value "C1": Repeats row 2.',
      'Sheet "Job postings", row 2, column "Title": Must not be empty.',
      'Sheet "Job postings", row 2, column "Company key", value "C9": No row of "Companies" has this key, here or already imported.',
    ]);
  });

  test('a faulty row causes no faults in the rows that refer to it', async ({ server }) => {
    const rows = { ...SAMPLE_ROWS, Companies: [{ ...COMPANY_ROW, Employees: 'many' }] };

    expect((await importRows(server, rows)).faults).toMatchObject([{ header: 'Employees' }]);
  });

  test('names a missing required column in both languages', async ({ server }) => {
    const { faults } = await importRows(server, { 'Gift brands': [{ 'Brand key': 'B1' }] });

    expect(faults).toMatchObject([{ message: 'The column "Brand name" (ブランド名) is missing' }]);
  });

  test('refuses two columns with the same meaning', async ({ server }) => {
    const { faults } = await importRows(server, { Fairs: [{ ...FAIR_ROW, 開催日: '2027/2/6' }] });

    expect(faults).toMatchObject([
      { header: '開催日', message: expect.stringContaining('"Date"') },
    ]);
  });

  test('locates a date cell whose number is beyond the calendar', async ({ server }) => {
    const { faults } = await importRows(server, { Fairs: [{ ...FAIR_ROW, Date: new Date(NaN) }] });

    expect(faults).toMatchObject([{ rowNumber: 2, header: 'Date' }]);
  });

  test('refuses two sheets with the same meaning', async ({ server }) => {
    const { faults } = await importRows(server, { Fairs: [FAIR_ROW], フェア: [FAIR_ROW] });

    expect(faults).toMatchObject([{ sheetName: 'フェア' }]);
  });

  test('refuses a workbook without a known sheet', async ({ server }) => {
    await expect(importRows(server, { Sheet1: [FAIR_ROW] })).rejects.toThrow('Fairs (フェア)');
  });
});

describe('layout', () => {
  const data = [
    ['ギフト一覧', null, null],
    [null, null, null],
    ['ブランド名（必須）', 'メモ', 'BRAND_KEY'],
    ['Kiso Pay', null, 'B1'],
    [null, '確認中', null],
    ['ブランド名（必須）', 'メモ', 'BRAND_KEY'],
    ['Tokai Card', null, 2],
  ];
  const workbook = [
    { sheet: 'Cover', data: [['2027']] },
    { sheet: 'ｷﾞﾌﾄﾌﾞﾗﾝﾄﾞ', data },
  ];

  test('reads past a title, empty rows and reordered columns', async ({ server }) => {
    await importWorkbook(server, workbook);

    expect(await queryRows(server.pool, 'SELECT import_key, name FROM gift_brands')).toEqual([
      { import_key: 'b1', name: 'Kiso Pay' },
      { import_key: '2', name: 'Tokai Card' },
    ]);
  });

  test('skips a row that holds only an unticked checkbox', async ({ server }) => {
    const { faults } = await importRows(server, {
      Companies: [COMPANY_ROW, { 'No relocation': false }],
    });

    expect(faults).toEqual([]);
  });

  test('names the sheets and columns that it ignores', async ({ server }) => {
    expect((await importWorkbook(server, workbook)).warnings).toEqual([
      'Ignored the sheet "Cover".',
      'Ignored the column "メモ" of the sheet "ｷﾞﾌﾄﾌﾞﾗﾝﾄﾞ".',
    ]);
  });
});
