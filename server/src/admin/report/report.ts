import type { Cell } from 'write-excel-file/node';
import type { Database } from '../../db/query.ts';
import type { Language } from '../../enums.ts';
import type { ListedFair } from '../fairs.ts';
import { formatInstant } from '../format.ts';
import { FAIR_FORMAT_LABELS } from '../workbook/enumLabels.ts';
import { createHeaderCell, type OutputSheet } from '../workbook/files.ts';
import { REPORT_LABELS, type ReportLabelName } from './labels.ts';
import {
  countAttendanceByHour,
  countGiftsByBrand,
  countInterviewsByCompany,
  listReservations,
  type ReservationRow,
} from './queries.ts';

// Four columns of this width fit on a portrait A4 page.
const COLUMN_WIDTH = 20;

type ReportValue = string | number | null;

function createCell(value: ReportValue): Cell {
  const style = { bottomBorderStyle: 'hair', alignVertical: 'top', wrap: true } as const;
  // The text format keeps "=1+1" from becoming a formula, also when the cell is edited.
  return typeof value === 'string'
    ? { ...style, value, type: String, format: '@' }
    : { ...style, value: value ?? undefined };
}

function listRosterEntries(reservations: ReservationRow[]): ReservationRow[] {
  const collator = new Intl.Collator('ja');
  return reservations
    .filter(({ status, name }) => status !== 'cancelled' && name !== null)
    .sort((first, second) => collator.compare(first.nameKana ?? '', second.nameKana ?? ''));
}

export async function createReport(
  database: Database,
  fair: ListedFair,
  language: Language,
): Promise<OutputSheet[]> {
  const translate = (name: ReportLabelName) => REPORT_LABELS[name][language];
  const title = `${fair.date} ${FAIR_FORMAT_LABELS[fair.format][language]} ${fair.venue}`;

  function createSheet<Row>(
    name: ReportLabelName,
    rows: Row[],
    columns: { [Header in ReportLabelName]?: (row: Row) => ReportValue },
  ): OutputSheet {
    const headers = Object.keys(columns) as ReportLabelName[];
    return {
      sheet: translate(name),
      columns: headers.map(() => ({ width: COLUMN_WIDTH })),
      stickyRowsCount: 2,
      data: [
        [{ value: title, fontWeight: 'bold' }],
        headers.map((header) => createHeaderCell(translate(header))),
        ...rows.map((row) => Object.values(columns).map((getValue) => createCell(getValue(row)))),
      ],
    };
  }

  const reservations = await listReservations(database, fair.id);
  const formatCheckIn = (row: ReservationRow) => row.checkedInAt && formatInstant(row.checkedInAt);
  return [
    createSheet('reservationsSheet', reservations, {
      number: (row) => row.number,
      name: (row) => row.name,
      status: (row) => translate(row.status),
      reservedAt: (row) => formatInstant(row.createdAt),
      checkedInAt: formatCheckIn,
      question: (row) => row.note,
    }),
    createSheet('attendanceSheet', await countAttendanceByHour(database, fair.id), {
      hour: (row) => row.hour,
      checkIns: (row) => row.checkInCount,
      exits: (row) => row.exitCount,
    }),
    createSheet('interviewsSheet', await countInterviewsByCompany(database, fair.id), {
      company: (row) => row.name,
      booth: (row) => row.boothNo,
      interviews: (row) => row.interviewCount,
    }),
    createSheet('giftsSheet', await countGiftsByBrand(database, fair.id), {
      brand: (row) => row.name,
      issued: (row) => row.issuedCount,
      pending: (row) => row.pendingCount,
      failed: (row) => row.failedCount,
    }),
    createSheet('rosterSheet', listRosterEntries(reservations), {
      nameKana: (row) => row.nameKana,
      name: (row) => row.name,
      number: (row) => row.number,
      checkedInAt: formatCheckIn,
    }),
  ];
}
