import type { Cell } from 'write-excel-file/node';
import type { Language } from '../../enums.ts';
import { CHOICES_SHEET_NAME } from './choiceCells.ts';
import { INDUSTRY_LABELS, JOB_TYPE_LABELS, PREFECTURE_LABELS } from './enumLabels.ts';
import { createHeaderCell, type OutputSheet } from './files.ts';
import type { Column, SheetDefinition } from './sheetDefinition.ts';
import { COMPANIES_SHEET, JOB_POSTINGS_SHEET, SHEETS } from './sheets.ts';

const FORMATTED_ROW_COUNT = 2000;
const COLUMN_WIDTH = 26;
const REQUIRED = { en: 'Required', ja: '必須' };
const OPTIONAL = { en: 'Optional', ja: '任意' };

function createExplanationCell({ isRequired, type, note }: Column, language: Language): Cell {
  const labels = [isRequired ? REQUIRED : OPTIONAL, type.hint, ...(note ? [note] : [])];
  return {
    value: labels.map((label) => label[language]).join('\n'),
    textColor: '#595959',
    fontSize: 9,
    alignVertical: 'top',
    wrap: true,
    height: 72,
  };
}

function createInputSheet(sheet: SheetDefinition, language: Language): OutputSheet {
  const columns = Object.values(sheet.columns);
  const emptyRow = columns.map(({ type }) =>
    type.isTextFormatted ? { type: String, format: '@' } : null,
  );
  return {
    sheet: sheet.name[language],
    columns: columns.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 2,
    data: [
      columns.map((column) => createExplanationCell(column, language)),
      columns.map(({ header }) => createHeaderCell(header[language])),
      ...Array.from({ length: FORMATTED_ROW_COUNT }, () => emptyRow),
    ],
  };
}

function createChoicesSheet(language: Language): OutputSheet {
  const lists = [
    { column: COMPANIES_SHEET.columns.industry, labels: Object.values(INDUSTRY_LABELS) },
    { column: JOB_POSTINGS_SHEET.columns.job_type, labels: Object.values(JOB_TYPE_LABELS) },
    { column: JOB_POSTINGS_SHEET.columns.prefecture, labels: Object.values(PREFECTURE_LABELS) },
  ];
  const rowCount = Math.max(...lists.map(({ labels }) => labels.length));
  return {
    sheet: CHOICES_SHEET_NAME[language],
    columns: lists.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
    data: [
      lists.map(({ column }) => createHeaderCell(column.header[language])),
      ...Array.from({ length: rowCount }, (_row, index) =>
        lists.map(({ labels }) => labels[index]?.[language]),
      ),
    ],
  };
}

export function createTemplate(language: Language): OutputSheet[] {
  const inputSheets = SHEETS.map((sheet) => createInputSheet(sheet, language));
  return [...inputSheets, createChoicesSheet(language)];
}
