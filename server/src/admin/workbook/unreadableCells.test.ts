import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { test, type BackOffice } from '../../../test/adminCommand.ts';
import { FAIR_ROW } from '../../../test/fixtures/workbook.ts';
import { writeWorkbookFile } from './files.ts';

const SHEET_PATH = 'xl/worksheets/sheet2.xml';
const HEADER = [...Object.keys(FAIR_ROW), 'Publish exhibitors from'];
const ERROR_MARKER = 987_654;

function buildFairRow(key: string, publishFrom) {
  return [...Object.values({ ...FAIR_ROW, 'Fair key': key }), publishFrom];
}

/** Imports a Fairs sheet of `data`, in which each ERROR_MARKER is stored as Excel stores #N/A. */
async function importFairs(admin: BackOffice, data) {
  const path = join(admin.directory, 'input.xlsx');
  await writeWorkbookFile(path, [
    { sheet: 'Seminars', data: [] },
    { sheet: 'Fairs', data },
  ]);
  const parts = unzipSync(await readFile(path));
  const xml = strFromU8(parts[SHEET_PATH]).replaceAll(
    `><v>${ERROR_MARKER}</v>`,
    ' t="e"><f>NA()</f><v>#N/A</v>',
  );
  await writeFile(path, zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }));
  return admin.run(['import-workbook', 'input.xlsx']);
}

test('refuses a formula error in an optional column', async ({ admin }) => {
  const { output } = await importFairs(admin, [HEADER, buildFairRow('F1', ERROR_MARKER)]);

  expect(output).toContain('row 2, column "Publish exhibitors from": Holds a formula error');
});

test('locates a formula error in a table that starts at AB3', async ({ admin }) => {
  const padding = Array(27).fill(null);
  const rows = [HEADER, buildFairRow('F1', ERROR_MARKER)].map((row) => [...padding, ...row]);

  const { output } = await importFairs(admin, [[], [], ...rows]);

  expect(output).toContain('row 4, column "Publish exhibitors from": Holds a formula error');
});

test('skips an unused row that holds only a formula error', async ({ admin }) => {
  const data = [HEADER, buildFairRow('F1', null), [null, ERROR_MARKER]];

  expect((await importFairs(admin, data)).exitCode).toBe(0);
});

test('refuses a value that is merged across two rows', async ({ admin }) => {
  const { output } = await importFairs(admin, [
    HEADER,
    buildFairRow('F1', { value: '2027-01-16', rowSpan: 2 }),
    buildFairRow('F2', null),
  ]);

  expect(output).toContain('row 3, column "Publish exhibitors from": Is merged with another cell');
});

test('accepts a merged title and headers that are merged across two rows', async ({ admin }) => {
  const { exitCode } = await importFairs(admin, [
    [{ value: 'Fairs of 2027', columnSpan: 2 }, null],
    HEADER.map((value) => ({ value, rowSpan: 2 })),
    HEADER.map(() => null),
    buildFairRow('F1', null),
  ]);

  expect(exitCode).toBe(0);
});
