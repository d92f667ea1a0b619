import type { Label } from '../workbook/label.ts';

export const REPORT_LABELS = {
  reservationsSheet: { en: 'Reservations', ja: '予約' },
  attendanceSheet: { en: 'Attendance by hour', ja: '時間帯別の来場' },
  interviewsSheet: { en: 'Interviews by company', ja: '企業別の面談' },
  giftsSheet: { en: 'Gifts by brand', ja: 'ブランド別のギフト' },
  rosterSheet: { en: 'Reception roster', ja: '受付名簿' },
  number: { en: 'Reservation number', ja: '予約番号' },
  name: { en: 'Name', ja: '氏名' },
  nameKana: { en: 'Kana name', ja: 'フリガナ' },
  status: { en: 'Status', ja: '状態' },
  reservedAt: { en: 'Reserved at', ja: '予約日時' },
  checkedInAt: { en: 'Checked in at', ja: '受付日時' },
  question: { en: 'Question', ja: '質問' },
  hour: { en: 'Hour', ja: '時間帯' },
  checkIns: { en: 'Check-ins', ja: '受付数' },
  exits: { en: 'Exits', ja: '退場数' },
  company: { en: 'Company', ja: '企業名' },
  booth: { en: 'Booth', ja: 'ブース番号' },
  interviews: { en: 'Interviews', ja: '面談数' },
  brand: { en: 'Brand', ja: 'ブランド名' },
  issued: { en: 'Issued', ja: '発行済み' },
  pending: { en: 'Pending', ja: '保留中' },
  failed: { en: 'Failed', ja: '失敗' },
  reserved: { en: 'Reserved', ja: '予約済み' },
  checked_in: { en: 'Checked in', ja: '受付済み' },
  cancelled: { en: 'Cancelled', ja: 'キャンセル' },
} satisfies Record<string, Label>;

export type ReportLabelName = keyof typeof REPORT_LABELS;
